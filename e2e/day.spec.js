const { test, expect } = require('@playwright/test');
const {
  expectStats,
  glucoseRow,
  measurePlot,
  openPeriod,
  openWith,
  sensorRows,
  stepsRow,
  workoutRow,
} = require('./support/timeline');
const { fingersOn } = require('./support/touch');

const at = (clock, date = '2024-01-22') => Date.parse(`${date}T${clock}:00Z`);

// 100 all day, but 60 at 03:00, 200 at 13:00, and nothing between 08:00 and 08:45.
const valueAt = (minute) => (minute > 480 && minute < 525 ? null : ({ 180: 60, 780: 200 }[minute] ?? 100));
const ROWS = [
  ...sensorRows(at('00:00', '2024-01-21'), 24, () => 150),
  ...sensorRows(at('00:00'), 24, valueAt),
  ...sensorRows(at('00:00', '2024-01-23'), 24, (minute) => (minute === 30 ? 450 : 90)),
  glucoseRow(at('06:02', '2024-01-21'), 240, 'Meter'),
  stepsRow(at('09:50'), at('10:10'), 400),
  stepsRow(at('10:20'), at('10:30'), 1000),
  stepsRow(at('10:20'), at('10:30'), 950, 'Watch'),
  stepsRow(at('10:45'), at('11:15'), 900),
  workoutRow(at('17:00'), at('17:30'), 150),
  workoutRow(at('21:00'), at('21:02'), ''),
];

let fingers, plot, title, subtitle, readout;

test.beforeEach(async ({ page }) => {
  await openWith(page, ROWS, 'day', '2024-01-22');
  fingers = await fingersOn(page);
  plot = await measurePlot(page);
  [title, subtitle, readout] = ['period-title', 'period-subtitle', 'chart-readout'].map((id) => page.getByTestId(id));
});

test('Acceptance 2: the curve breaks at a 45-minute gap, and the stats are those of the readings', async ({ page }) => {
  await expect(page.getByTestId('curve-run')).toHaveCount(2);
  await expectStats(page, [Math.round((278 * 100 + 60 + 200) / 280), 60, 200, 280]);
  const [morning, rest] = await page.getByTestId('curve-run').evaluateAll((runs) =>
    runs.map((run) => {
      const { x, y, width, height } = run.getBBox();
      const origin = run.ownerSVGElement.getBoundingClientRect();
      return { left: origin.x + x, right: origin.x + x + width, top: origin.y + y, bottom: origin.y + y + height };
    }),
  );
  expect(morning.right).toBeCloseTo(plot.x(8 / 24), 0);
  expect(rest.left).toBeCloseTo(plot.x(8.75 / 24), 0);
  expect(morning.bottom).toBeCloseTo(plot.y(60), 0);
  expect(rest.top).toBeCloseTo(plot.y(200), 0);
});

test('Acceptance 4: a tap on a 30-minute walk frames 60 minutes around it', async ({ page }) => {
  await fingers.tap(plot.at(17.25 / 24, 100));
  await expect(subtitle).toHaveText('16:45–17:45 · UTC');
  await expect(readout).toHaveText('Walking · 30 min · 150 kcal');
  const band = await page.getByTestId('workout-band').boundingBox();
  expect(band.x + band.width / 2).toBeCloseTo(plot.x(0.5), 0);
  await expectStats(page, [100, 100, 100, 12]);

  await test.step('zoomed, the curve wins over the band', async () => {
    await fingers.tap(plot.at(0.5, 100));
    await expect(page.getByTestId('meal-save')).toBeVisible();
  });
});

test('a two-minute workout is easy to tap', async () => {
  await fingers.tap({ x: plot.x(21 / 24) + 15, y: plot.y(250) });
  await expect(readout).toHaveText('Walking · 2 min');
});

test('Acceptance 5: a drag along the axis gives the pro-rated steps', async ({ page }) => {
  const axis = await page.getByTestId('time-axis').boundingBox();
  const onAxis = (hour) => ({ x: plot.x(hour / 24), y: axis.y + axis.height / 2 });
  await fingers.drag(onAxis(6), onAxis(14));
  await expect(page.getByTestId('steps-bubble')).toHaveText('2,300 steps, 06:00–14:00');
  // Half of 400, the denser of 1,000 and 950, and half of 900.
  await fingers.drag(onAxis(10), onAxis(11));
  await expect(page.getByTestId('steps-bubble')).toHaveText('1,650 steps, 10:00–11:00');
  await expect(title).toHaveText('Mon 22 Jan 2024');
});

test('a double-tap zooms to 3 hours there and back, and opens no meal', async ({ page }) => {
  await fingers.doubleTap(plot.at(0.5, 100));
  await expect(subtitle).toHaveText(/^10:(29|3[01])–13:(29|3[01])/);
  await expect(page.getByTestId('stat-count')).toHaveText('36');
  await fingers.doubleTap(plot.at(0.5, 100));
  await expect(subtitle).toHaveText('00:00–24:00 · UTC');
  await expect(page.getByTestId('meal-save')).toHaveCount(0);
});

test('a pinch zooms about the fingers, down to 15 minutes, and out to the day', async ({ page }) => {
  await fingers.pinch(plot.at(0.25, 250), 40, 160);
  await expect(subtitle).toHaveText(/^04:(2[89]|3[012])–10:(2[89]|3[012])/);
  for (let count = 0; count < 2; count++) await fingers.pinch(plot.at(0.5, 250), 30, 280);
  await expect(page.getByTestId('stat-count')).toHaveText('3');
  await expect(page.getByTestId('zoom-in')).toBeDisabled();
  for (let count = 0; count < 3; count++) await fingers.pinch(plot.at(0.5, 250), 280, 40);
  await expect(subtitle).toHaveText('00:00–24:00 · UTC');
});

