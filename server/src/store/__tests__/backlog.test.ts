import { times, withFixedClock } from '../../hub/__tests__/testHub';
import type { Transaction } from '../store';
import { Backlog, SERIES_GAP_MS } from '../valkey/backlog';

withFixedClock();

function newBacklog() {
  const backlog = new Backlog(() => undefined);
  const add = (key: string, options: Partial<Transaction<null>> = {}, length = 1) => {
    const reads = times(length, () => ({ table: 'areas', key }) as const);
    backlog.add({ since: '', transaction: { reads, decide: () => ({ result: null }), ...options } });
  };
  const nextTrip = () => backlog.takeBatch().map(({ transaction }) => transaction.reads[0]!.key);
  return { add, nextTrip };
}

test('the first of a series goes at once, those that follow go together, and no other waits', () => {
  const { add, nextTrip } = newBacklog();
  ['a', 'b', 'c'].forEach((key) => add(key, { series: 'here' }));
  add('d', { series: 'there' });
  add('e');
  expect(nextTrip()).toEqual(['a', 'd', 'e']);
  jest.advanceTimersByTime(SERIES_GAP_MS);
  expect(nextTrip()).toEqual(['b', 'c']);
  jest.advanceTimersByTime(SERIES_GAP_MS);
  expect(jest.getTimerCount()).toBe(0);
  add('f', { series: 'here' });
  expect(nextTrip()).toEqual(['f']);
});

test("behind one sender's 300 large joins, a report goes first and another sender's fix in the same trip", () => {
  const { add, nextTrip } = newBacklog();
  times(300, () => add('join', { sender: 'heavy' }, 448));
  add('fix', { sender: 'light' });
  add('report', { sender: 'heavy', isUrgent: true });
  expect(nextTrip()).toEqual(['report', 'join', 'fix', 'join']);
});

test("one sender's flood of reports holds up neither another's report nor a fix", () => {
  const { add, nextTrip } = newBacklog();
  times(1000, () => add('flood', { sender: 'heavy', isUrgent: true }));
  add('report', { sender: 'light', isUrgent: true });
  add('fix', { sender: 'light' });
  expect(nextTrip().filter((key) => key !== 'flood')).toEqual(['report', 'fix']);
});
