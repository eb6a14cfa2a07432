import { t } from '../../../contract/language/words.ts';

/** A row's place in its file. `sheet` is given only for a workbook with several. */
export interface Where {
  unit: 'row' | 'line' | 'feature';
  number: number;
  sheet?: string;
}

export function describeWhere({ unit, number, sheet }: Where): string {
  if (sheet !== undefined) return t('{sheet}, row {number}', { sheet, number });
  if (unit === 'row') return t('Row {number}', { number });
  return unit === 'line'
    ? t('Line {number} [of a file]', { number })
    : t('Feature {number} [of a GeoJSON file]', { number });
}

export function describeRepeat({ unit, number, sheet }: Where): string {
  if (sheet !== undefined) return t('It repeats {sheet}, row {number}.', { sheet, number });
  if (unit === 'row') return t('It repeats row {number}.', { number });
  return unit === 'line'
    ? t('It repeats line {number}.', { number })
    : t('It repeats feature {number}. [of a GeoJSON file]', { number });
}