test('zoomed, a swipe pans across midnight, and the scale waits for the finger to lift', async ({ page }) => {
  await fingers.doubleTap(plot.at(0.99, 250));
  await expect(subtitle).toHaveText('21:00–24:00 · UTC');
  const { band } = await measurePlot(page);
  await fingers.pull(plot.at(0.9, 250), plot.at(0.1, 250));
  await expect(page.getByText('450', { exact: true })).toBeVisible();
  expect((await measurePlot(page)).band).toEqual(band);
  await fingers.up();
  await expect(title).toHaveText('22–23 Jan 2024');
  await expect(page.getByTestId('stat-high')).toHaveText('450');
  await page.getByTestId('zoom-reset').click();
  await expect(title).toHaveText('Tue 23 Jan 2024');
});

test('a swipe follows the finger to the next day, and a short one springs back', async ({ page }) => {
  await fingers.pull(plot.at(0.2, 250), plot.at(0.8, 250));
  await expect.poll(async () => (await measurePlot(page)).band.x).toBeGreaterThan(plot.x(0.5));
  await expect(page.getByTestId('reference-band')).toHaveCount(1);
  await fingers.up();
  await expect(title).toHaveText('Sun 21 Jan 2024');
  await expect(page.getByTestId('meter-dot')).toHaveCount(1);
  await expect.poll(async () => (await measurePlot(page)).band).toEqual(plot.band);

  await fingers.drag(plot.at(0.5, 250), plot.at(0.4, 250), 20);
  await expect.poll(async () => (await measurePlot(page)).band).toEqual(plot.band);
  await expect(title).toHaveText('Sun 21 Jan 2024');
});

test('a swipe that cuts into the last one turns a second page', async ({ page }) => {
  for (let count = 0; count < 2; count++) await fingers.drag(plot.at(0.9, 250), plot.at(0.2, 250), 2);
  await expect(title).toHaveText('Wed 24 Jan 2024');
  await expect.poll(async () => (await measurePlot(page)).band).toEqual(plot.band);
});

test('a vertical drag on the chart scrolls the page', async ({ page }) => {
  await fingers.drag(plot.at(0.3, 60), plot.at(0.3, 280));
  await expect.poll(async () => (await measurePlot(page)).band.y).toBeLessThan(plot.band.y - 50);
  await expect(subtitle).toHaveText('00:00–24:00 · UTC');
});

test('holding and sliding reads values, and says so in a gap', async ({ page }) => {
  const [low, gap] = [plot.at(3 / 24, 250), plot.at(8.375 / 24, 250)];
  await fingers.hold(low);
  await expect(readout).toHaveText('03:00 · 60 mg/dL · sensor');
  await fingers.move([[low, gap]]);
  await expect(readout).toHaveText(/^08:2\d · no reading$/);
  await fingers.up();
  await expect(title).toHaveText('Mon 22 Jan 2024');

  await openPeriod(page, 'day', '2024-01-21');
  await fingers.hold(plot.at(6 / 24, 250));
  await expect(readout).toHaveText('06:02 · 240 mg/dL · meter');
});

test('a tap on the curve opens a meal at that reading, and one far from it does not', async ({ page }) => {
  await fingers.tap(plot.at(2 / 24, 270));
  await page.waitForTimeout(600);
  await expect(page.getByTestId('meal-save')).toHaveCount(0);
  await fingers.tap(plot.at(13 / 24, 200));
  await expect(page.getByText(/200 mg\/dL/).last()).toBeVisible();
  await expect(page.getByTestId('meal-save')).toBeVisible();
});

test('Low goes to the low, and Last night frames 22:00–08:00', async ({ page }) => {
  await page.getByTestId('stat-low').click();
  await expect(subtitle).toHaveText('01:30–04:30 · UTC');
  await expect(readout).toHaveText('03:00 · 60 mg/dL · sensor');
  await page.getByTestId('zoom-reset').click();
  await page.getByTestId('last-night').click();
  await expect(title).toHaveText('21–22 Jan 2024');
  await expect(subtitle).toHaveText('22:00–08:00 · UTC');
  await expectStats(page, [Math.round((24 * 150 + 95 * 100 + 60) / 120), 60, 150, 120]);
});

test('the keyboard can zoom, pan, read values and total steps', async ({ page }) => {
  const press = (handle) => page.getByTestId(handle).press('Enter');
  await press('zoom-in');
  await expect(subtitle).toHaveText('06:00–18:00 · UTC');
  await press('pan-later');
  await expect(subtitle).toHaveText('12:00–24:00 · UTC');
  await press('pan-earlier');
  await expect(page.getByTestId('steps-total')).toHaveText('2,300 steps, 06:00–18:00');
  await press('reading-next');
  await press('reading-next');
  await expect(readout).toHaveText('06:05 · 100 mg/dL · sensor');
  await press('zoom-out');
  await expect(page.getByRole('img', { name: /280 readings: average 100, low 60, high 200 mg\/dL/ })).toBeVisible();
});

test('mmol/L applies to every figure, and is remembered', async ({ page }) => {
  await page.getByTestId('unit-toggle').click();
  await expectStats(page, [5.6, 3.3, 11.1, 280]);
  await openPeriod(page, 'day', '2024-01-22');
  await expect(page.getByTestId('band-card')).toContainText('in 3.9–10.0');
  await expect(page.getByRole('img', { name: /Glucose chart/ })).toContainText('10.03.9');
  expect((await measurePlot(page)).band).toEqual(plot.band);
});
