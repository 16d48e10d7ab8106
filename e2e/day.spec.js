const { test, expect } = require('@playwright/test');
const { COLORS, extentOf, screenPixels } = require('./support/pixels');
const { openThreeDays } = require('./support/three-days');
const {
  at,
  click,
  expectBandAt,
  expectHeader,
  expectLines,
  expectStats,
  measurePlot,
  middleOf,
  openPeriod,
  openWith,
  scrolled,
  sensorRows,
} = require('./support/timeline');

const DATE = 'Mon 22 Jan 2024';

test('Acceptance 2: the curve breaks at a 45-minute gap, and the stats are those of the readings', async ({ page }) => {
  const { plot } = await openThreeDays(page);
  await expect(page.getByTestId('curve-run')).toHaveCount(2);
  await expectStats(page, [Math.round((278 * 100 + 60 + 200) / 280), 60, 200, 280]);
  const [morning, rest] = await page.getByTestId('curve-run').evaluateAll((runs) =>
    runs.map((run) => {
      const { x, y, width, height } = run.getBBox();
      const corner = new DOMPoint(x, y).matrixTransform(run.getScreenCTM());
      return { left: corner.x, right: corner.x + width, top: corner.y, bottom: corner.y + height };
    }),
  );
  expect(morning.right).toBeCloseTo(plot.x(8 / 24), 0);
  expect(rest.left).toBeCloseTo(plot.x(8.75 / 24), 0);
  expect(morning.bottom).toBeCloseTo(plot.y(60), 0);
  expect(rest.top).toBeCloseTo(plot.y(200), 0);

  await test.step('Night has the figures of 22:00–08:00', async () => {
    await click(page, 'zoom-night');
    await expectHeader(page, '21–22 Jan 2024', '22:00–08:00');
    await expectStats(page, [Math.round((24 * 150 + 95 * 100 + 60) / 120), 60, 150, 120]);
  });

  await test.step('mmol/L applies to every figure, and is remembered', async () => {
    await click(page, 'zoom-24h', 'unit-toggle');
    await expectStats(page, [5.6, 3.3, 11.1, 280]);
    await openPeriod(page, 'day', '2024-01-22');
    await expect(page.getByTestId('figures-card')).toContainText('in 3.9–10.0 mmol/L');
    await expect(page.getByRole('img', { name: /Glucose chart/ })).toContainText('10.03.9');
    await expectLines(page.getByTestId('stretch-below'), ['Below 3.9 for 5 min | 03:00 | Lowest 3.3 · until 03:05']);
    await expectBandAt(page, plot.band);
  });
});

test('Acceptance 4: a tap on a 30-minute walk frames 60 minutes around it', async ({ page }) => {
  const { fingers, plot, readout } = await openThreeDays(page);
  await test.step('its target is 44 pt wide, on the curve too', async () => {
    for (const aside of [-21, 21, 0]) {
      await click(page, 'zoom-24h');
      await expectHeader(page, DATE);
      await fingers.tap({ x: plot.x(17.25 / 24) + aside, y: plot.y(100) });
      await expectHeader(page, DATE, '16:45–17:45');
    }
  });
  await expect(readout).toHaveText('Walking · 30 min · 150 kcal');
  expect((await middleOf(page.getByTestId('workout-band'))).x).toBeCloseTo(plot.x(0.5), 0);
  await expectStats(page, [100, 100, 100, 12]);

  await test.step('zoomed, the curve wins over the band', async () => {
    await fingers.tap(plot.at(0.5, 100));
    await expect(page.getByTestId('meal-reading')).toHaveText(/100 mg\/dL.*17:15/);
  });
});

test('Acceptance 5: a drag along the axis gives the pro-rated steps', async ({ page }) => {
  const { fingers, plot } = await openThreeDays(page);
  const { y } = await middleOf(page.getByTestId('time-axis'));
  const onAxis = (hour) => ({ x: plot.x(hour / 24), y });
  await fingers.drag(onAxis(6), onAxis(14));
  await expect(page.getByTestId('steps-bubble')).toHaveText('2,300 steps, 06:00–14:00');
  // Half of 400, the denser of 1,000 and 950, and half of 900.
  await fingers.drag(onAxis(10), onAxis(11));
  await expect(page.getByTestId('steps-bubble')).toHaveText('1,650 steps, 10:00–11:00');
  await expectHeader(page, DATE);
});

