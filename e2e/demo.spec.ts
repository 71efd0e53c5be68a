import { expect, test } from '@playwright/test';
import { openPhone } from './support/browserPhone';
import { startServerProcess } from './support/serverProcess';
import { startTileHost } from './support/tileHost';

test('the demo is labelled, needs no real position, and the arrow keys walk into an alert', async ({
  browser,
}) => {
  const tiles = await startTileHost();
  const demo = await startServerProcess(tiles.url, '0', ['demo/main.ts']);
  try {
    const phone = await openPhone(browser, demo.url, { permissions: ['notifications'] });
    await expect(phone.text(/^Demo – simulated neighbours/)).toBeVisible();
    await phone.subscribe();
    await phone.button('Turn on alerts').click();
    await expect(phone.circles(2)).toHaveCount(1);
    expect(await phone.notifications()).toEqual([]);
    for (let step = 0; step < 40; step++) await phone.page.keyboard.press('ArrowUp');
    await expect
      .poll(phone.notifications)
      .toEqual([expect.stringMatching(/^Fight · level 2\s·\s[56]\d0\sft\snorth/)]);
  } finally {
    await demo.kill();
    tiles.close();
  }
});

test('the demo’s march sounds when the walker meets it, and again for the fight in it', async ({
  browser,
}) => {
  const tiles = await startTileHost();
  const demo = await startServerProcess(tiles.url, '0', ['demo/main.ts', '--march']);
  try {
    const phone = await openPhone(browser, demo.url, { permissions: ['notifications'] });
    await phone.subscribe();
    await phone.button('Turn on alerts').click();
    for (let step = 0; step < 55; step++) await phone.page.keyboard.press('ArrowUp');
    await expect.poll(phone.notifications).not.toEqual([]);
    expect((await phone.notifications()).join()).not.toMatch(/fight/i);
    for (let step = 0; step < 55; step++) await phone.page.keyboard.press('ArrowRight');
    await expect.poll(phone.notifications).toContainEqual(expect.stringMatching(/fight/i));
  } finally {
    await demo.kill();
    tiles.close();
  }
});
