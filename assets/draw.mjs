// Draws the icons and the splash picture: `node assets/draw.mjs`. The mark is a day's curve over the reference band.
import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.js';

const CURVE = 'M14 60C24 60 26 27 37 27S48 70 60 70 70 50 77 47.2';

const mark = (bandInset, bandCorner) => `
  <rect x="${bandInset}" y="40" width="${100 - 2 * bandInset}" height="38" rx="${bandCorner}" fill="#fff" opacity=".2"/>
  <path d="${CURVE}" fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round"/>
  <circle cx="83" cy="45" r="5.2" fill="none" stroke="#fff" stroke-width="4"/>`;

const tile = (corner) => `
  <linearGradient id="teal" x2="0" y2="1"><stop stop-color="#0a8074"/><stop offset="1" stop-color="#055a52"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#teal)"/>${mark(0, 0)}`;

const PICTURES = [
  { name: 'icon', size: 1024, body: tile(0) },
  // Android may crop all but the middle three fifths.
  { name: 'adaptive-icon', size: 1024, body: `<g transform="translate(22 21) scale(.56)">${mark(4, 7)}</g>` },
  { name: 'splash', size: 512, body: tile(22) },
  { name: 'favicon', size: 64, body: tile(22) },
];

const browser = await chromium.launch(launchOptions());
for (const { name, size, body } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${body}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
