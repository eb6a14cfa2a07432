import { maxBy } from 'es-toolkit';
import { t } from '../../../contract/language/words.ts';

/** Puts Markdown around a selection. The words end up selected, ready to be typed over. */
export interface Markup {
  before: string;
  /** Stands in for an empty selection. */
  words: string;
  after: string;
  /** Starts a paragraph of its own. */
  isBlock?: boolean;
}

interface Range {
  from: number;
  to: number;
}

/** What stands before the words, and the words, of each image, link and stretch of bold. */
const MARKED = [/(!?\[)((?:\\.|[^\]\\\n])*)\]\([^)\n]*\)/g, /(\*\*)(.+?)\*\*/g];
const LINE_MARK = /^(?:#+|[-*]) /;
const IMAGE = '![';

/** The last markup that new markup around this selection would cut in two, or sit in where it may not. */
function findObstacle(text: string, { from, to }: Range, markup: Markup): (Range & { mark: string }) | undefined {
  const obstacles = MARKED.flatMap((pattern) => [...text.matchAll(pattern)]).flatMap(
    ({ index, 0: whole, 1: mark = '', 2: words = '' }) => {
      const [end, wordsFrom] = [index + whole.length, index + mark.length];
      const isInWords = from >= wordsFrom && to <= wordsFrom + words.length;
      const isAround = from <= index && to >= end;
      const mayNest = mark !== IMAGE && mark !== markup.before && (isAround || (isInWords && !markup.isBlock));
      return index < to && from < end && !mayNest ? { from: index, to: end, mark } : [];
    },
  );
  return maxBy(obstacles, (obstacle) => obstacle.to);
}

/** Where the markup goes. The words of the last one are often still selected, and it then goes after that one. */
function findRoom(text: string, selection: Range, markup: Markup): Range & { isBlock: boolean; gap?: string } {
  const obstacle = findObstacle(text, selection, markup);
  const to = Math.max(selection.to, obstacle?.to ?? 0);
  if (!markup.isBlock) {
    if (!obstacle) return { ...selection, isBlock: false };
    return obstacle.mark === IMAGE ? { from: to, to, isBlock: true } : { from: to, to, isBlock: false, gap: ' ' };
  }
  const lineStart = text.slice(0, selection.from).lastIndexOf('\n') + 1;
  const isInMarkedLine = LINE_MARK.test(text.slice(lineStart)) && to > lineStart;
  // A picture's words are not shown, so selected text would vanish into it.
  const wouldHide = markup.before === IMAGE && selection.to > selection.from;
  if (!obstacle && !isInMarkedLine && !wouldHide) return { ...selection, isBlock: true };
  const lineEnd = `${text}\n`.indexOf('\n', to);
  return { from: lineEnd, to: lineEnd, isBlock: true };
}

export function applyMarkup(text: string, from: number, to: number, markup: Markup): Range & { text: string } {
  const { isBlock, gap = '', ...room } = findRoom(text, { from, to }, markup);
  const selected = text.slice(room.from, room.to);
  // Markdown ignores emphasis that begins or ends with a space, which a double tap often selects.
  const start = room.from + selected.length - selected.trimStart().length;
  const words = selected.trim();
  const [head, tail] = [text.slice(0, start), text.slice(start + words.length)];
  const lead = isBlock && head.trim() ? `${head.trimEnd()}\n\n` : head + gap;
  const rest = isBlock && tail.trim() ? `\n\n${tail.trimStart()}` : tail;
  const inner = words || markup.words;
  const at = lead.length + markup.before.length;
  return { text: lead + markup.before + inner + markup.after + rest, from: at, to: at + inner.length };
}

export function linkTo(address: string, words: string): Markup {
  return { before: '[', words: words.replace(/[\\[\]*_`<&]/g, '\\$&'), after: `](${address})` };
}

export function imageOf(url: string): Markup {
  return { before: IMAGE, words: t('What the picture shows'), after: `](${url})`, isBlock: true };
}

export function formats(): Record<'heading' | 'bold' | 'list' | 'link', Markup & { label: string }> {
  return {
    heading: {
      label: t('Heading [in a text]'),
      before: '## ',
      words: t('Heading [in a text]'),
      after: '',
      isBlock: true,
    },
    bold: { label: t('Bold'), before: '**', words: t('bold words'), after: '**' },
    list: { label: t('List [with bullets]'), before: '- ', words: t('First item'), after: '', isBlock: true },
    link: { label: t('Web link'), ...linkTo('https://', t('words to tap')) },
  };
}

export function withoutImage(text: string, url: string): string {
  return text.replace(/!\[[^\]\n]*\]\(([^)\s]*)\)\n{0,2}/g, (image, address) => (address === url ? '' : image));
}
