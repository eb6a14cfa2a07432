import { expect } from 'vitest';
import { test } from '../../support/api.ts';
import { wordsOf } from '../../support/words.ts';

const arabic = wordsOf('ar');

async function preview(world, editor, lines) {
  const body = new FormData();
  body.set('file', new Blob([lines.join('\n')]));
  const response = await fetch(`${world.url}/api/editor/regions/porto/import?dryRun=true`, {
    method: 'POST',
    headers: { authorization: `Bearer ${await editor.getToken()}`, 'accept-language': 'ar' },
    body,
  });
  return response.json();
}

test('an import speaks the editor’s language, and leaves the names of columns alone', async ({ world }) => {
  const editor = await world.person('editor');
  const rows = ['Café A,41.15,-8.61,,', 'Café A,41.15,-8.61,,', 'Café B,41.16,-8.61,#REF!,'];
  expect(await preview(world, editor, ['name,lat,lon,phone,owner', ...rows])).toMatchObject({
    problems: [
      { where: arabic('Row {number}', { number: 3 }), reason: arabic('It repeats row {number}.', { number: 2 }) },
      {
        reason: arabic('Its {column} is the spreadsheet error {error}. [column: an English heading, such as phone]', {
          column: 'phone',
          error: '#REF!',
        }),
      },
    ],
    notes: expect.arrayContaining([arabic('Columns not used: {columns}.', { columns: 'owner' })]),
  });
  expect((await preview(world, editor, ['name,lat', 'Café A,41.15'])).detail).toBe(
    arabic('The file needs a “{column}” column. Row {number} has: {headings}', {
      column: 'lon',
      number: 1,
      headings: 'name, lat',
    }),
  );
});
