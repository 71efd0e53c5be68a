import { ThrottledQueue } from '../throttledQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setup() {
  const queue = new ThrottledQueue(1000);
  const served: string[] = [];
  const add = (owner: string, length = 1) =>
    Array.from({ length }, () =>
      queue.add(owner, async () => {
        served.push(owner);
      }),
    );
  return { served, add };
}

test('a crowd is served at the set rate, to the last of it', async () => {
  const { served, add } = setup();
  add('crowd', 1000);
  await jest.advanceTimersByTimeAsync(500);
  expect(Math.abs(served.length - 500)).toBeLessThan(10);
  await jest.advanceTimersByTimeAsync(500);
  expect(served).toHaveLength(1000);
});

test('someone from another address does not wait behind a crowd', async () => {
  const { served, add } = setup();
  add('crowd', 1000);
  add('walker');
  await jest.runAllTimersAsync();
  expect(served.indexOf('walker')).toBe(2);
});

test('a request whose client has gone is not served, and those behind it are', async () => {
  const { served, add } = setup();
  add('first');
  add('gone', 20).forEach((withdraw) => withdraw());
  add('last');
  await jest.runAllTimersAsync();
  expect(served).toEqual(['first', 'last']);
});
