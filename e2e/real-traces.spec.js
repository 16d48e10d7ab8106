const { readFileSync } = require('node:fs');
const { test, expect } = require('@playwright/test');
const { tracePath } = require('./support/app');
const { labelFaults } = require('./support/layout');
const {
  at,
  click,
  expectHeader,
  expectLines,
  expectStats,
  figuresRead,
  measurePlot,
  openPeriod,
  openWith,
} = require('./support/timeline');

const FIVE_MINUTE = 'sensor-5min-steps-workouts.csv';

test.skip(!tracePath(FIVE_MINUTE), 'The real traces are not here.');

const valuesByDate = (name) => {
  const values = {};
  for (const line of readFileSync(tracePath(name), 'utf8').split('\n')) {
    const [type, start, , value, unit] = line.split(',');
    if (type === 'glucose') (values[start.slice(0, 10)] ??= []).push(value * (unit === 'mmol/L' ? 18.016 : 1));
  }
  return values;
};

const expectWithinOne = (shown, known) => expect(Math.abs(shown - known), `${shown} for ${known}`).toBeLessThan(1);

const expectFigures = async (page, stats, [below, inside, above], coverage) => {
  await expectStats(page, stats);
  const card = await page.getByTestId('figures-card').innerText();
  const percent = (name) => card.replace('<1', '0.5').match(`([\\d.]+)\\s*%\\s+${name}`)?.[1];
  for (const [name, known] of Object.entries({ below, in: inside, above })) expectWithinOne(percent(name), known);
  if (coverage < 95) expectWithinOne(percent('coverage'), coverage);
  else expect(card).not.toContain('coverage');
  expect(await labelFaults(page)).toEqual([]);
};

const expectExactRanges = async (page, name, days) => {
  const shapes = page.getByTestId(/^(month-bar|week-whisker)-/);
  await expect(shapes).toHaveCount(days);
  const [{ y }, values] = [await measurePlot(page), valuesByDate(name)];
  const drawn = await shapes.evaluateAll((all) =>
    all.map((shape) => [shape.dataset.testid.slice(-10), shape.getBoundingClientRect().toJSON()]),
  );
  for (const [date, { top, bottom }] of drawn) {
    expectWithinOne(top, y(Math.max(...values[date])));
    expectWithinOne(bottom, y(Math.min(...values[date])));
  }
};

/** One column of the comparison: 0 is the period on screen, and 1 the one before. */
const expectColumn = async (page, column, zones, variation, gmi, longLows) => {
  const cell = (row) => page.getByTestId(`compare-${row}`).locator(':scope > [dir=auto]').nth(column);
  await expect(cell('gmi')).toHaveText(`${gmi}%`);
  await expect(cell('stretches')).toHaveText(`${longLows}×`);
  for (const [index, row] of ['farBelow', 'below', 'in', 'above', 'farAbove', 'variation'].entries()) {
    expectWithinOne(parseFloat((await cell(row).innerText()).replace('<1', '0.5')), [...zones, variation][index]);
  }
};

/** The heights at which a shape's outline passes `x`, from the lowest value up. */
const crossingsAt = (shape, x) => {
  const pointAt = (length) => shape.getPointAtLength(length).matrixTransform(shape.getScreenCTM());
  const points = Array.from({ length: shape.getTotalLength() / 2 }, (_, index) => pointAt(2 * index));
  return points
    .slice(1)
    .map((b, index) => [points[index], b])
    .filter(([a, b]) => a.x < x !== b.x < x)
    .map(([a, b]) => a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x))
    .sort((a, b) => b - a);
};

const expectProfileAtThree = async (page, [p5, p25, p50, p75, p95]) => {
  await click(page, 'chart-by-time');
  await page.getByTestId('profile-median').waitFor();
  const plot = await measurePlot(page);
  for (const [name, values] of Object.entries({ outer: [p5, p95], inner: [p25, p75], median: [p50] })) {
    const heights = await page.getByTestId(`profile-${name}`).evaluate(crossingsAt, plot.x(3.25 / 24));
    expect(heights).toHaveLength(values.length);
    values.forEach((mgdl, index) => expectWithinOne(heights[index], plot.y(mgdl)));
  }
  await page.mouse.click(plot.x(3.25 / 24), plot.y(200));
  await expectLines(page.getByTestId('chart-readout'), [
    `03:00–03:30 · median ${p50} mg/dL | Half: ${p25}–${p75} · 9 in 10: ${p5}–${p95}`,
  ]);
};

