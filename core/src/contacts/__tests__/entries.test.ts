import fc from 'fast-check';
import { CATEGORIES, LEVELS } from '../../areas/warningArea';
import { DAY_MS } from '../../time';
import { MAX_ENTRIES, packEntries, severityOf, unpackEntries, withEntry, type AreaEntry } from '../entries';

const walks = fc
  .array(
    fc.record(
      {
        category: fc.constantFrom(...CATEGORIES),
        level: fc.constantFrom(...LEVELS),
        isRise: fc.constant(true as const),
      },
      { requiredKeys: ['category', 'level'] },
    ),
    { minLength: 1, maxLength: 20 },
  )
  .map((areas) => areas.map((area, index): AreaEntry => ({ ...area, serial: index + 1, at: index })));
const keptOf = (walk: AreaEntry[]) => walk.reduce(withEntry, []);
const worstOf = (entries: AreaEntry[]) => Math.max(...entries.map(severityOf));

test('the worst entry and the newest are always kept, within the limit', () => {
  fc.assert(
    fc.property(walks, (walk) => {
      const kept = keptOf(walk);
      expect([severityOf(kept[0]), kept.at(-1)]).toEqual([worstOf(walk), walk.at(-1)]);
      expect(kept.length).toBeLessThanOrEqual(MAX_ENTRIES);
    }),
  );
});

test('whenever the contact went away, the first entry that is new to them is the worst that they missed', () => {
  fc.assert(
    fc.property(walks, fc.nat(), (walk, pick) => {
      fc.pre(new Set(walk.map(severityOf)).size <= MAX_ENTRIES);
      const heard = pick % walk.length;
      const first = keptOf(walk).find(({ serial }) => serial > heard)!;
      expect(severityOf(first)).toBe(worstOf(walk.slice(heard)));
    }),
  );
});

test('entries come out of a letter as they went in', () => {
  fc.assert(
    fc.property(walks.map(keptOf), fc.nat(20), (kept, sent) => {
      expect(unpackEntries(packEntries(kept, sent))).toEqual(kept);
    }),
  );
});

test('a day later, a worse entry no longer holds its place', () => {
  const fight: AreaEntry = { serial: 1, category: 'fight', level: 3, at: 0 };
  const obstacle: AreaEntry = { serial: 2, category: 'weather', level: 1, at: DAY_MS };
  expect(withEntry([fight], obstacle)).toEqual([obstacle]);
});
