import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byQuarter, gapsIn, localQuarters, QUARTER_MS, quarterOf } from '../../src/server/features/admin/coverage.ts';

const MINUTE = 60_000;
const span = fc
  .tuple(fc.nat(300), fc.nat(120))
  .map(([from, length]) => ({ from: from * MINUTE, to: (from + length) * MINUTE }));

test('uncovered time equals the minutes that no shift holds, however shifts overlap', () => {
  fc.assert(
    fc.property(span, fc.array(span, { maxLength: 6 }), (period, shifts) => {
      const bare = range(period.from, period.to, MINUTE).filter(
        (at) => !shifts.some(({ from, to }) => from <= at && at < to),
      );
      const uncovered = byQuarter(gapsIn(period, shifts));
      expect(sum([...uncovered.values()])).toBe(bare.length * MINUTE);
      for (const [quarter, ms] of uncovered)
        expect(ms).toBe(bare.filter((at) => quarterOf(at) === quarter).length * MINUTE);
    }),
    { seed: 4 },
  );
});

test.for(['Europe/Lisbon', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'each quarter has the day and hour that clocks show in %s, also when they change',
  (timeZone) => {
    const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    for (const now of ['2027-04-12T09:20Z', '2027-11-03T23:50Z'].map(Date.parse)) {
      const quarters = localQuarters(timeZone, now, 70);
      expect(new Set(quarters.map(({ day }) => day)).size).toBe(70);
      expect(quarters.map(({ day, hour }) => `${day} ${String(hour).padStart(2, '0')}`)).toEqual(
        range(quarters[0].index, quarterOf(now) + 1).map((index) => clock.format(index * QUARTER_MS).slice(0, 13)),
      );
    }
  },
);