test('the 5-minute trace shows its known answers, with every range and edge within 1 pt', async ({ page }) => {
  await openWith(page, tracePath(FIVE_MINUTE), 'day', '2024-01-22', { meals: [[at('09:54'), 'Porridge', 62]] });

  await test.step('22 January 2024', async () => {
    await expectStats(page, [135, 50, 279, 288]);
    await expect(page.getByTestId('figures-card')).toContainText(/^72%.*5 h 21 min above.*1 h 25 min belowAverage/);
    await expectLines(page.getByTestId(/^stretch-|-row$/), [
      'Above 180 for 1 h 51 min | 00:00 | Highest 232 · until 02:01 · began earlier',
      'Below 70 for 5 min | 07:46 | Lowest 68 · until 07:51',
      'Porridge · 62 g | 09:54 | 141 before · highest 279 · 252 at 2 h',
      'Above 180 for 3 h 30 min | 11:01 | Highest 279 · until 14:31',
      'Below 70 for 45 min | 15:46 | Lowest 50 · until 16:31',
      'Running · 1 h 15 min | 18:00 | 119 at start · 63 at end · lowest 56 · 324 kcal',
      'Below 70 for 35 min | 18:46 | Lowest 56 · until 19:21',
    ]);
  });

  await test.step('its week and month', async () => {
    await click(page, 'view-week');
    await expectFigures(page, [127, 50, 317, '1,986'], [4.2, 81.2, 14.6], 98.5);
    await expectExactRanges(page, FIVE_MINUTE, 7);
    await click(page, 'view-month');
    await expectFigures(page, [124, 50, 341, '8,749'], [5.1, 82.4, 12.5], 98);
    await expectExactRanges(page, FIVE_MINUTE, 31);
    await expectColumn(page, 0, [0.7, 4.4, 82.4, 10.1, 2.4], 38.5, 6.3, 55);
    await expectProfileAtThree(page, [64, 88, 99, 135, 168]);
  });

  await test.step('November 2023', async () => {
    await click(page, 'chart-by-day', 'period-previous', 'period-previous');
    await expectFigures(page, [119, 65, 281, 633], [0.5, 89.4, 10.1], 7.3);
    await expectExactRanges(page, FIVE_MINUTE, 3);
  });

  await test.step('14 days, beside the 14 before', async () => {
    await openPeriod(page, 'week', '2024-01-28', 14);
    await expectHeader(page, '15–28 Jan 2024');
    await expect(page.getByTestId('stat-count')).toHaveText('3,966');
    await expectColumn(page, 0, [1.3, 6.2, 81, 9.7, 1.8], 38.4, 6.2, 31);
    await expectColumn(page, 1, [0.1, 2.9, 84.2, 10.4, 2.4], 38.1, 6.3, 20);
    await expectProfileAtThree(page, [63, 91, 122, 144, 157]);
    await click(page, 'period-previous');
    await expect(page.getByTestId('stat-count')).toHaveText('3,919');
    await expectProfileAtThree(page, [72, 90, 95, 112, 172]);
  });
});

test('the 15-minute trace shows its known answers, and no line crosses a label at 320 pt', async ({ page }) => {
  await openWith(page, tracePath('sensor-15min.csv'), 'month', '2023-12-05');
  await expectFigures(page, [193, 47, 490, '3,402'], [2.9, 45.4, 51.7], 98.3);
  await expectExactRanges(page, 'sensor-15min.csv', 31);
  await expectColumn(page, 0, [0.6, 2.4, 45.4, 29.9, 21.8], 40, 7.9, 25);
  await expectProfileAtThree(page, [68, 124, 191, 236, 310]);

  // Jest lays out every day of every trace. These, the steepest, check its text widths against a real font.
  await page.setViewportSize({ width: 320, height: 640 });
  await click(page, 'view-day');
  for (let day = 0; day < 14; day++) {
    await click(page, 'period-next');
    await figuresRead(page);
    expect(await labelFaults(page), await page.getByTestId('period-title').innerText()).toEqual([]);
  }
});

test('the Dexcom trace shows its known answers', async ({ page }) => {
  await openWith(page, tracePath('dexcom-9-days.csv'), 'month', '2016-10-01');
  await expectFigures(page, [112, 49, 261, '2,036'], [1.7, 93.7, 4.6], 22.8);
  await expectExactRanges(page, 'dexcom-9-days.csv', 8);
});
