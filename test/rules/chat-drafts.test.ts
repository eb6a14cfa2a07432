import { expect, test } from 'vitest';
import { createDrafts } from '../../src/app/features/chat/on-device/drafts.ts';
import { createMemorySaved } from '../support/memory-saved.ts';

const card = { kind: 'listing', id: 'cafe', title: 'Majestic' };
const openDrafts = () => createDrafts({ saved: createMemorySaved(), connection: { now: () => 0 } });

test('a question joins what was typed and attached, and only once', async () => {
  const drafts = openDrafts();
  drafts.change('chat', { text: 'Is the pharmacy near this?', card });
  for (const text of ['pharmacy', 'pharmacy']) await drafts.add('chat', { text });
  expect(drafts.of('chat').get()).toEqual({ text: 'Is the pharmacy near this?\npharmacy', card });
});

test('a closed chat’s draft moves whole, even if the new one holds its letters', async () => {
  const drafts = openDrafts();
  drafts.change('closed', { text: 'no', card });
  drafts.change('new', { text: 'I do not know' });
  await drafts.move('closed', 'new');
  expect([drafts.of('closed').get(), drafts.of('new').get()]).toEqual([
    { text: '' },
    { text: 'I do not know\nno', card },
  ]);
});
