import { uniq } from 'es-toolkit';
import { NAME_LANGUAGES, type Names } from '../../../../contract/explore/names.ts';
import { ListingFields } from '../../../../contract/explore.ts';
import type { Tags } from './items.ts';

/** Plain `name:zh` is as often in traditional characters. */
const SIMPLIFIED = ['name:zh-Hans', 'name:zh-CN', 'name:zh'];
// untranslated: OpenStreetMap's keys
const OTHERS = `short_name alt_name short_name:en alt_name:en loc_name official_name int_name name:zh name:zh-Hant
  name:ja-Hira name:ja_kana name:ja-Latn name:ja_rm`.split(/\s+/);

const fits = (name: string): boolean => ListingFields.shape.name.safeParse(name).success;

/** A place's names beside the two given. One that repeats the sign is left out, as every device would have to fetch it. */
export function namesOf(tags: Tags, name: string, nameEn: string): Names | undefined {
  const valuesOf = (keys: string[]): string[] =>
    keys.flatMap((key) => tags[key]?.split(';').map((each) => each.trim()) ?? []).filter((each) => each && fits(each));
  const names: Names = {};
  const further = valuesOf(OTHERS);
  for (const language of NAME_LANGUAGES) {
    const [first, ...rest] = valuesOf(language === 'zh' ? SIMPLIFIED : [`name:${language}`]);
    if (first && first !== name) names[language] = first;
    further.push(...rest);
  }
  const known = [name, nameEn, ...Object.values(names)];
  const others = uniq(further).filter((each) => !known.includes(each));
  while (!fits(others.join(';'))) others.pop();
  if (others.length > 0) names.other = others.join(';');
  return Object.keys(names).length > 0 ? names : undefined;
}
