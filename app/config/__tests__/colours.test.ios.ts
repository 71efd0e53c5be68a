import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { darkTheme, lightTheme } from '../../src/theme/theme';
import colours from '../colours.json';

// Neither Expo's config nor the page can import the theme, so each holds a copy.
test("the icons and the splash use the theme's colours", () => {
  expect(lightTheme).toMatchObject(colours.light);
  expect(darkTheme).toMatchObject(colours.dark);
});

test("the page uses the theme's page colours", () => {
  const page = readFileSync(join(__dirname, '../../public/index.html'), 'utf8').toUpperCase();
  expect(new Set(page.match(/#[0-9A-F]{6}\b/g))).toEqual(new Set([lightTheme.page, darkTheme.page]));
});
