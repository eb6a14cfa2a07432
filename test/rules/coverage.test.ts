import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byQuarter, gapsIn, quarterOf } from '../../src/server/features/admin/coverage.ts';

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
