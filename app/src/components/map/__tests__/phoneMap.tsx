import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { i18n } from '../../../locales/i18n';
import { WarningMap } from '../WarningMap';
import { mapProps, SIZE } from './fixtures';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
export const emit = (event, ...args) =>
  act(() => {
    all('MapView')[0][event](...args);
  });

export const InEnglish = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

/** Mounts the platform's map and lays it out. Its library has not yet said that it is ready. */
export async function mountMap(changes) {
  let props = mapProps(changes);
  render(<WarningMap {...props} />, { wrapper: InEnglish });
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
  useColorScheme.mockReturnValue('light');
});
afterEach(() => jest.useRealTimers());