test('a held finger or the keyboard reads the values', async ({ page }) => {
  const { fingers, plot, readout } = await openThreeDays(page);

  await test.step("holding adds a stretch's length, and says so in a gap", async () => {
    const [low, level, gap] = [3, 6, 8.375].map((hour) => plot.at(hour / 24, 250));
    await fingers.down(low);
    await expectLines(readout, ['03:00 · 60 mg/dL · sensor | Below 70 for 5 min']);
    await fingers.move([[low, level]], 2);
    await expect(readout).toHaveText('06:00 · 100 mg/dL · sensor');
    await fingers.move([[level, gap]], 2);
    await expect(readout).toHaveText(/^08:2\d · no reading$/);
    await fingers.up();
    await expectHeader(page, DATE);

    await click(page, 'period-previous');
    await expect(page.getByTestId('meter-dot')).toBeVisible();
    await fingers.down(level);
    await expect(readout).toHaveText('06:02 · 240 mg/dL · single reading');
    await fingers.up();
    await click(page, 'period-next');
  });

  await test.step('the keyboard can zoom, move, total steps, read values and open a marker', async () => {
    const chart = page.getByRole('img', { name: /Glucose chart/ });
    await chart.press('+');
    await expectLines(page.getByTestId('steps-total'), ['2,300 steps | 06:00–18:00']);
    await page.getByTestId('zoom-6h').press('Enter');
    await page.getByTestId('period-next').press('Enter');
    await expectHeader(page, DATE, '15:00–21:00');
    await chart.focus();
    for (const key of ['ArrowRight', 'ArrowRight', '-', '-']) await page.keyboard.press(key);
    await expect(readout).toHaveText('15:05 · 100 mg/dL · sensor');
    await expect(chart).toHaveAccessibleName(/280 readings: average 100, low 60, high 200 mg\/dL/);
    for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
    await expect(readout).toHaveText('Walking · 2 min');
  });
});

test('a row frames its event, and one step leads back to the same place in the list', async ({ page }) => {
  const { readout } = await openThreeDays(page, [
    [at('12:00'), 'Pasta with pesto', 45],
    [at('22:00'), 'A late snack', null],
  ]);
  await expect(page.getByTestId('meal-marker')).toHaveCount(2);
  const toolbar = await page.getByRole('toolbar').boundingBox();
  const [tapBack, browserBack] = [() => click(page, 'timeline-back'), () => page.goBack()];

  for (const [handle, header, mark, words, goBack] of [
    ['stretch-below', [DATE, '02:30–03:35'], readout, /Below 70 for 5 min/, tapBack],
    ['stretch-above', [DATE, '12:30–13:35'], readout, /Above 180 for 5 min/, browserBack],
    ['workout-row', [DATE, '20:45–21:17'], readout, /Walking · 2 min/, browserBack],
    ['meal-row', ['22–23 Jan 2024', '21:30–03:00'], page.getByTestId('framed-meal'), /A late snack/, tapBack],
  ]) {
    await test.step(handle, async () => {
      const row = page.getByTestId(handle).last();
      await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await row.click({ trial: true });
      const place = await scrolled(page);
      expect(place).toBeGreaterThan(300);
      await row.click();
      await expectHeader(page, ...header);
      await expect(page.getByTestId('timeline-back')).toBeInViewport({ ratio: 1 });
      await expect(mark).toHaveText(words);
      await expect
        .poll(() => mark.evaluate((element) => element.getBoundingClientRect().bottom))
        .toBeLessThan(toolbar.y);
      await goBack();
      await expectHeader(page, DATE);
      await expect.poll(() => scrolled(page)).toBe(place);
    });
  }

  await test.step('a framed meal opens the editor', async () => {
    await page.getByTestId('meal-row').first().click();
    await expect(page.getByTestId('framed-meal')).toHaveText(/45 g.*Pasta with pesto/);
    await click(page, 'framed-meal');
    await expect(page.getByTestId('meal-note')).toHaveValue('Pasta with pesto');
  });
});

test.describe('on the smallest chart', () => {
  test.use({ viewport: { width: 375, height: 667 }, deviceScaleFactor: 2 });

  test("a flat line at exactly 70 or 180 has the band's colour, and one at 69 or 181 has not", async ({ page }) => {
    const levels = [
      [70, 'in'],
      [180, 'in'],
      [69, 'below'],
      [181, 'above'],
    ];
    const rows = sensorRows(at('00:00'), 24, (minute) => levels[Math.floor(minute / 360)][0]);
    await openWith(page, rows, 'day', '2024-01-22');
    const plot = await measurePlot(page);
    const sidesDrawnAt = async (share, mgdl) => {
      const pixels = await screenPixels(page, { x: plot.x(share) - 10, y: plot.y(mgdl) - 4, width: 20, height: 8 });
      // The band's own edge is 2 pixels thick, and the line 5.
      const least = { below: 0, in: 3 * pixels.width, above: 0 };
      return Object.keys(least).filter((side) => extentOf(pixels, COLORS[side]).pixels > least[side]);
    };
    for (const [index, [mgdl, side]] of levels.entries()) {
      expect(await sidesDrawnAt((index + 0.5) / 4, mgdl), `${mgdl}`).toEqual([side]);
    }

    await test.step('close up, where each reading is a point', async () => {
      await click(page, 'zoom-3h', 'period-previous', 'period-previous', 'period-previous');
      for (const [mgdl, side] of levels) {
        await expectStats(page, [mgdl, mgdl, mgdl, 36]);
        expect(await sidesDrawnAt(0.5, mgdl), `${mgdl}`).toEqual([side]);
        await click(page, 'period-next', 'period-next');
      }
    });
  });
});
