// Draws every picture in app/assets and app/public from mark.svg: npx tsx scripts/drawIcons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import colours from '../app/config/colours.json';
import { launchOptions } from './chromium';

interface Picture {
  readonly pixels: number;
  /** The mark's width, as a part of the picture's. */
  readonly mark: number;
  readonly css?: string;
}

const ASSETS = fileURLToPath(new URL('../app/assets', import.meta.url));
const VIOLET = `div { background: linear-gradient(135deg, ${colours.light.header.join()}) }`;
const FLAT_VIOLET = `div { background: ${colours.light.accent} }`;
// The ring is noise at the size of a status bar or a browser tab.
const PIN_ALONE = '#ring { display: none }';

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, mark: 0.76, css: VIOLET },
  // A launcher may crop an adaptive icon to its middle 61%.
  'adaptive-foreground': { pixels: 432, mark: 0.52 },
  'adaptive-background': { pixels: 432, mark: 0, css: VIOLET },
  'notification-icon': { pixels: 96, mark: 1.4, css: PIN_ALONE },
  favicon: { pixels: 96, mark: 1.2, css: `${PIN_ALONE} ${VIOLET} div { border-radius: 22% }` },
  // For a browser's home screen, which may crop them to their middle 80%.
  '../public/icon-192': { pixels: 192, mark: 0.7, css: FLAT_VIOLET },
  '../public/icon-512': { pixels: 512, mark: 0.7, css: FLAT_VIOLET },
  'splash-light': { pixels: 640, mark: 1, css: `svg { color: ${colours.light.accent} }` },
  'splash-dark': { pixels: 640, mark: 1, css: `svg { color: ${colours.dark.accent} }` },
};

function pageOf({ mark, css = '' }: Picture): string {
  return `<style>
    div { position: fixed; inset: 0 }
    svg { position: absolute; top: 50%; left: 50%; translate: -50% -50%; width: ${mark * 100}%; color: white }
    ${css}
  </style><div>${readFileSync(join(ASSETS, 'mark.svg'), 'utf8')}</div>`;
}

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) {
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(pageOf(picture));
      await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void draw();
