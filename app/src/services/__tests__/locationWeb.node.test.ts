import { MINUTE_MS } from '@cwm/core';
import { location } from '../location.web';

test('a page that is hidden, and so gets no readings, does not pass its last one off as new', async () => {
  jest.useFakeTimers();
  const page = { hidden: false };
  const watchPosition = (deliver) => deliver({ coords: { latitude: 1, longitude: 1, accuracy: 10 } });
  for (const [name, value] of Object.entries({
    document: page,
    navigator: { geolocation: { watchPosition } },
  }))
    Object.defineProperty(globalThis, name, { configurable: true, value });
  const onFix = jest.fn();
  await location.watch(onFix);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(onFix.mock.lastCall[0].takenAt).toBe(Date.now());

  onFix.mockClear();
  for (page.hidden of [true, false]) jest.advanceTimersByTime(MINUTE_MS);
  expect(onFix).not.toHaveBeenCalled();
  jest.clearAllTimers();
});
