import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';
import { expect, test } from './support/fixtures';

test('opened by a name over plain HTTP, the page says that it needs HTTPS', async ({ town }) => {
  const browser = await chromium.launch(
    launchOptions('--host-resolver-rules=MAP * 127.0.0.1', '--no-proxy-server'),
  );
  try {
    const page = await browser.newPage({ locale: 'en-US' });
    await page.goto(town.server.url.replace('127.0.0.1', 'laptop.test'));
    await expect(page.getByText('This page needs HTTPS')).toBeVisible();
    await expect(page.getByText(/saved data|Reset App/)).toHaveCount(0);
    await expect(page.getByRole('button', { name: /^Call emergency number/ })).toBeVisible();
    expect(await page.pageErrors()).toEqual([]);
  } finally {
    await browser.close();
  }
});

test('the browser reads a manifest for the home screen, whose icons have the sizes that it names', async ({
  town,
}) => {
  const { page } = await town.freshPhone();
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data!);
  expect([errors, display, icons.length]).toEqual([[], 'standalone', 2]);
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(town.server.url + src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test("the Paywall opens the server's terms and privacy policy beside the app", async ({ town }) => {
  const phone = await town.freshPhone();
  await phone.page.getByRole('checkbox').click();
  await phone.button(phone.words.common.continue).click();
  for (const title of ['Terms of use', 'Privacy policy']) {
    const opened = phone.page.context().waitForEvent('page');
    await phone.text(title).click();
    await expect((await opened).getByRole('heading', { level: 1 })).toHaveText(title);
    await (await opened).close();
  }
});

test('a browser too busy to grant the storage lock in time still opens its first tab, and no second', async ({
  town,
  context,
}) => {
  await context.addInitScript(`{
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (name, options, hold) =>
      request(name, options.signal ? { signal: AbortSignal.abort() } : options, hold);
  }`);
  for (const text of [/16/, 'Already open in another tab']) {
    const tab = await context.newPage();
    await tab.goto(town.server.url);
    await expect(tab.getByText(text).first()).toBeVisible();
  }
});
