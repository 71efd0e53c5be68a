import { MINUTE_MS } from '@cwm/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '../src/components/ui/Tappable';

// There is no layout here, so these give each press its place. The browser tests tap real places.
let firstAt = 0;

/** Two controls, of which "first" has just been tapped. */
function afterFirstTap() {
  const pressed: string[] = [];
  const control = (name) => <Tappable key={name} aria-label={name} onPress={() => pressed.push(name)} />;
  render(<>{['first', 'second'].map(control)}</>);
  const press = (name, afterMs, nativeEvent) =>
    fireEvent.press(screen.getByLabelText(name), { nativeEvent, timeStamp: firstAt + afterMs });
  const tap = (name, afterMs, pointsAway = 0) =>
    press(name, afterMs, { pageX: 200, pageY: 500 + pointsAway });
  firstAt += MINUTE_MS;
  tap('first', 0);
  return { pressed, press, tap };
}

test('the second half of a double tap presses no other control', () => {
  const { pressed, tap } = afterFirstTap();
  tap('second', 150);
  tap('second', 599, 36);
  expect(pressed).toEqual(['first']);
});

test('someone who keeps tapping gets through 600 ms after the first tap', () => {
  const { pressed, tap } = afterFirstTap();
  for (const afterMs of [200, 400, 600]) tap('second', afterMs);
  expect(pressed).toEqual(['first', 'second']);
});

test('a tap elsewhere is not held up', () => {
  const { pressed, tap } = afterFirstTap();
  tap('second', 50, 37);
  expect(pressed).toEqual(['first', 'second']);
});

test('repeated taps on one control all count', () => {
  const { pressed, tap } = afterFirstTap();
  tap('first', 100);
  tap('first', 200);
  expect(pressed).toEqual(['first', 'first', 'first']);
});

test.each([{}, { pageX: 0, pageY: 0 }])('a keyboard or screen reader is never held up: %j', (noSpot) => {
  const { pressed, press } = afterFirstTap();
  press('second', 10, noSpot);
  press('first', 20, noSpot);
  expect(pressed).toEqual(['first', 'second', 'first']);
});
