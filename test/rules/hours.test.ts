import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { openStateAt, weekFrom } from '../../src/contract/explore/hours.ts';
import { phonesIn } from '../../src/contract/explore/phones.ts';

const MADRID = { timezone: 'Europe/Madrid', countryCode: 'ES' };
const TOKYO = { timezone: 'Asia/Tokyo', countryCode: 'JP' };
const PORTO = { timezone: 'Europe/Lisbon', countryCode: 'PT' };
const summary = (text, region, at) => openStateAt(text, region, Date.parse(at))?.summary;

afterEach(() => vi.unstubAllEnvs());

describe.for(['Europe/London', 'Pacific/Auckland', 'America/St_Johns'])('on a device set to %s', (zone) => {
  // Comments make each zone's text its own, so that nothing is answered from the cache.
  const inZone = (text) => {
    vi.stubEnv('TZ', zone);
    return `${text}; Dec 30 off "${zone}"`;
  };

  test('hours that pass midnight belong to the day on which they start', () => {
    const hours = inZone('Fr 20:00-02:00');
    expect(summary(hours, MADRID, '2027-01-09T00:30Z')).toBe('Open until 02:00');
    expect(summary(hours, MADRID, '2027-01-08T00:30Z')).toBe('Closed, opens 20:00');
    expect(summary(hours, MADRID, '2027-01-09T01:00Z')).toBe('Closed, opens Fri 20:00');
    expect(weekFrom(hours, MADRID, Date.parse('2027-01-08T12:00Z')).slice(0, 2)).toEqual([
      { day: 'Friday', times: ['20:00–02:00'] },
      { day: 'Saturday', times: [] },
    ]);
  });

  test('a shop is open by its own clock', () => {
    const hours = inZone('10:00-18:00');
    expect(openStateAt(hours, TOKYO, Date.parse('2027-01-08T01:30Z'))).toMatchObject({
      isOpen: true,
      next: 'Closes 18:00',
    });
    expect(openStateAt(hours, TOKYO, Date.parse('2027-01-08T12:00Z'))).toMatchObject({ isOpen: false });
  });

  test('plain daily hours agree with the region’s clock all year, whoever changes to summer time', () => {
    const hours = inZone('09:00-17:30');
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone: MADRID.timezone, timeStyle: 'short' });
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2027, 11, 28) }), (at) => {
        const time = clock.format(at);
        expect(openStateAt(hours, MADRID, at).isOpen).toBe(time >= '09:00' && time < '17:30');
      }),
      { seed: 3, numRuns: 150 },
    );
  });
});

test.for(['ask next door', '"ask next door"', '', '9-5', 'Mo-Fr 10:00-6:00', 'sunrise-sunset', '2019', 'summer'])(
  'hours of “%s” give no badge and no week',
  (text) => {
    expect(summary(text, PORTO, '2027-01-05T03:00Z')).toBeUndefined();
    expect(weekFrom(text, PORTO, Date.parse('2027-01-05T03:00Z'))).toBeUndefined();
  },
);

test.for([
  ['24/7', '2027-01-05T03:00Z', 'Open 24 hours'],
  ['Mo-Fr 00:00-24:00', '2027-01-05T03:00Z', 'Open until Sat 00:00'],
  ['Mon-Fri 9am to 5pm', '2027-01-05T10:00Z', 'Open until 17:00'],
  ['Mo-Sa 8:30-21:00', '2027-01-05T10:00Z', 'Open until 21:00'],
  ['Mo-Su 10:00-02:00', '2027-01-05T01:00Z', 'Open until 02:00'],
  ['Mo-Fr 09:00-13:00,14:00-18:30', '2027-01-05T13:00Z', 'Closed, opens 14:00'],
  ['Mo-Su 09:00-18:00; PH off', '2027-01-01T10:00Z', 'Closed, opens Sat 09:00'],
  ['Jun-Aug 10:00-18:00', '2027-01-05T11:00Z', 'Closed'],
  ['Mo-Fr 09:00-17:00 "by appointment"', '2027-01-05T11:00Z', undefined],
])('%s at %s is “%s”', ([text, at, expected]) => {
  expect(summary(text, PORTO, at)).toBe(expected);
});

