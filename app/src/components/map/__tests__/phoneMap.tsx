import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WarningMap } from '../WarningMap';
import { mapProps, SIZE } from './fixtures';

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
export const emit = (event, ...args) => act(() => void all('MapView')[0][event](...args));

/** The tile host answers with a picture wherever `serves` says so. */
export function tileHost(serves) {
  globalThis.fetch = jest.fn(async (url) => ({
    ok: serves(url),
    headers: new Map([['Content-Type', 'image/png']]),
  }));
}

/** Mounts the platform's map and lays it out. Its library has not yet said that it is ready. */
export async function mountMap(changes) {
  let props = mapProps(changes);
  render(<WarningMap {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
  await wait(0);
  return {
    props,
    update: (more) => screen.rerender(<WarningMap {...(props = { ...props, ...more })} />),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  tileHost(() => true);
});
afterEach(() => jest.useRealTimers());
