import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from '../../src/app/features/editing/merge.ts';

test('changes to different fields, paragraphs and list items are all kept', () => {
  const base = { title: 'T', body: 'One\n\nTwo\n\nThree', images: ['a', 'b'], position: { lat: 1, lon: 1 } };
  const mine = { ...base, title: 'Mine', body: 'First\n\nTwo\n\nThree', images: ['b', 'a', 'c'] };
  const theirs = { ...base, body: 'One\n\nTwo\n\nThird', images: ['b', 'd'], position: { lat: 2, lon: 1 } };
  expect(mergeEdits(base, mine, theirs)).toEqual({
    merged: { title: 'Mine', body: 'First\n\nTwo\n\nThird', images: ['b', 'c', 'd'], position: { lat: 2, lon: 1 } },
    clashes: [],
  });
});

test('a clash shows only the lines in question, and a choice settles only those', () => {
  const versions = ['A\n\nB\n\nC', 'Mine\n\nB\n\nMy end', 'Theirs\n\nB\n\nC'].map((body) => ({ body }));
  expect(mergeEdits(...versions).clashes).toEqual([{ field: 'body', mine: 'Mine', theirs: 'Theirs' }]);
  expect(mergeEdits(...versions, { body: 'theirs' }).merged.body).toBe('Theirs\n\nB\n\nMy end');
});

test('no line that either editor wrote is dropped unless they choose so', () => {
  const edits = fc.array(fc.constantFrom('keep', 'keep', 'drop', 'change', 'add'), { minLength: 6, maxLength: 6 });
  const edit = (steps, who) => ({
    body: steps
      .flatMap((step, at) => ({ keep: [`old${at}`], drop: [], change: [who + at], add: [`old${at}`, who + at] })[step])
      .join('\n'),
  });
  const property = fc.property(edits, edits, (one, other) => {
    const versions = [edit(Array(6).fill('keep'), ''), edit(one, 'mine'), edit(other, 'theirs')];
    const written = versions.flatMap(({ body }) => body.match(/(mine|theirs)\d/g) ?? []);
    const { merged, clashes } = mergeEdits(...versions);
    const kept = clashes.length === 0 ? merged : mergeEdits(...versions, { body: 'both' }).merged;
    expect(kept.body.split('\n')).toEqual(expect.arrayContaining(written));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
