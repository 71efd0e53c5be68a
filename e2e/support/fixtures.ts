import { destination } from '@cwm/core';
import { test as base, expect } from '@playwright/test';
import { reportAsNeighbour } from '../../demo/neighbours';
import { HOME, openPhone, type BrowserPhone } from './browserPhone';
import { startServerProcess } from './serverProcess';
import { startTileHost } from './tileHost';

export { expect, HOME };

async function startTown(browser) {
  const tiles = await startTileHost();
  const phones: BrowserPhone[] = [];
  const town = {
    tiles,
    phones,
    server: await startServerProcess(tiles.url),
    async restartServer() {
      town.server = await startServerProcess(tiles.url, new URL(town.server.url).port);
    },
    async freshPhone(options = {}, inBrowser = browser) {
      phones.push(await openPhone(inBrowser, town.server.url, options));
      return phones.at(-1)!;
    },
    phone: async (options = {}, inBrowser = browser) =>
      (await town.freshPhone(options, inBrowser)).subscribe(),
    reportAt: (bearing, metres, category: any = 'fight') =>
      reportAsNeighbour(town.server.url, destination(HOME, bearing, metres), category),
  };
  return town;
}

/** Each test gets its own real server and loopback tile host, and fails on any error in a page. */
export const test = base.extend<{ town: Awaited<ReturnType<typeof startTown>> }>({
  town: async ({ browser }, run) => {
    const town = await startTown(browser);
    await run(town);
    await Promise.all(town.phones.map(({ page }) => page.context().close()));
    await town.server.kill();
    town.tiles.close();
    expect(town.phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

/** The areas that a phone has been sent, oldest first. */
export const receivedAreas = (phone) =>
  phone.traffic.received.flatMap((frame) => JSON.parse(frame).areas ?? []);
