/** Puts Markdown around a selection. The words end up selected, ready to be typed over. */
export interface Markup {
  before: string;
  /** Stands in for an empty selection. */
  words: string;
  after: string;
  /** Starts a paragraph of its own. */
  isBlock?: boolean;
}

export function applyMarkup(
  text: string,
  from: number,
  to: number,
  markup: Markup,
): { text: string; from: number; to: number } {
  const selected = text.slice(from, to);
  // Markdown ignores emphasis that begins or ends with a space, which a double tap often selects.
  const start = from + selected.length - selected.trimStart().length;
  const words = selected.trim();
  const [head, tail] = [text.slice(0, start), text.slice(start + words.length)];
  const lead = markup.isBlock && head.trim() ? `${head.trimEnd()}\n\n` : head;
  const rest = markup.isBlock && tail.trim() ? `\n\n${tail.trimStart()}` : tail;
  const inner = words || markup.words;
  const at = lead.length + markup.before.length;
  return { text: lead + markup.before + inner + markup.after + rest, from: at, to: at + inner.length };
}

export function linkTo(address: string, words: string): Markup {
  return { before: '[', words: words.replace(/[\\[\]*_`<&]/g, '\\$&'), after: `](${address})` };
}

export function imageOf(url: string): Markup {
  return { before: '![', words: 'What the picture shows', after: `](${url})`, isBlock: true };
}

export function withoutImage(text: string, url: string): string {
  return text.replace(/!\[[^\]\n]*\]\(([^)\s]*)\)\n{0,2}/g, (image, address) => (address === url ? '' : image));
}
