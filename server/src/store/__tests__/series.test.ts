import { withFixedClock } from '../../hub/__tests__/testHub';
import { SERIES_GAP_MS, Transactions } from '../valkey/transactions';

withFixedClock();

test('the first of a series goes at once, those that follow go together, and no other waits', () => {
  const trips: string[][] = [];
  const transactions = new Transactions({
    client: { mget: (keys) => (trips.push(keys.map((key) => key.split(':').at(-1))), []) },
    whenAnswered: (answer, then) => then(answer),
    now: Date.now,
  } as any);
  const add = (key: string, series?: string) => {
    transactions.add({ series, reads: [{ table: 'areas', key }], decide: () => ({ result: null }) });
    jest.advanceTimersByTime(5);
  };

  ['a', 'b', 'c'].forEach((key) => add(key, 'here'));
  add('d', 'there');
  add('e');
  expect(trips.splice(0)).toEqual([['a'], ['d'], ['e']]);
  jest.advanceTimersByTime(SERIES_GAP_MS);
  expect(trips.splice(0)).toEqual([['b', 'c']]);
  jest.advanceTimersByTime(SERIES_GAP_MS);
  expect(jest.getTimerCount()).toBe(0);
  add('f', 'here');
  expect(trips).toEqual([['f']]);
});
