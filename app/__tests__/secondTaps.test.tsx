import { SECOND_MS } from '@cwm/core';
import { fireEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { subscribedApp, wait } from '../test/openApp';
import { setUpWorld } from '../test/world';

// There is no layout here, so these test the phones' touch events. The browser tests tap real places.
const world = setUpWorld();
const SPOT = { pageX: 200, pageY: 500 };

function touch(element, from = SPOT) {
  fireEvent(element, 'touchStart', { nativeEvent: from });
  fireEvent(element, 'touchEnd', { nativeEvent: SPOT });
}

async function touchAndTap(app, name) {
  touch(app.button(name));
  await app.tap(name);
}

const isShielded = (app) => app.queryAllByTestId('tap-shield').length > 0;

test('when a sheet opens, the tapped spot alone takes no taps for a moment', async () => {
  const app = await subscribedApp(world);
  await touchAndTap(app, 'Report');
  expect(app.getByTestId('tap-shield')).toHaveStyle({ left: 164, top: 464, width: 72, height: 72 });
  await wait(600);
  expect(isShielded(app)).toBe(false);
});

test('a dialog is shielded in its own window, and so is what its closing uncovers', async () => {
  const app = await subscribedApp(world);
  await app.tap('Settings');
  await touchAndTap(app, /^Reset App/);
  expect(isShielded(within(app.UNSAFE_getByType(Modal)))).toBe(true);
  await wait(SECOND_MS);
  await touchAndTap(app, 'Cancel');
  expect(isShielded(app)).toBe(true);
});

test('a page that shifts while the finger waits is shielded for longer', async () => {
  const app = await subscribedApp(world);
  await app.tap('Settings');
  const button = app.button(/^Reset App/);
  const layOut = (height) => fireEvent(button, 'contentSizeChange', 390, height);
  layOut(900);
  touch(button);
  await wait(3 * SECOND_MS);
  layOut(960);
  await wait(1400);
  expect(isShielded(app)).toBe(true);
  await wait(10 * SECOND_MS);
  layOut(900);
  expect(isShielded(app)).toBe(false);
});

test('neither a tap that changes no control, nor a drag, raises the shield', async () => {
  const app = await subscribedApp(world);
  await touchAndTap(app, 'Centre on my position');
  expect(isShielded(app)).toBe(false);
  touch(app.button('Report'), { pageX: 200, pageY: 300 });
  await app.tap('Report');
  expect(isShielded(app)).toBe(false);
});
