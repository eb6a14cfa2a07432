import { maxBy, uniq } from 'es-toolkit';
import type { ListingCategory } from '../../../contract/explore.ts';
import { fold } from '../../../contract/values/text.ts';
import { KIND_WORDS } from './kind-words.ts';

export interface Kind {
  category: ListingCategory;
  /** Empty where the words tell the category alone. */
  type: string;
}

interface Meaning extends Kind {
  countsInName: boolean;
}

const MAX_LENGTH = 200;
const MAX_PHRASE_WORDS = 3;
const PLURALS = Object.entries({ s: '', es: '', ies: 'y', en: 'e', eien: 'ei' });
const MIN_STEM_LENGTH = 3;
/** What a GPS unit or a map tool calls every place. */
const NO_TYPE = /^(?:waypoint|wpt|user|point|poi|node|way|relation)$/;
/** What follows these says where a place is, not what it is: “Café am Museum”. */
const PLACING = /(?:^| )(?:at|near|by|opposite|behind|on|in|of|am|an|im|beim|zum|zur|d[aeou]s?|del|della|n[ao]|rua) /;
const STREET = /^(?:street|st|road|rd|lane|avenue|square|hill|strasse|platz|view)$/;
/** A business is often named after a landmark, and never the other way round: “Park Hotel”. */
const RANKS: Record<ListingCategory, number> = { food: 5, stay: 4, health: 2, shop: 2, transport: 1, sight: 0 };
const MUSEUM_RANK = 3;
/** These are named after whatever they serve: “Hospital Car Park”. */
const SERVING = new Set(['parking', 'bus_stop', 'tram_stop']);

const BY_PHRASE = new Map<string, Meaning>();
const BY_TYPE = new Map<string, Kind>();
const ENDINGS: [string, Meaning][] = [];
for (const [category, lines] of Object.entries(KIND_WORDS) as [ListingCategory, string][]) {
  for (const line of lines.trim().split('\n')) {
    const [type = '', sure = '', unsure = ''] = line.trim().split(/[:;]/);
    if (type) BY_TYPE.set(type, { category, type });
    for (const [list, countsInName] of [[`${type},${sure}`, true] as const, [unsure, false] as const]) {
      for (const phrase of list.split(',').filter(fold)) {
        const meaning = { category, type, countsInName };
        BY_PHRASE.set(fold(phrase), meaning);
        if (phrase.includes('-')) ENDINGS.push([fold(phrase), meaning]);
      }
    }
  }
}

function meaningOf(phrase: string): Meaning | undefined {
  const meaning = BY_PHRASE.get(phrase);
  if (meaning) return meaning;
  for (const [plural, singular] of PLURALS) {
    const stem = phrase.endsWith(plural) ? phrase.slice(0, -plural.length) : '';
    const found = stem.length >= MIN_STEM_LENGTH && BY_PHRASE.get(stem + singular);
    if (found) return found;
  }
  return phrase.includes(' ') ? undefined : ENDINGS.find(([ending]) => phrase.endsWith(ending))?.[1];
}

/** The longest phrase wins, so that a beer garden is no garden and a police station no station. */
function meaningsIn(folded: string): Meaning[] {
  const words = folded.split(' ');
  const found: Meaning[] = [];
  for (let at = 0; at < words.length; at++) {
    for (let length = Math.min(MAX_PHRASE_WORDS, words.length - at); length > 0; length--) {
      const meaning = meaningOf(words.slice(at, at + length).join(' '));
      if (!meaning) continue;
      at += length - 1;
      if (!STREET.test(words[at + 1] ?? '')) found.push(meaning);
      break;
    }
  }
  return found;
}

/** What a label such as “Pharmacies” or “Transportation hub” stands for. Its last known word decides. */
export function kindInLabel(label = ''): Kind | undefined {
  const meanings = label === '' ? [] : meaningsIn(fold(label.slice(0, MAX_LENGTH)));
  const category = meanings.at(-1)?.category;
  const types = uniq(meanings.filter((each) => each.type && each.category === category).map(({ type }) => type));
  const isMixed = meanings.some((each) => each.category !== category) || types.length > 1;
  const isList = /[,;&+/]| (?:and|or|und|e|y|et) /i.test(label);
  return category && { category, type: isMixed && isList ? '' : (types.at(-1) ?? '') };
}

/** For a cell that is meant to hold an OpenStreetMap value, and may hold “Beer garden” or “Apotheke” instead. */
export function kindOfType(cell: string): Partial<Kind> {
  const type = cell.toLowerCase().replace(/\s+/g, '_');
  if (type === '' || NO_TYPE.test(type)) return {};
  const kind = BY_TYPE.get(type) ?? kindInLabel(cell);
  const isOtherValue = cell.includes('_') && !BY_PHRASE.has(fold(cell));
  if (kind?.type && !isOtherValue) return kind;
  return { category: kind?.category, type: BY_PHRASE.get(fold(cell))?.countsInName === false ? '' : type };
}

/** What a name such as “Resi’s Beer Garden” says a place is, if that agrees with a category that is known. */
export function kindInName(name: string, category?: ListingCategory): Kind | undefined {
  const [head = '', ...rest] = fold(name.slice(0, MAX_LENGTH)).split(PLACING);
  const rankOf = (kind: Kind): number => (kind.type === 'museum' ? MUSEUM_RANK : RANKS[kind.category]);
  const fits = (meaning: Meaning): boolean =>
    meaning.countsInName && meaning.category === (category ?? meaning.category);
  const own = meaningsIn(head).filter(fits);
  const found =
    own.length > 0 ? own : rest.flatMap(meaningsIn).filter((each) => fits(each) && rankOf(each) >= MUSEUM_RANK);
  const best =
    own.find(({ type }) => SERVING.has(type)) ??
    maxBy(found.toReversed(), (kind) => rankOf(kind) + (kind.type ? 0.5 : 0));
  return best && { category: best.category, type: best.type };
}
