import { expect, test } from './support/fixtures';

async function openCheckup(phone) {
  await phone.button('Settings').click();
  await phone.button('Check this phone').click();
}

test('a browser with no share sheet copies the text, and one with a sheet hands it over', async ({
  town,
}) => {
  const phone = await town.phone({
    permissions: ['geolocation', 'notifications', 'clipboard-read', 'clipboard-write'],
  });
  await openCheckup(phone);
  await phone.button('Share the text').click();
  await expect(phone.text('Copied. Paste it into a message.')).toBeVisible();
  const copied = await phone.page.evaluate('navigator.clipboard.readText()');
  expect(copied).toMatch(/^Community Warning Map \d+\.\d+\.\d+\nWeb\n/);
  expect(copied).toContain('✓ Server: Connected');

  await phone.page.evaluate('void (navigator.share = async ({ text }) => void (window.sharedText = text))');
  await phone.button('Read the text').click();
  await phone.button('Share the text').click();
  await expect.poll(() => phone.page.evaluate('window.sharedText')).toContain('✓ Server: Connected');
});

test('the delayed test alert comes after a minute, and not before', async ({ town }) => {
  const phone = await town.phone();
  await phone.page.clock.install();
  await phone.page.reload();
  await openCheckup(phone);
  await phone.button('Send it in a minute').click();
  await phone.text(/^Due in about/).waitFor();
  await phone.page.clock.runFor(45_000);
  expect(await phone.notifications()).toEqual([]);
  await phone.page.clock.runFor(15_000);
  await expect.poll(phone.notifications).toEqual(['Test alert']);
});
