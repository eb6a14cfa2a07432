import { expect, test } from 'vitest';
import { applyMarkup, formats, imageOf, linkTo } from '../../src/app/features/editing/markdown.ts';

const { heading: Heading, bold: Bold, list: List } = formats();
const [one, two] = [imageOf('/1'), imageOf('/2')];
const picture = (url) => `![What the picture shows](${url})`;

/** `|` marks the caret, or both ends of a selection. */
test.for([
  ['two images', 'Go.|', [one, two], `Go.\n\n${picture('/1')}\n\n${picture('/2')}`],
  ['two links', 'See |', [linkTo('/a', 'A [x]'), linkTo('/b', 'B')], 'See [A \\[x\\]](/a) [B](/b)'],
  ['a link after an image', '|', [one, linkTo('/a', 'A')], `${picture('/1')}\n\n[A](/a)`],
  ['an image after a heading', '|', [Heading, one], `## Heading\n\n${picture('/1')}`],
  ['a list after a heading', '|Tips|\n\nEnd', [Heading, List], '## Tips\n\n- First item\n\nEnd'],
  ['an image over selected words', 'Walk |down| hill', [one], `Walk down hill\n\n${picture('/1')}`],
  ['an image inside an address', '[A](/a|b) now', [one], `[A](/ab) now\n\n${picture('/1')}`],
  ['a link in bold words', 'A |view |here', [Bold, linkTo('/a', 'A')], 'A **[view](/a)** here'],
])('placing %s breaks no markup and hides no words', ([, marked, markups, expected]) => {
  const from = marked.indexOf('|');
  let state = { text: marked.replaceAll('|', ''), from, to: Math.max(from, marked.lastIndexOf('|') - 1) };
  for (const markup of markups) state = applyMarkup(state.text, state.from, state.to, markup);
  expect(state.text).toBe(expected);
});
