const { test, expect } = require('@playwright/test');
const { chartParts } = require('./support/layout');
const { COLORS, extentOf, screenPixels } = require('./support/pixels');
const {
  click,
  expectHeader,
  expectLines,
  expectStats,
  glucoseRow,
  measurePlot,
  middleOf,
  openWith,
  scrolled,
  sensorRows,
} = require('./support/timeline');
const { fingersOn } = require('./support/touch');

const on = (day, clock = '00:00') => Date.parse(`2024-02-${day}T${clock}:00Z`);

const ROWS = [
  ...sensorRows(on('05'), 24, (minute) => ({ 180: 52, 780: 250 })[minute] ?? 110),
  ...sensorRows(on('06', '10:00'), 2, () => 72),
  glucoseRow(on('08', '09:00'), 190, 'Meter'),
  glucoseRow(Date.parse('2024-01-10T09:00:00Z'), 99, 'Meter'),
];

const open = async (page, view) => {
  await openWith(page, ROWS, view, '2024-02-05');
  return [await fingersOn(page), await measurePlot(page)];
};

test('Acceptance 3: three days of data give exactly three bars, each from its low to its high', async ({ page }) => {
  const [fingers, plot] = await open(page, 'month');
  await expect(page.getByTestId(/^month-bar-/)).toHaveCount(3);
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

  await test.step('the lowest and highest are labelled, and the part below 70 is full red', async () => {
    const inPlot = (await chartParts(page)).labels.filter(({ left, top }) => left < plot.x(1) && top < plot.y(0));
    expect(inPlot.map(({ text }) => text)).toEqual(['250', '52']);
    await fingers.tap(plot.at(0.5, 100));
    await expect(page.getByTestId('selected-day')).toContainText('Thu 15');
    const pixels = await screenPixels(page, { x: plot.x(4.5 / 29) - 2, y: plot.y(65), width: 4, height: 8 });
    expect(extentOf(pixels, COLORS.below).pixels).toBe(pixels.width * pixels.height);
  });
});

test('a month keeps its selected day, its filter and its place', async ({ page }) => {
  const [fingers, plot] = await open(page, 'month');
  const selected = page.getByTestId('selected-day');
  const over = (day, mgdl = 280) => plot.at((day - 0.5) / 29, mgdl);

  await test.step('touching, holding or sliding along the axis selects a day', async () => {
    await expect(selected).toContainText('Mon 5 · 52–250 · average 110');
    await fingers.tap(over(20));
    await expect(selected).toContainText('Tue 20 · no readings');
    await fingers.down(over(19));
    await expect(selected).toContainText('Mon 19');
    await fingers.move([[over(19), over(8)]], 3);
    await fingers.up();
    await expect(selected).toContainText('Thu 8 · 190');
    await fingers.drag(over(25, -15), over(6, -15), 3);
    await expect(selected).toContainText('Tue 6 · 72 · average 72 · 8% coverage');
  });

  await test.step('going back from a day restores the selection', async () => {
    for (const goBack of [() => click(page, 'timeline-back'), () => page.goBack()]) {
      await click(page, 'open-day');
      await expectHeader(page, 'Tue 6 Feb 2024');
      await click(page, 'period-next');
      await goBack();
      await expect(selected).toContainText('Tue 6');
    }
  });

  await test.step('"Below 70 only" and the scroll survive a day, an empty month and the week', async () => {
    const rows = page.getByTestId(/^day-row-/);
    const expectKept = async (title, place) => {
      await expectHeader(page, title);
      await expectLines(rows, ['Mon 5 | 52–250 · average 110 · 99% in']);
      await expect.poll(() => scrolled(page)).toBe(place);
    };
    await expect(rows).toHaveCount(3);
    await click(page, 'low-days-only');
    await expect(rows).toHaveCount(1);
    await rows.click({ trial: true });
    const place = await scrolled(page);
    expect(place).toBeGreaterThan(300);
    await rows.click();
    await expectStats(page, [110, 52, 250, 288]);
    await expect(page.getByTestId('period-title')).toBeInViewport();
    await page.goBack();
    await expectKept('February 2024', place);

    // A real click would first scroll up to the button.
    const press = (handle) => page.getByTestId(handle).dispatchEvent('click');
    await press('period-next');
    await expect(page.getByText('No glucose data in this period.')).toBeAttached();
    await expect(rows).toHaveCount(0);
    await press('period-previous');
    await expectKept('February 2024', place);
    await press('view-week');
    await expectKept('5–11 Feb 2024', place);
  });
});