test.for([
  ['Fr 20:00-04:00; Sa 20:00-04:00', 'Sat 01:30', 'Open until 04:00'],
  ['Fr 20:00-04:00; Sa 20:00-04:00', 'Fri 01:30', 'Closed, opens 20:00'],
  ['Mo-Sa 10:00-01:00; Su off', 'Sun 00:30', 'Open until 01:00'],
  ['Mo-Su 10:00-02:00; Fr off', 'Sat 01:00', 'Closed, opens 10:00'],
  ['Mo-Su 10:00-02:00; Fr 10:00-18:00', 'Sat 01:00', 'Closed, opens 10:00'],
  ['Su-Th 11am-1am; Fr-Sa 11am-2am', 'Sun 01:30', 'Open until 02:00'],
  ['Fr 12:00-15:00,19:00-26:00; Sa 12:00-15:00', 'Sat 01:00', 'Open until 02:00'],
  ['24/7; Fr 10:00-02:00', 'Fri 03:00', 'Closed, opens 10:00'],
  ['10:00-18:00 closed Mondays', 'Tue 12:00', 'Open until 18:00'],
  ['10:00-18:00 closed Mondays', 'Mon 12:00', 'Closed, opens Tue 10:00'],
  ['daily 9am-5pm (except Sundays and Mondays)', 'Mon 12:00', 'Closed, opens Tue 09:00'],
  ['Tu-Su 10:00-18:00, closed Mo', 'Tue 12:00', 'Open until 18:00'],
  ['11:00-11:05', 'Tue 11:01', 'Open until 11:05'],
  ['9-5pm', 'Tue 09:20', 'Open until 17:00'],
  ['Mo-Fr 6-12,14-18', 'Tue 09:20', 'Open until 12:00'],
  ['Mo-Su 09:00-18:00; Dec 1-5 off', 'Tue 09:20', 'Open until 18:00'],
  ...[
    ...['7-11pm', '5:30-10:30 pm', '6-2am', '9am-5', '11-11', 'Mo-Fr 1-5', '09:00-12:00, 1:00-5:00', 'Su off', 'open'],
    ...['11:00-13:00;14:00-18:00', 'Mo-Fr 10-18 Sa 10-14', '10:00-18:00 closed Aug', 'Mo-Fr 09:00-17:00 Sa closed'],
  ].map((text) => [text, 'Tue 09:20', undefined]),
])('%s on %s is as its writer meant it, or has no badge', ([text, when, expected]) => {
  const day = 11 + ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(when.slice(0, 3));
  expect(summary(text, PORTO, `2027-01-${day}T${when.slice(4)}Z`)).toBe(expected);
});

test('the week shows whole days, open ends and remarks', () => {
  const week = weekFrom(
    'Tu 00:00-24:00; We 18:00+; Fr 09:00-12:00 "by appointment"',
    PORTO,
    Date.parse('2027-01-05T10:00Z'),
  );
  expect(week.slice(0, 4).map(({ times }) => times)).toEqual([
    ['Open 24 hours'],
    ['From 18:00'],
    [],
    ['09:00–12:00 (by appointment)'],
  ]);
});

test.for([
  ['+351 222 060 400;+351 222 060 423', ['tel:+351222060400', 'tel:+351222060423']],
  ['+44 (0)20 7946 0000 ext. 12', ['tel:+442079460000']],
  ['(604) 555-0100 or 089/123456', ['tel:6045550100', 'tel:089123456']],
  ['ask at the desk', [undefined]],
  ['', []],
])('the phone “%s” dials %j', ([text, expected]) => {
  expect(phonesIn(text).map(({ href }) => href)).toEqual(expected);
});
