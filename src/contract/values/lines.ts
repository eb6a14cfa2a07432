import { hasVisibleText } from './text.ts';

/** A text's lines as they are shown to others: however many blank ones were typed in a row, one stands for them. */
export function linesOf(text: string): string[] {
  const lines = text.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/).map((line) => (hasVisibleText(line) ? line : ''));
  const last = lines.findLastIndex(Boolean);
  return lines.filter((line, index) => line || (lines[index - 1] && index < last));
}
