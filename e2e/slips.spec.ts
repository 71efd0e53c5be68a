import { expect, test } from './support/fixtures';

/** Two taps on one spot, as far apart as a nervous thumb makes them. */
async function doubleTap({ page }, target) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  // Off centre, where the gap between two tiles cannot catch it.
  const tap = () => page.mouse.click(x + width / 4, y + height / 2);
  await tap();
  await page.waitForTimeout(150);
  await tap();
  await page.waitForTimeout(1000);
}

test('a double tap on Report opens the sheet and reports nothing', async ({ town }) => {
  const phone = await town.phone();
  await expect(phone.text('No warning areas nearby')).toBeVisible();
  await doubleTap(phone, phone.button('Report'));
  await expect(phone.button('Fight or altercation')).toBeEnabled();
  expect(phone.traffic.sent.filter((frame) => frame.includes('"report"'))).toEqual([]);
});

test('a second tab waits until the first is closed', async ({ town }) => {
  const phone = await town.phone();
  const second = await phone.page.context().newPage();
  await second.goto(town.server.url);
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await phone.page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByText('No warning areas nearby')).toBeVisible();
});

test('Space ticks the checkbox, and the focus returns to Report after its sheet', async ({ town }) => {
  const phone = await town.freshPhone();
  const checkbox = phone.page.getByRole('checkbox');
  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();
  await phone.button('Continue').press('Space');
  await phone.button(/^Monthly/).click();
  await expect(phone.text('No warning areas nearby')).toBeVisible();
  await phone.button('Report').press('Enter');
  await phone.button('Close').click();
  await expect(phone.button('Report')).toBeFocused();
});
