import { setTimeout as sleep } from 'node:timers/promises';
import { distanceM, type LatLng } from '@cwm/core';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { TRANSLATIONS, type Texts } from '../../app/src/locales/translations';
import { START } from '../../demo/start';
import { tapAtPersonsPace } from './pace';

export const HOME: LatLng = START;

export interface PhoneOptions extends BrowserContextOptions {
  readonly at?: LatLng;
  /** The browser's font size setting; 16 is the default. */
  readonly fontPx?: number;
}

export interface BrowserPhone {
  readonly page: Page;
  /** The texts of this phone's language. */
  readonly words: Texts;
  /** WebSocket frames in both directions, and the URL of every request. */
  readonly traffic: { sent: string[]; received: string[]; requests: string[] };
  readonly errors: string[];
  button(name: string | RegExp): Locator;
  text(text: string | RegExp): Locator;
  circles(level?: number): Locator;
  notifications(): Promise<string[]>;
  moveTo(place: LatLng, accuracy?: number): Promise<void>;
  /** From a fresh install through Onboarding and the Paywall to the Map. */
  subscribe(): Promise<BrowserPhone>;
  report(category: string): Promise<void>;
}

// Text, because it runs in the page.
const RECORD_NOTIFICATIONS = `
  window.shownNotifications = [];
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    if (!options.silent) window.shownNotifications.push({ title });
  };
`;

/** The browser build at phone size, with an emulated position. */
export async function openPhone(
  browser: Browser,
  url: string,
  { at = HOME, fontPx, ...options }: PhoneOptions = {},
): Promise<BrowserPhone> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['geolocation', 'notifications'],
    geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
    ...options,
  });
  await context.addInitScript(RECORD_NOTIFICATIONS);
  const language = options.locale?.slice(0, 2) ?? 'en';
  const words = TRANSLATIONS[language as keyof typeof TRANSLATIONS];
  const page = await context.newPage();
  tapAtPersonsPace(page);
  let lastPlace = at;
  const phone: BrowserPhone = {
    page,
    words,
    traffic: { sent: [], received: [], requests: [] },
    errors: [],
    button: (name) => page.getByRole('button', { name, exact: true }),
    text: (text) => page.getByText(text).filter({ visible: true }),
    circles: (level) => page.locator(level ? `.warning-circle[data-level="${level}"]` : '.warning-circle'),
    notifications: () => page.evaluate('shownNotifications.map(({ title }) => title)'),
    async moveTo(place, accuracy = 10) {
      const isJump = distanceM(lastPlace, place) > 250;
      lastPlace = place;
      await context.setGeolocation({ latitude: place.lat, longitude: place.lng, accuracy });
      if (!isJump) return;
      // The app believes a jump once a second reading bears it out.
      await sleep(1500);
      await context.setGeolocation({ latitude: place.lat + 1e-8, longitude: place.lng, accuracy });
    },
    async subscribe() {
      await page.getByRole('checkbox').click();
      await phone.button(words.common.continue).click();
      await phone.button(new RegExp(`^${words.paywall.monthly}`)).click();
      await phone.button(words.report.button).waitFor();
      return phone;
    },
    async report(category) {
      await phone.button(words.report.button).click();
      await phone.button(category).click();
      await phone.text(words.report.thanks).waitFor();
    },
  };
  page.on('pageerror', (error) => phone.errors.push(error.message));
  page.on('request', (request) => phone.traffic.requests.push(request.url()));
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => phone.traffic.sent.push(String(payload)));
    socket.on('framereceived', ({ payload }) => phone.traffic.received.push(String(payload)));
  });
  if (fontPx)
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontPx } });
  await page.goto(url);
  return phone;
}
