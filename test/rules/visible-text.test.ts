import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DisplayName } from '../../src/contract/account.ts';
import { hasVisibleText, requiredText } from '../../src/contract/values/text.ts';

const BLANKS = [
  ...' \n\t\u00a0\u00ad\u0085\u0301\u115f\u180e\u200b\u200d\u202e\u2060\u2800\u3000\u3164\ufe0f\ufeff\uffa0\u{e0041}',
];
const blank = fc.array(fc.constantFrom(...BLANKS), { maxLength: 8 }).map((parts) => parts.join(''));

test('text that looks empty is refused as empty, and one visible character is enough', () => {
  const Text = requiredText(100, 'Type something.');
  fc.assert(
    fc.property(blank, blank, fc.constantFrom('a', '?', '0', '東', 'م', '❤️', '👨‍👩‍👧', '⠁'), (before, after, seen) => {
      expect(Text.safeParse(before + after).error?.issues.map(({ message }) => message)).toEqual(['Type something.']);
      expect(hasVisibleText(before + seen + after)).toBe(true);
      expect(Text.parse(before + seen + after)).toContain(seen);
    }),
    { seed: 1 },
  );
});

test.each([
  'Deleted user',
  ' DELETED   USER ',
  'Dele\u200bted\u3164 user',
  '[deleted_user]',
  'Ｄｅｌｅｔｅｄ ｕｓｅｒ',
  'Dеleted usеr',
])('nobody can be called %j', (name) =>
  expect(DisplayName.safeParse(name).error?.issues[0].message).toMatch(/deleted accounts/),
);

test('a name is one line that cannot reverse its neighbours, in any script', () => {
  expect(DisplayName.parse('Ana\n\n\u202eSilva')).toBe('Ana Silva');
  for (const name of ['Del Teduser Jr', '李', 'علی\u200cرضا', '👩‍⚕️ Rita']) expect(DisplayName.parse(name)).toBe(name);
});
