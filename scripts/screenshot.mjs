// Redraws the README's picture from the sample data. Run `npm run build:web` first.
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { withPage } from '../bench/support/browser.mjs';
import { openApp } from '../e2e/support/app.js';

const DATE = '2026-10-15';
const HEIGHT = 844;
const SCREENS = [['view=day'], ['view=week'], ['view=month'], ['view=week&days=14', 'chart-by-time']];

await withPage(async (page) => {
  await page.clock.setFixedTime('2026-11-05T12:00:00Z');
  await openApp(page);
  await page.getByTestId('try-sample').click();
  await page.getByTestId('sample-notice').waitFor();

  const sheet = new PNG({ width: SCREENS.length * 390, height: HEIGHT });
  for (const [index, [period, chart]] of SCREENS.entries()) {
    await openApp(page, `?${period}&date=${DATE}`);
    await page.getByTestId('stat-in-band').waitFor();
    if (chart) await page.getByTestId(chart).click();
    await page.waitForTimeout(500);
    PNG.bitblt(PNG.sync.read(await page.screenshot()), sheet, 0, 0, 390, HEIGHT, index * 390, 0);
  }
  writeFileSync('docs/timeline.png', PNG.sync.write(sheet));
});
