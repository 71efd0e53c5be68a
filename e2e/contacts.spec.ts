import { destination } from '@cwm/core';
import { expect, HOME, test } from './support/fixtures';
import {
  confirmPairing,
  launchWithCamera,
  openPairScreen,
  startScanning,
  WITH_CAMERA,
} from './support/pairing';

test('two browsers pair through the camera, share, alert and unpair, with nothing readable on the wire', async ({
  town,
}) => {
  await town.reportAt(0, 1000);
  const camera = await launchWithCamera();
  const ana = await town.phone({ colorScheme: 'dark' });
  const ben = await town.phone({ ...WITH_CAMERA, at: destination(HOME, 180, 200) }, camera.browser);

  await openPairScreen(ana);
  await camera.pointAt(ana);
  await openPairScreen(ben);
  await startScanning(ben);
  const code = await ben.page.getByTestId('safety-code').innerText();
  expect(code).toMatch(/^\d{3} \d{3}$/);
  await expect(ana.page.getByTestId('safety-code')).toHaveText(code);
  await confirmPairing(ana, 'Benedikt'.padEnd(30, 'W'));
  await confirmPairing(ben, '<b>Anaïs</b>', 'Turn on alerts');

  await ana.button(/^Share with Benedikt/).click();
  await expect(ana.button('Close')).toBeInViewport({ ratio: 1 });
  await ana.button('15 min').click();
  await ben.button('Back').click();
  await expect(ben.page.getByTestId('contact-pin')).toBeVisible();
  await ana.moveTo(destination(HOME, 0, 1000));
  await expect.poll(ben.notifications).toEqual(['<b>Anaïs</b> entered a warning area']);

  await ben.button(/entered a warning area/).click();
  await expect(ben.text(/^Sharing with you until \d\d:\d\d$/)).toBeVisible();
  await ben.button('Close').click();

  await ana.button(/^Benedikt/).click();
  await ana.button('End Pairing').click();
  await ana.page.getByRole('dialog').getByRole('button', { name: 'End Pairing' }).click();
  await expect(ana.text('No contacts yet – pair with someone you trust')).toBeVisible();
  await expect(ben.text('Contact ended pairing: <b>Anaïs</b>')).toBeVisible();
  await expect(ben.page.getByTestId('contact-pin')).toHaveCount(0);

  const frames = [ana, ben].flatMap(({ traffic }) => traffic.sent);
  const sealed = frames
    .flatMap((frame) => JSON.parse(frame).ciphertext ?? [])
    .map((text) => Buffer.from(text, 'base64').toString('latin1'));
  expect(sealed.length).toBeGreaterThan(5);
  expect([...frames, ...sealed].filter((text) => /37\.7|122\.4|Benedikt|Anaïs|areaEnter/.test(text))).toEqual(
    [],
  );
  expect(
    ben.traffic.requests.filter((url) => /^http/.test(url) && new URL(url).hostname !== '127.0.0.1'),
  ).toEqual([]);
  await camera.browser.close();
});
