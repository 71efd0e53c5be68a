import { cellOf, cellsAround } from '@cwm/core';
import { expect, HOME, test } from './support/fixtures';

const SMALL = { viewport: { width: 320, height: 568 } };
const TIGHT = { 'a small phone': SMALL, '200% text': { fontPx: 32 }, both: { ...SMALL, fontPx: 32 } };

/** Whether the map itself, and no control, lies at the corners of this box. */
const isOnOpenMap = (page, { x, y, width, height }) =>
  page.evaluate(
    (corners) => corners.every(([x, y]) => document.elementFromPoint(x, y)?.closest('.leaflet-container')),
    [x + 1, x + width - 1].flatMap((left) => [y + 1, y + height - 1].map((top) => [left, top])),
  );

async function expectUncovered(page, target) {
  await expect.poll(async () => isOnOpenMap(page, await target.boundingBox())).toBe(true);
}

for (const [name, options] of Object.entries(TIGHT)) {
  test(`with ${name}, nothing covers the dot, the offer’s buttons, the square or a failure`, async ({
    town,
  }) => {
    await town.reportAt(0, 0);
    const phone = await town.phone(options);
    const { page, button } = phone;
    await expect(phone.text(/^Way out/)).toBeInViewport({ ratio: 1 });
    await expectUncovered(page, page.getByTestId('walker'));
    for (const label of ['Turn on alerts', 'Not now'])
      await expect(button(label)).toBeInViewport({ ratio: 1 });

    await button('Report').click();
    await expectUncovered(page, page.locator('.outlined-cell'));
    for (const label of ['Fight or altercation', 'Severe weather or obstacle'])
      await expect(button(label)).toBeInViewport({ ratio: 0.99 });

    await town.server.kill();
    await expect(phone.text(/^Reporting needs a connection/)).toBeInViewport({ ratio: 1 });
  });
}

test('at 200% text, "Not sent" is on screen after a tap on the last tile', async ({ town }) => {
  const geolocation = { latitude: HOME.lat, longitude: HOME.lng, accuracy: 150 };
  const phone = await town.phone({ ...TIGHT.both, geolocation });
  await phone.button('Report').click();
  await phone.button('Severe weather or obstacle').click();
  await expect(phone.text(/^Not sent: your position is too imprecise/)).toBeInViewport({ ratio: 1 });
});

test('a tap on a square beside the walker’s own reports that square', async ({ town }) => {
  const phone = await town.phone();
  await expect(phone.text('No warning areas nearby')).toBeVisible();
  await phone.button('Report').click();
  await phone.page.waitForTimeout(1000);
  const own = (await phone.page.locator('.outlined-cell').boundingBox())!;
  await phone.page.mouse.click(own.x + own.width * 1.5, own.y - own.height / 2);
  await expect(phone.text('The square to the north-east')).toBeVisible();
  await phone.button('Fight or altercation').click();
  await expect(phone.text('Reported – thank you')).toBeVisible();
  const reports = phone.traffic.sent
    .map((frame) => JSON.parse(frame))
    .filter(({ kind }) => kind === 'report');
  expect(reports).toMatchObject([{ cellId: cellsAround(cellOf(HOME)).ne }]);
});

test('A17: a Brazilian phone in New York reaches 911 over a sheet, a scrolled page and a dialog', async ({
  town,
}) => {
  await town.reportAt(0, 0);
  const phone = await town.phone({ locale: 'pt-BR', timezoneId: 'America/New_York' });
  const { page, words, button } = phone;
  // A trial click fails if anything else would take the tap.
  const reachHelp = () => button(/ 911, Estados Unidos$/).click({ trial: true });
  await page.getByTestId('status-card').click();
  await page.getByTestId('sheet').getByRole('button', { name: words.categories.fight.short }).click();
  await reachHelp();
  await button(words.settings.title).click();
  await button(new RegExp(`^${words.settings.reset}`)).scrollIntoViewIfNeeded();
  await reachHelp();
  await button(new RegExp(`^${words.settings.reset}`)).click();
  await expect(button(words.common.cancel)).toBeVisible();
  await reachHelp();
});

test('on a small phone an alert’s banner leaves the dot and the emergency button free', async ({ town }) => {
  const phone = await town.phone(SMALL);
  await phone.button('Turn on alerts').click();
  await town.reportAt(0, 0);
  const banner = phone.page.getByTestId('alert-banner');
  await expect(banner).toContainText('Way out');
  await expectUncovered(phone.page, phone.page.getByTestId('walker'));
  await phone.button(/^Call emergency number/).click({ trial: true });
  await banner.getByRole('button', { name: /^You are inside/ }).click();
  await expect(phone.text('Fight or altercation')).toBeVisible();
});
