import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import type { BrowserPhone } from './browserPhone';
import { launchOptions } from '../../scripts/chromium';

export const WITH_CAMERA = { permissions: ['geolocation', 'notifications', 'camera'] };

export interface CameraBrowser {
  readonly browser: Browser;
  /** Puts the QR code that this phone shows in front of the camera. */
  pointAt(phone: BrowserPhone): Promise<void>;
}

/** A second Chromium, whose camera sees a picture file. */
export async function launchWithCamera(): Promise<CameraBrowser> {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  const path = join(folder, 'picture.mjpeg');
  const browser = await chromium.launch(
    launchOptions('--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`),
  );
  browser.on('disconnected', () => rmSync(folder, { recursive: true }));
  return {
    browser,
    async pointAt({ page, words }) {
      await page.getByRole('img', { name: words.pair.qrLabel }).scrollIntoViewIfNeeded();
      await page.screenshot({ path, type: 'jpeg', quality: 95 });
    },
  };
}

export async function openPairScreen(phone: BrowserPhone): Promise<void> {
  await phone.button(phone.words.contacts.title).click();
  await phone.button(phone.words.contacts.pair).click();
}

export async function startScanning({ page, words }: BrowserPhone): Promise<void> {
  await page.getByRole('tab', { name: words.pair.scan }).click();
}

const pairedBefore = new WeakSet<BrowserPhone>();

/** A phone's first pairing is followed by the offer of contact alerts. Answer null if it has them on already. */
export async function confirmPairing(
  phone: BrowserPhone,
  nickname: string,
  answerToOffer: string | null = phone.words.common.notNow,
): Promise<void> {
  await phone.page.getByLabel(phone.words.contact.nickname).fill(nickname);
  await phone.button(phone.words.pair.confirm).click();
  if (answerToOffer === null || pairedBefore.has(phone)) return;
  pairedBefore.add(phone);
  await phone.page.getByRole('dialog').getByRole('button', { name: answerToOffer }).click();
}
