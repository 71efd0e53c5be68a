import fc from 'fast-check';
import { ExpiringMap } from '../expiringMap';
import { UsageTree } from '../usageTree';

const pathOf = (holder: number) => [`wide${holder % 3}`, `narrow${holder % 6}`];
const holder = fc.nat(23);

test('the heaviest holder is what summing every group by hand gives', () => {
  const property = fc.property(
    fc.array(fc.tuple(holder, fc.nat(5)), { size: 'large' }),
    holder,
    fc.nat(3),
    (steps, claimant, more) => {
      const usage = new UsageTree<number>();
      const weights = new Map(steps);
      for (const [who, weight] of steps) usage.set(who, pathOf(who), weight);
      const sum = (modulus: number, like: number) =>
        [...weights].reduce(
          (total, [who, weight]) => total + (who % modulus === like % modulus ? weight : 0),
          0,
        );
      expect(usage.total).toBe(sum(1, 0));

      const heaviest = usage.heaviest();
      expect(heaviest === undefined).toBe(usage.total === 0);
      const levels = [
        [1, 3],
        [3, 6],
        [6, 24],
      ] as const;
      let mustGiveWay = false;
      for (const [outer, inner] of levels) {
        for (const other of weights.keys()) {
          if (heaviest !== undefined && other % outer === heaviest % outer) {
            expect(sum(inner, heaviest)).toBeGreaterThanOrEqual(sum(inner, other));
          }
          mustGiveWay ||=
            other % outer === claimant % outer && sum(inner, other) > sum(inner, claimant) + more;
        }
      }
      const heavier = usage.heavierThan(claimant, pathOf(claimant), more);
      expect(heavier !== undefined).toBe(mustGiveWay);
      expect(heavier).not.toBe(claimant);
    },
  );
  fc.assert(property, { numRuns: 300 });
});

test('each entry expires at its latest time, and the last leaves no timer', () => {
  jest.useFakeTimers();
  const property = fc.property(fc.array(fc.tuple(fc.nat(15).map(String), fc.nat(100))), (steps) => {
    const start = Date.now();
    const expired = new Map<string, number>();
    const map = new ExpiringMap<number>(
      () => Date.now(),
      (entries) => entries.forEach(({ key }) => expired.set(key, Date.now() - start)),
    );
    for (const [key, afterMs] of steps) {
      if (afterMs % 5 === 0) map.delete(key);
      else map.set(key, afterMs, start + afterMs);
    }
    jest.advanceTimersByTime(100);
    expect(expired).toEqual(new Map([...new Map(steps)].filter(([, afterMs]) => afterMs % 5 !== 0)));
    expect([map.size, jest.getTimerCount()]).toEqual([0, 0]);
  });
  fc.assert(property);
  jest.useRealTimers();
});
