import { compileMessage } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';
import { openStateAt, weekFrom } from '../../src/contract/explore/hours.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';

const PORTO = { timezone: 'Europe/Lisbon', countryCode: 'PT' };
const TUESDAY_NOON = Date.parse('2027-01-05T12:00:00Z');
const HOURS = 'Fr 09:00-24:00';

test.for([
  ['en', 'en-IE', 'Opens Fri 09:00', 'Friday', '09:00–24:00'],
  ['en', 'en-US', 'Opens Fri 9:00 AM', 'Friday', '9:00 AM–12:00 AM'],
  ['de', 'de-DE', 'Opens Fr 09:00', 'Freitag', '09:00–24:00'],
  ['ja', 'ja-JP', 'Opens 金 9:00', '金曜日', '9:00–24:00'],
])('opening hours take their weekdays and clock from %s, %s', ([language, locale, ...expected]) => {
  const voice = createVoice(language, {}, locale);
  voice.i18n.setMessagesCompiler(compileMessage);
  const shown = inVoice(voice, () => {
    const { day, times } = weekFrom(HOURS, PORTO, TUESDAY_NOON)[3];
    return [openStateAt(HOURS, PORTO, TUESDAY_NOON).next, day, ...times];
  });
  expect(shown.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
});
