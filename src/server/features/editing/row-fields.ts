import { stripVTControlCharacters } from 'node:util';
import { FACILITIES, readFacility } from '../../../contract/explore/facilities.ts';
import type { ListingFields } from '../../../contract/explore.ts';
import { isMapLink } from '../../../contract/geo/links.ts';
import { formatList } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { quote } from '../../../contract/values/text.ts';
import { withoutHtml } from '../../formats/html.ts';
import { BadRow } from './bad-row.ts';
import type { Cells } from './columns.ts';
import { unguard } from './csv.ts';
import { kindInLabel, kindOfType } from './kinds.ts';
import { looksLikePosition, readPosition } from './row-position.ts';

const TEXT_FIELDS = ['name', 'nameEn', 'type', 'description', 'address', 'phone', 'website', 'hours'] as const;
const CATEGORY_WORDS = ['food', 'stay', 'shop', 'sight', 'transport', 'health'];
/** Excel's own limit, and far above any field's. */
const MAX_CELL_LENGTH = 32_767;
const SPREADSHEET_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!)$/;
const NOTHING = /^(?:n\/a|null|nan|-|–|—)$/i;

/** Our own export has these columns. Its cells are taken as they are, and an empty one clears the field. */
export function isExportedRow(cells: Cells): boolean {
  return cells.id !== undefined && cells.version !== undefined;
}

/** Drops what no reader sees and no database stores. */
export function visibleText(text: string): string {
  return (text.includes('\u001B') ? stripVTControlCharacters(text) : text)
    .toWellFormed()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF\u00AD]/gu, '')
    .normalize('NFC')
    .trim();
}

function tidy(field: keyof ListingFields, cell: string): string {
  if (SPREADSHEET_ERROR.test(cell))
    throw new BadRow(
      t('Its {column} is the spreadsheet error {error}. [column: an English heading, such as phone]', {
        column: field,
        error: cell,
      }),
    );
  if (field === 'phone' && /^\d[.,]\d+E\+\d+$/i.test(cell)) {
    throw new BadRow(
      t('A spreadsheet has rounded its phone number to {number}. Format that column as text.', { number: cell }),
    );
  }
  if (NOTHING.test(cell)) return '';
  const text = withoutHtml(cell);
  if (field === 'description') return text;
  if (field === 'website' && isMapLink(text)) return '';
  if (field === 'website' && /^[^\s:/@]+\.\p{L}{2,}(?:\/\S*)?$/u.test(text.slice(0, 500))) return `https://${text}`;
  if (field === 'type') return kindOfType(text).type ?? '';
  if (field === 'cuisine' || field === 'diet') return text.toLowerCase().replace(/\s+/g, '_');
  return text.replace(/\s+/g, (gap) => (field === 'hours' && gap.includes('\n') ? '; ' : ' '));
}

function withAddress(cells: Cells): Cells {
  const { address, houseNumber, location } = cells;
  if (address && houseNumber) return { ...cells, address: `${address} ${houseNumber}` };
  return !address && location && !looksLikePosition(location) && !isMapLink(location)
    ? { ...cells, address: location }
    : cells;
}

/** The fields that a row gives. One that it leaves out stays as it is in a listing that exists. */
export function readFields(given: Cells, hasFallbackCategory: boolean): Partial<ListingFields> {
  const [overlong] = Object.entries(given).find(([, cell]) => (cell?.length ?? 0) > MAX_CELL_LENGTH) ?? [];
  if (overlong)
    throw new BadRow(
      t('Its {column} is far too long. [column: an English heading, such as phone]', { column: overlong }),
    );
  const cells = withAddress(given);
  const isExported = isExportedRow(cells);
  const fields: Partial<ListingFields> = { ...readPosition(cells) };

  for (const field of TEXT_FIELDS) {
    const cell = cells[field];
    if (cell === undefined) continue;
    const text = visibleText(unguard(cell));
    const value = isExported ? text : tidy(field, text);
    if (value !== '' || isExported) fields[field] = value;
  }
  for (const field of ['cuisine', 'diet'] as const) {
    const tags = visibleText(unguard(cells[field] ?? '')).split(isExported ? ';' : /[;,]/);
    const value = tags.map((tag) => (isExported ? tag.trim() : tidy(field, tag.trim()))).filter(Boolean);
    if (value.length > 0 || (isExported && field in cells)) fields[field] = value;
  }
  for (const field of FACILITIES) {
    const value = readFacility(field, cells[field]);
    // In other people's sheets, a column called Access may hold directions.
    if (value === undefined && isExported)
      throw new BadRow(t('{text} is not a value for {column}.', { text: quote(cells[field] ?? ''), column: field }));
    if (value || (isExported && field in cells)) Object.assign(fields, { [field]: value });
  }
  if (!fields.name && fields.nameEn && !('name' in cells)) fields.name = fields.nameEn;

  const named = visibleText(cells.category ?? '');
  const category = kindInLabel(named)?.category;
  if (category) fields.category = category;
  else if (named !== '' && !NOTHING.test(named) && !hasFallbackCategory) {
    throw new BadRow(
      t('{text} is not a category. Use {categories}.', {
        text: quote(named),
        categories: formatList(CATEGORY_WORDS, 'disjunction'),
      }),
    );
  }
  return fields;
}
