const { readFileSync } = require('node:fs');
const { test, expect } = require('@playwright/test');
const { importCsv, openApp, tracePath } = require('./support/app');
const { expectStats, labelFaults, measurePlot, openPeriod } = require('./support/timeline');

// View, date, average, low, high, readings, days, then the shares below, in and above, and coverage.
const ANSWERS = {
  'sensor-5min-steps-workouts.csv': [
    ['day', '2024-01-22', 135, 50, 279, '288', 1, 5.9, 71.8, 22.3, 100],
    ['week', '2024-01-22', 127, 50, 317, '1,986', 7, 4.2, 81.2, 14.6, 98.5],
    ['month', '2024-01-22', 124, 50, 341, '8,749', 31, 5.1, 82.4, 12.5, 98],
    ['month', '2023-11-01', 119, 65, 281, '633', 3, 0.5, 89.4, 10.1, 7.3],
  ],
  'sensor-15min.csv': [['month', '2023-12-01', 193, 47, 490, '3,402', 31, 2.9, 45.4, 51.7, 98.3]],
  'dexcom-9-days.csv': [['month', '2016-10-01', 112, 49, 261, '2,036', 8, 1.7, 93.7, 4.6, 22.8]],
};

const valuesByDate = (file) => {
  const values = {};
  for (const [type, start, , value, unit] of readFileSync(file, 'utf8')
    .split('\n')
    .map((line) => line.split(','))) {
    if (type === 'glucose') (values[start.slice(0, 10)] ??= []).push(value * (unit === 'mmol/L' ? 18.016 : 1));
  }
  return values;
};

const expectExactRanges = async (page, values, days) => {
  const shapes = page.getByTestId(/^(month-bar|week-whisker)-/);
  await expect(shapes).toHaveCount(days);
  const { y } = await measurePlot(page);
  for (const shape of await shapes.all()) {
    const day = values[(await shape.getAttribute('data-testid')).slice(-10)];
    const box = await shape.boundingBox();
    expect(Math.abs(box.y - y(Math.max(...day)))).toBeLessThan(1);
    expect(Math.abs(box.y + box.height - y(Math.min(...day)))).toBeLessThan(1);
  }
};

for (const [name, periods] of Object.entries(ANSWERS)) {
  test(`${name} shows its known figures, with every range within 1 pt`, async ({ page }) => {
    test.skip(!tracePath(name), 'The real traces are not here.');
    await openApp(page);
    await importCsv(page, tracePath(name));
    for (const [view, date, average, low, high, count, days, below, inside, above, coverage] of periods) {
      await openPeriod(page, view, date);
      await expectStats(page, [average, low, high, count]);
      const shown = (await page.getByTestId('band-card').innerText()).match(/\d+(?=%)/g);
      [inside, below, above, coverage].forEach((percent, index) =>
        expect(Math.abs(shown[index] - percent)).toBeLessThan(1),
      );
      if (view !== 'day') await expectExactRanges(page, valuesByDate(tracePath(name)), days);
      expect(await labelFaults(page)).toEqual([]);
    }
  });
}

test('no drawn label covers another on any day of the 5-minute trace, at 320 pt', async ({ page }) => {
  const file = tracePath('sensor-5min-steps-workouts.csv');
  test.skip(!file, 'The real traces are not here.');
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await importCsv(page, file);
  for (let day = 0; day < 106; day++) {
    await expect(page.getByTestId('stat-count')).not.toHaveText('…');
    expect(await labelFaults(page), await page.getByTestId('period-title').innerText()).toEqual([]);
    await page.getByTestId('period-previous').click();
  }
});
