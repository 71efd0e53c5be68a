import { destination } from '@cwm/core';
import { expect, test } from '@playwright/test';
import { NO_VALKEY, SERVICE_SECRET, startValkey, VALKEY_COMMAND } from '../scripts/valkeyProcess';
import { HOME, openPhone } from './support/browserPhone';
import {
  confirmPairing,
  launchWithCamera,
  openPairScreen,
  startScanning,
  WITH_CAMERA,
} from './support/pairing';
import { startServerProcess, type ServerProcess } from './support/serverProcess';
import { startTileHost } from './support/tileHost';

test.skip(!VALKEY_COMMAND, NO_VALKEY);

test('two browsers on two processes pair through a restart, share and report, and see Valkey go and come back', async ({
  browser,
}) => {
  const [tiles, camera] = await Promise.all([startTileHost(), launchWithCamera()]);
  let valkey = await startValkey();
  const start = (port = '0') =>
    startServerProcess(tiles.url, port, undefined, { VALKEY_URL: valkey.url, SERVICE_SECRET });
  let servers: ServerProcess[] = await Promise.all([start(), start()]);
  try {
    const ana = await (await openPhone(browser, servers[0]!.url)).subscribe();
    const ben = await (
      await openPhone(camera.browser, servers[1]!.url, { ...WITH_CAMERA, at: destination(HOME, 180, 200) })
    ).subscribe();
    await ana.report('Fight or altercation');
    await expect(ben.circles(2)).toHaveCount(1);

    await openPairScreen(ana);
    await camera.pointAt(ana);
    await openPairScreen(ben);
    await startScanning(ben);
    await expect(ana.page.getByTestId('safety-code')).toHaveText(
      await ben.page.getByTestId('safety-code').innerText(),
    );
    await confirmPairing(ana, 'Benedikt');
    await expect.poll(() => ben.traffic.received.join()).toContain('pairConfirm');
    await Promise.all(servers.map((server) => server.kill()));
    servers = await Promise.all(servers.map(({ url }) => start(new URL(url).port)));
    await confirmPairing(ben, 'Ana');

    await ana.button('Share with Benedikt').click({ timeout: 60_000 });
    await ana.button('15 min').click();
    await ben.button('Back').click();
    await expect(ben.page.getByTestId('contact-pin')).toBeVisible({ timeout: 60_000 });
    await ben.report('Severe weather or obstacle');
    await expect.poll(() => ana.traffic.received.join()).toContain('weather');

    await valkey.stop();
    await expect(ben.text(/^Offline/)).toBeVisible();
    valkey = await startValkey([], valkey.port);
    await expect(ben.text(/^Offline/)).toHaveCount(0, { timeout: 60_000 });
    expect([...ana.errors, ...ben.errors]).toEqual([]);
  } finally {
    await Promise.all([camera.browser.close(), valkey.stop(), ...servers.map((server) => server.kill())]);
    tiles.close();
  }
});
