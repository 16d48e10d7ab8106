const { readFileSync } = require('node:fs');
const { test, expect } = require('@playwright/test');
const { PNG } = require('pngjs');
const { COLORS, extentOf, screenPixels } = require('./support/pixels');
const { at, click, expectHeader, openWith, sensorRows, workoutRow } = require('./support/timeline');

test.use({ deviceScaleFactor: 2 });

/** The share of pixels that differ between two areas of one size, at the best of a few vertical offsets. */
const difference = (a, b, { aTop, bTop, left, width, height }) => {
  const atOffset = (offset) => {
    let differing = 0;
    for (let y = 0; y < height; y++) {
      for (let x = left; x < left + width; x++) {
        const green = (image, top) => image.data[((top + y) * image.width + x) * 4 + 1];
        if (Math.abs(green(a, aTop) - green(b, bTop + offset)) > 90) differing++;
      }
    }
    return differing / (width * height);
  };
  return Math.min(...[-3, -2, -1, 0, 1, 2, 3].map(atOffset));
};

/** The band is the one thing in its colour that is nearly as wide as the picture. */
const bandIn = (image) => {
  const rows = Array.from({ length: image.height }, (_, y) => extentOf(image, COLORS.band, y, y + 1));
  const wide = rows.filter(({ left, right, pixels }) => right - left > 0.7 * image.width && pixels > 0.4 * image.width);
  return { ...wide[0], bottom: wide.at(-1).bottom };
};

/** Taps Share and, before anything is drawn, any other buttons. */
const share = async (page, ...thenAtOnce) => {
  const download = page.waitForEvent('download');
  await page.evaluate(
    (handles) => handles.forEach((handle) => document.querySelector(`[data-testid=${handle}]`).click()),
    ['share-chart', ...thenAtOnce],
  );
  const path = test.info().outputPath((await download).suggestedFilename());
  await (await download).saveAs(path);
  return PNG.sync.read(readFileSync(path));
};

test.beforeEach(({ page }) => {
  // Low around 03:00, and high around 15:00.
  const wave = (minute) =>
    Math.round(150 - 100 * Math.cos(((minute - 180) * Math.PI) / 720) + 4 * Math.sin(minute / 9));
  const rows = [...sensorRows(at('00:00'), 120, wave), workoutRow(at('05:00'), at('06:00'), 200)];
  return openWith(page, rows, 'day', '2024-01-22');
});

test('Acceptance 12: the picture is the zoomed chart on screen, with its stats', async ({ page }) => {
  const wholeDay = await share(page);
  await page.getByTestId('zoom-night').click();
  await expect(page.getByTestId('stat-count')).toHaveText('96');
  const screen = await screenPixels(page);
  const picture = await share(page);
  expect(picture.width).toBe(screen.width);

  const [shown, drawn] = [screen, picture].map(bandIn);
  const plot = {
    aTop: shown.top - 200,
    bTop: drawn.top - 200,
    left: shown.left,
    width: shown.right - shown.left,
    height: 600,
  };
  expect(difference(screen, picture, plot)).toBeLessThan(0.005);
  expect(difference(screen, wholeDay, plot)).toBeGreaterThan(0.02);

  const bandLabels = { ...plot, left: shown.right, width: 70 };
  expect(difference(screen, picture, bandLabels)).toBeLessThan(0.02);

  const marker = await page.getByTestId('workout-marker').locator('*').boundingBox();
  const icon = { aTop: Math.round(2 * marker.y), left: Math.round(2 * marker.x), width: 44, height: 44 };
  expect(difference(screen, picture, { ...icon, bTop: icon.aTop + drawn.top - shown.top })).toBeLessThan(0.02);

  const [figures, printed] = [screen, picture].map((image) => extentOf(image, COLORS.ink, 0, 460));
  const strip = {
    aTop: figures.top,
    bTop: printed.top,
    left: 0,
    width: screen.width,
    height: figures.bottom - figures.top,
  };
  expect(difference(screen, picture, strip)).toBeLessThan(0.02);
  expect(difference(screen, wholeDay, strip)).toBeGreaterThan(0.03);
});

test('the pictures of many days hold their band and marks, even if an arrow follows Share at once', async ({
  page,
}) => {
  for (const [view, before] of [
    ['view-week', '15–21 Jan 2024'],
    ['view-month', 'December 2023'],
    ['chart-by-time', 'December 2023'],
  ]) {
    await test.step(view, async () => {
      await click(page, view);
      await expect(page.getByTestId('stat-count')).toHaveText('1,440');
      const screen = await screenPixels(page);
      const picture = await share(page, 'period-previous');
      await expectHeader(page, before);
      const [shown, drawn] = [screen, picture].map(bandIn);
      const plot = { aTop: shown.top - 150, bTop: drawn.top - 150, left: 0, width: shown.right, height: 480 };
      expect(Math.abs(drawn.bottom - drawn.top - (shown.bottom - shown.top))).toBeLessThan(3);
      expect(difference(screen, picture, plot)).toBeLessThan(0.005);
      expect(difference(await screenPixels(page), picture, plot)).toBeGreaterThan(0.015);
      await click(page, 'period-next');
    });
  }
});
