const { test, expect } = require('@playwright/test');
const { expectStats, glucoseRow, measurePlot, openPeriod, openWith, sensorRows } = require('./support/timeline');
const { fingersOn } = require('./support/touch');

const on = (day, clock = '00:00') => Date.parse(`2024-02-${day}T${clock}:00Z`);

const ROWS = [
  ...sensorRows(on('05'), 24, (minute) => ({ 180: 52, 780: 250 })[minute] ?? 110),
  ...sensorRows(on('06', '10:00'), 2, () => 72),
  glucoseRow(on('08', '09:00'), 190, 'Meter'),
  glucoseRow(Date.parse('2024-01-10T09:00:00Z'), 99, 'Meter'),
];

test.beforeEach(({ page }) => openWith(page, ROWS, 'month', '2024-02-05'));

test('Acceptance 3: three days of data give exactly three bars, each from its low to its high', async ({ page }) => {
  await expect(page.getByTestId(/^month-bar-/)).toHaveCount(3);
  const plot = await measurePlot(page);
  for (const [day, low, high] of [
    ['05', 52, 250],
    ['06', 72, 72],
    ['08', 190, 190],
  ]) {
    const bar = await page.getByTestId(`month-bar-2024-02-${day}`).boundingBox();
    expect(bar.height).toBeGreaterThan(1.9);
    expect(Math.abs(bar.y - plot.y(high))).toBeLessThan(1.01);
    expect(Math.abs(bar.y + bar.height - plot.y(low))).toBeLessThan(1.01);
    expect(bar.x + bar.width / 2).toBeCloseTo(plot.x((day - 0.5) / 29), 0);
  }
  await expect(page.getByText('below 70 on 1 day')).toBeVisible();
});

test('touching or sliding selects a day, and going back from it restores the selection', async ({ page }) => {
  const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];
  const card = page.getByTestId('selected-day');
  const over = (day) => plot.at((day - 0.5) / 29, 280);
  await expect(card).toContainText('Low 52 at 03:00 · high 250 at 13:00');

  await fingers.tap(over(20));
  await expect(card).toContainText(/Tue 20 Feb.*No readings on this day/);
  await fingers.hold(over(20));
  await fingers.move([[over(20), over(8)]]);
  await fingers.up();
  await expect(card).toContainText(/Thu 8 Feb.*Average 190 · 1 reading/);

  const underBars = (day) => ({ ...over(day), y: plot.y(40) + 45 });
  await fingers.drag(underBars(25), underBars(7));
  await page.getByTestId('selected-previous').click();
  await expect(card).toContainText('Average 72 · sensor data 8% (partial)');

  for (const goBack of [() => page.getByTestId('back-to-overview').click(), () => page.goBack()]) {
    await page.getByTestId('open-day').click();
    await expect(page.getByTestId('period-title')).toHaveText('Tue 6 Feb 2024');
    await page.getByTestId('period-next').click();
    await goBack();
    await expect(card).toContainText('Tue 6 Feb');
  }
});

test('the list of days filters to those below 70, and opens one', async ({ page }) => {
  await expect(page.getByTestId(/^day-row-/)).toHaveCount(3);
  await page.getByTestId('low-days-only').click();
  await expect(page.getByTestId(/^day-row-/)).toHaveText([/Mon 5 Feb52–250 mg\/dL.*below 54/]);
  await page.getByTestId('day-row-2024-02-05').click();
  await expectStats(page, [110, 52, 250, 288]);
  await expect(page.getByTestId('period-title')).toBeInViewport();
});

test("the week's line breaks at an empty day, and a column opens its day", async ({ page }) => {
  await page.getByTestId('view-week').click();
  await expect(page.getByTestId('period-title')).toHaveText('5–11 Feb 2024');
  await expect(page.getByTestId(/^week-whisker-/)).toHaveCount(3);
  await expect(page.getByTestId('week-average')).toHaveAttribute('d', /^M[^M]*L[^M]*M[^ML]*$/);
  await (await fingersOn(page)).tap((await measurePlot(page)).at(3.5 / 7, 290));
  await expect(page.getByTestId('period-title')).toHaveText('Thu 8 Feb 2024');
});

test('a swipe turns the month and the week, by touch or by mouse', async ({ page }) => {
  const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];
  await fingers.drag(plot.at(0.2, 250), plot.at(0.9, 250));
  await expect(page.getByTestId('period-title')).toHaveText('January 2024');
  await expectStats(page, [99, 99, 99, 1]);

  await openPeriod(page, 'week', '2024-02-05');
  await page.mouse.move(plot.x(0.9), plot.y(250));
  await Promise.all([page.mouse.down(), page.mouse.move(plot.x(0.8), plot.y(250))]);
  await page.mouse.move(plot.x(0.2), plot.y(250), { steps: 10 });
  await page.mouse.up();
  await expect(page.getByTestId('period-title')).toHaveText('12–18 Feb 2024');
  await expect(page.getByText('No glucose data in this period.')).toBeVisible();
  await expectStats(page, ['—', '—', '—', '—']);
});

test('the calendar dots the days with readings, and picking one opens it', async ({ page }) => {
  await page.getByTestId('open-calendar').click();
  const dotted = page.getByRole('button', { name: /has readings/ });
  await expect(dotted).toHaveText(['5', '6', '8']);
  await page.getByRole('button', { name: 'Previous month' }).last().click();
  await expect(dotted).toHaveText(['10']);
  await dotted.click();
  await expect(page.getByTestId('period-title')).toHaveText('Wed 10 Jan 2024');
  await expect(page.getByTestId('meter-dot')).toHaveCount(1);
});
