const { readFileSync } = require('node:fs');
const { test, expect } = require('@playwright/test');
const { PNG } = require('pngjs');
const { openWith, sensorRows } = require('./support/timeline');

test.use({ deviceScaleFactor: 2 });

const COLORS = { band: [225, 246, 243], below: [185, 28, 28], above: [199, 119, 0], ink: [17, 24, 39] };

/** The box around the pixels of one colour, within some rows. */
const extentOf = ({ width, height, data }, color, top = 0, bottom = height) => {
  const box = { left: Infinity, top: Infinity, right: -1, bottom: -1, pixels: 0 };
  for (let y = top; y < bottom; y++) {
    for (let x = 0; x < width; x++) {
      if (!color.every((level, channel) => Math.abs(data[(y * width + x) * 4 + channel] - level) < 3)) continue;
      Object.assign(box, {
        left: Math.min(box.left, x),
        top: Math.min(box.top, y),
        right: Math.max(box.right, x),
        bottom: y,
      });
      box.pixels++;
    }
  }
  return box;
};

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

const share = async (page) => {
  const download = page.waitForEvent('download');
  await page.getByTestId('share-chart').click();
  const path = test.info().outputPath((await download).suggestedFilename());
  await (await download).saveAs(path);
  return PNG.sync.read(readFileSync(path));
};

test.beforeEach(({ page }) => {
  // Low around 03:00, and high around 15:00.
  const wave = (minute) =>
    Math.round(150 - 100 * Math.cos(((minute - 180) * Math.PI) / 720) + 4 * Math.sin(minute / 9));
  return openWith(page, sensorRows(Date.parse('2024-01-22T00:00Z'), 72, wave), 'day', '2024-01-22');
});

test('Acceptance 12: the picture is the zoomed chart on screen, with its stats', async ({ page }) => {
  const wholeDay = await share(page);
  await page.getByTestId('last-night').click();
  await expect(page.getByTestId('stat-count')).toHaveText('96');
  const screen = PNG.sync.read(await page.screenshot());
  const picture = await share(page);
  expect(picture.width).toBe(screen.width);

  const [shown, drawn] = [screen, picture].map((image) => extentOf(image, COLORS.band, 500, 1200));
  const plot = {
    aTop: shown.top - 200,
    bTop: drawn.top - 200,
    left: shown.left,
    width: shown.right - shown.left,
    height: 480,
  };
  expect(difference(screen, picture, plot)).toBeLessThan(0.005);
  expect(difference(screen, wholeDay, plot)).toBeGreaterThan(0.02);

  const bandLabels = { ...plot, left: shown.right, width: 70 };
  expect(difference(screen, picture, bandLabels)).toBeLessThan(0.02);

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

for (const view of ['week', 'month']) {
  test(`the ${view}'s picture holds its band and ranges`, async ({ page }) => {
    await page.getByTestId(`view-${view}`).click();
    await expect(page.getByTestId('stat-count')).toHaveText('864');
    const picture = await share(page);
    const band = await page.getByTestId('reference-band').boundingBox();
    const drawn = extentOf(picture, COLORS.band, 400, 1000);
    expect(Math.abs(drawn.bottom - drawn.top - 2 * band.height)).toBeLessThan(5);
    expect(extentOf(picture, COLORS.above, drawn.top - 100, drawn.top).pixels).toBeGreaterThan(100);
    expect(extentOf(picture, COLORS.below, drawn.bottom, drawn.bottom + 150).pixels).toBeGreaterThan(100);
  });
}