test('a week opens its days, a swipe turns the period, and the calendar picks a date', async ({ page }) => {
  const [fingers, plot] = await open(page, 'week');

  await test.step("the week's line breaks at an empty day, and a column opens its day", async () => {
    await expect(page.getByTestId(/^week-whisker-/)).toHaveCount(3);
    await expect(page.getByTestId('week-average')).toHaveAttribute('d', /^M[^M]*L[^M]*M[^ML]*$/);
    await fingers.tap(plot.at(3.5 / 7, 290));
    await expectHeader(page, 'Thu 8 Feb 2024');
    await click(page, 'timeline-back');
    await expectHeader(page, '5–11 Feb 2024');
  });

  await test.step('a swipe by mouse or by touch', async () => {
    await page.mouse.move(plot.x(0.9), plot.y(150));
    await Promise.all([page.mouse.down(), page.mouse.move(plot.x(0.8), plot.y(150))]);
    await page.mouse.move(plot.x(0.2), plot.y(150), { steps: 10 });
    await page.mouse.up();
    await expectHeader(page, '12–18 Feb 2024');
    await expect(page.getByText('No glucose data in this period.')).toBeVisible();
    await expectStats(page, ['—', '—', '—', '—']);

    await click(page, 'view-month');
    await fingers.drag(plot.at(0.2, 150), plot.at(0.9, 150));
    await expectHeader(page, 'January 2024');
    await expectStats(page, [99, 99, 99, 1]);
  });

  await test.step('the calendar dots the days with readings, and takes both taps of a double-tap', async () => {
    await click(page, 'open-calendar');
    const dotted = page.getByRole('button', { name: /has readings/ });
    await expect(dotted).toHaveText(['10']);
    await page.getByRole('button', { name: 'Next month' }).last().click();
    await expect(dotted).toHaveText(['5', '6', '8']);

    const date = await middleOf(dotted.first());
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    for (let taps = 0; taps < 2; taps++) {
      await expect(dotted.first()).toBeVisible();
      await fingers.tap(date);
      await page.clock.runFor(250);
    }
    await page.clock.resume();
    await expect(page.getByTestId('calendar-month')).toHaveCount(0);
    await expectHeader(page, 'Mon 5 Feb 2024');
  });
});

test('rolling periods open from the address and turn by a swipe, and each of 90 bars can be selected', async ({
  page,
}) => {
  const dates = Array.from({ length: 90 }, (_, index) => on('28', '12:00') - (89 - index) * 86_400_000);
  const rows = dates.flatMap((time, index) => [glucoseRow(time, 40), glucoseRow(time + 3_600_000, 100 + index)]);
  await page.setViewportSize({ width: 320, height: 700 });
  await openWith(page, rows, 'month', '2024-02-28', { days: 90 });
  await expectHeader(page, '1 Dec 2023 – 28 Feb 2024');
  await expect(page.getByTestId(/^month-bar-/)).toHaveCount(90);
  const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];

  for (const index of [0, 1, 44, 45, 88, 89]) {
    await fingers.tap(await middleOf(page.getByTestId(/^month-bar-/).nth(index)));
    await expect(page.getByTestId('selected-day')).toContainText(`40–${100 + index}`);
  }
  await click(page, 'selected-previous', 'open-day');
  await expectHeader(page, 'Tue 27 Feb 2024');
  await page.goBack();
  await click(page, 'selected-next');

  for (const [unit, days, chart, before, date] of [
    ['month', 90, 'by-day', '2 Sep – 30 Nov 2023', '2023-11-30'],
    ['month', 30, 'by-time', '31 Dec 2023 – 29 Jan 2024', '2024-01-29'],
    ['week', 14, 'by-time', '1–14 Feb 2024', '2024-02-14'],
    ['week', 7, 'by-day', '15–21 Feb 2024', '2024-02-21'],
  ]) {
    await click(page, `view-${unit}`, `days-${days}`, `chart-${chart}`);
    await fingers.drag(plot.at(0.2, 150), plot.at(0.9, 150), 3);
    await expectHeader(page, before);
    await expect(page).toHaveURL(`/?view=${unit}&date=${date}&days=${days}`);
    await click(page, 'period-next');
    await expect(page.getByTestId('stat-count')).toHaveText(String(2 * days));
  }
});

test('a day opened from far down the list by time has its chart in view', async ({ page }) => {
  const lowEachNight = sensorRows(on('01'), 20 * 24, (minute) => (minute % 1440 === 195 ? 60 : 110), 15);
  await openWith(page, lowEachNight, 'month', '2024-02-05');
  await page.getByTestId('chart-by-time').click();
  await (await fingersOn(page)).tap((await measurePlot(page)).at(3.25 / 24, 250));
  await expect(page.getByTestId('selected-time')).toContainText('below 70 on 20 of 20 days');
  await expect(page.getByTestId('days-list')).toContainText('at 03:00–03:30');
  await page.getByTestId('day-row-2024-02-20').click();
  await expect(page.getByTestId('period-subtitle')).toHaveText('01:45–04:45');
  await expect(page.getByTestId('reference-band')).toBeInViewport({ ratio: 0.99 });
});
