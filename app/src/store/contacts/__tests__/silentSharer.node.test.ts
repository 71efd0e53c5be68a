import { DAY_MS, distanceM, HOUR_MS, MINUTE_MS } from '@cwm/core';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { endPairing, stopSharing } from '../commands';
import { isStale } from '../selectors';
import { contactOf, pairedPhones, restart, share } from './helpers';

const world = setUpWorld();

/** Ana shares from inside a fight while Ben's app is closed. Her phone dies, and he looks later. */
async function lookAfter(laterMs, durationMs: number | null = null, lastAct = (..._: any[]) => undefined) {
  world.reportAt(0, 0);
  const { a, b, idOnA } = await pairedPhones(world);
  await b.runtime.save();
  b.kill();
  await share(a, durationMs);
  lastAct(a.runtime, idOnA);
  await pass();
  a.kill();
  jest.setSystemTime(Date.now() + laterMs);
  await b.load();
  await pass();
  return b;
}

test.each([
  [16 * MINUTE_MS, 'at 22:00'],
  [DAY_MS - MINUTE_MS, 'January 6th, 2027, 22:00'],
])(
  '%i ms after the sharer’s phone died, the contact gets the alert, once, and a stale marker',
  async (ms, when) => {
    const b = await lookAfter(ms);
    const fix = contactOf(b).theirFix!;
    expect([isStale(fix, Date.now()), distanceM(fix, HOME) <= 50]).toEqual([true, true]);
    await restart(b);
    expect(b.os.notifications).toMatchObject([
      { title: 'Ana entered a warning area', body: `Fight · level 2 · ${when}` },
    ]);
  },
);

test.each([
  ['a Stop', 16 * MINUTE_MS, null, stopSharing],
  ['End Pairing', 16 * MINUTE_MS, null, endPairing],
  ['the share’s end', HOUR_MS, HOUR_MS, undefined],
  ['the end of the relay’s 24 hours', DAY_MS + MINUTE_MS, null, undefined],
])('after %s, a contact who looks late gets no position', async (_, ms, durationMs, lastAct) => {
  const b = await lookAfter(ms, durationMs, lastAct);
  expect([b.state().link.status, contactOf(b)?.theirFix ?? null]).toEqual(['live', null]);
});
