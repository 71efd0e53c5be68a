import { expect, test } from './support/fixtures';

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
  await expect(phone.page.getByRole('heading', { name: 'What is happening?' })).toBeFocused();
  await phone.button('Close').click();
  await expect(phone.button('Report')).toBeFocused();
  await phone.button('Report').press('Enter');
  await phone.page.keyboard.press('Escape');
  await expect(phone.button('Report')).toBeFocused();
});
