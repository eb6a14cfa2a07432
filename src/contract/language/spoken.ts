import { once } from 'es-toolkit';

const names = once(() => new Intl.DisplayNames('en', { type: 'language', fallback: 'none' }));
/** Undetermined, several, uncoded and none. */
const NO_LANGUAGE = ['und', 'mul', 'mis', 'zxx'];

/** The usual code of any language, ours or not: `he` for `iw`, and `pt` for `PT-BR`. Undefined if it names none. */
export function spokenLanguageOf(tag: string): string | undefined {
  const [given = ''] = tag.toLowerCase().split(/[-_]/);
  if (!/^[a-z]{2,3}$/.test(given) || NO_LANGUAGE.includes(given)) return undefined;
  const { language } = new Intl.Locale(given);
  return names().of(language) ? language : undefined;
}
