import type { Language } from '../../../contract/language/languages.ts';
import type { Words } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import type { OsmImportRow } from '../../db/tables/map.ts';
import { inEachLanguage } from '../../language.ts';

export type Outcome = Pick<OsmImportRow, 'outcome' | 'outcomes'>;

export const NO_OUTCOME: Outcome = { outcome: '', outcomes: null };

/** Any administrator may read it later, and a refusal from a subprocess arrives already worded. */
export function toOutcome(said: Words | Problem): Outcome {
  const texts = inEachLanguage(said instanceof Problem ? () => said.describe().detail : said);
  return { outcome: texts.en, outcomes: JSON.stringify(texts) };
}

export function readOutcome({ outcome, outcomes }: Outcome, language: Language): string {
  return JSON.parse(outcomes ?? '{}')[language] ?? outcome;
}
