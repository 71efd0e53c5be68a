import { act, fireEvent, render, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../App';
import { fakePhone } from './fakePhone';
import { pass } from './world';

// The three real maps have tests of their own. Here the map is its props.
jest.mock('../src/components/map/WarningMap', () => {
  const { createElement, memo } = require('react');
  // `render` is a new object each time that the map is drawn.
  const WarningMap = (props) => createElement('WarningMap', { ...props, testID: 'map', render: {} });
  return { WarningMap: memo(WarningMap) };
});
jest.mock('expo-camera', () => {
  const { createElement } = require('react');
  return { CameraView: (props) => createElement('CameraView', { ...props, testID: 'camera' }) };
});

/** Makes something happen outside the screens, and lets them catch up. */
export async function happen(event, thenMs = 0) {
  await act(async () => {
    event();
    await pass(thenMs);
  });
  await act(() => pass());
}

export const wait = (ms = 0) => happen(() => undefined, ms);

// Testing Library sends events only to its latest tree, so all the phones of a test stand in one.
const stage = { tree: null as any, apps: new Map(), opened: 0 };
afterEach(() => {
  stage.tree = null;
  stage.apps.clear();
});

function redrawStage() {
  const apps = <View>{[...stage.apps.values()]}</View>;
  if (stage.tree) stage.tree.rerender(apps);
  else stage.tree = render(apps);
}

/** Renders the whole app on this phone, and gives the ways in which a user works it. */
export async function openApp(phone) {
  const id = `phone-${stage.opened++}`;
  stage.apps.set(
    id,
    <View key={id} testID={id}>
      <App loadRuntime={phone.load} services={phone.services} />
    </View>,
  );
  redrawStage();
  const screen = within(stage.tree.getByTestId(id));
  await wait();
  const app = {
    ...screen,
    phone,
    os: phone.os,
    unmount() {
      stage.apps.delete(id);
      redrawStage();
    },
    map: () => screen.getByTestId('map', { includeHiddenElements: true }).props,
    button: (name) => screen.getAllByRole('button', { name }).at(-1)!,
    shows: (text) => screen.queryAllByText(text).length > 0,
    async tap(name, role = 'button') {
      fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
      await wait();
    },
    async type(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await wait();
    },
  };
  return app;
}

export const freshApp = (world, os = {}) => openApp(fakePhone(world.server, os));

/** The app of someone who is past onboarding, has paid, and has answered the offer of alerts. */
export const subscribedApp = async (world, settings = {}, os = {}) =>
  openApp(await world.phone({ alertsOffered: true, ...settings }, os));
