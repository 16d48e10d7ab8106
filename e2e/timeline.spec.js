const { test, expect } = require('@playwright/test');
const { csvFile, importCsv, openApp } = require('./support/app');
const {
  click,
  expectBandAt,
  expectHeader,
  expectStats,
  glucoseRow,
  measurePlot,
  middleOf,
  openWith,
  sensorRows,
} = require('./support/timeline');
const { fingersOn } = require('./support/touch');

test('sample data is labelled, survives a reload, and goes with one tap or the first import', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('try-sample').click();
  await page.getByTestId('sample-notice').waitFor();
  await page.reload();
  await expect(page.getByTestId('last-reading')).toBeVisible();
  await page.getByTestId('view-month').click();
  await page.getByTestId('period-previous').click();
  await expect(page.getByTestId(/^month-bar-/).nth(27)).toBeVisible();
  await page.getByRole('button', { name: 'Remove' }).click();
  await expectStats(page, ['—', '—', '—', '—']);

  await page.getByTestId('try-sample').click();
  await importCsv(page, csvFile([glucoseRow(Date.now() - 3 * 86_400_000, 123)]));
  await expectStats(page, [123, 123, 123, 1]);
  await expect(page.getByTestId('sample-notice')).toHaveCount(0);
});

test('today gives the age of the last reading, is the last day, and moves on at midnight', async ({ page }) => {
  await page.clock.install({ time: '2024-01-22T07:10:00Z' });
  await openWith(
    page,
    sensorRows(Date.parse('2024-01-22T00:10Z'), 4, () => 100),
    'day',
    '2030-01-01',
  );
  await expectHeader(page, 'Today');
  await expect(page.getByTestId('last-reading')).toHaveText('3 h ago · 100 mg/dL');
  await expect(page.getByTestId('period-next')).toBeDisabled();
  const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];
  await fingers.drag(plot.at(0.9, 250), plot.at(0.1, 250));
  await expectBandAt(page, plot.band);
  await page.getByTestId('open-calendar').click();
  await expect(page.getByTestId('calendar-day-2024-01-23')).toBeDisabled();
  await page.getByTestId('page-back').click();
  await expectStats(page, [100, 100, 100, 48]);

  await page.clock.fastForward('17:00:00');
  await expect(page).toHaveURL(/date=2024-01-23/);
  await expectHeader(page, 'Today');

  await test.step("an empty today's message lets taps and swipes through", async () => {
    const message = await middleOf(page.getByText('No glucose data in this period.'));
    await fingers.doubleTap(message);
    await expect(page.getByTestId('zoom-3h')).toBeChecked();
    await click(page, 'zoom-24h');
    await fingers.drag(message, { ...message, x: plot.x(1) });
    await expectHeader(page, 'Mon 22 Jan 2024');
  });
});

test.describe('in New York', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('the clock, the week and a 25-hour day follow the phone', async ({ page }) => {
    await page.clock.setFixedTime('2026-12-01T12:00Z');
    await openWith(
      page,
      sensorRows(Date.parse('2026-10-27T00:00Z'), 180, () => 100),
      'day',
      '2026-11-01',
    );
    await expectHeader(page, 'Sun, Nov 1, 2026');
    await expectStats(page, [100, 100, 100, 300]);

    const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];
    const [first, second] = [1.5, 2.5].map((hours) => plot.at(hours / 25, 250));
    await fingers.down(first);
    await expect(page.getByTestId('chart-readout')).toContainText('1:30 AM EDT');
    await fingers.move([[first, second]], 2);
    await expect(page.getByTestId('chart-readout')).toContainText('1:30 AM EST');
    await fingers.up();

    await click(page, 'period-next', 'view-week');
    await expectHeader(page, 'Nov 1–7, 2026');
    await click(page, 'days-7');
    await expectHeader(page, 'Oct 27 – Nov 2, 2026');
    await expectStats(page, [100, 100, 100, '2,028']);
  });
});

test.describe('on a journey', () => {
  // No zone of the runner's own, so that the test can set one.
  test.use({ timezoneId: '' });

  test('the days follow a change of time zone on return to the app', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const flyTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Europe/London');
    await openWith(page, [glucoseRow(Date.parse('2024-12-02T02:00Z'), 123)], 'month', '2024-12-02');
    await expect(page.getByTestId('month-bar-2024-12-02')).toBeVisible();
    await flyTo('America/New_York');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByTestId('month-bar-2024-12-01')).toBeVisible();
    await click(page, 'open-calendar');
    await expect(page.getByRole('button', { name: /has readings/ })).toHaveText(['1']);
  });
});

test('a second tab says why it cannot open, and opens once the first has closed', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('app-error')).toContainText('open in another tab');
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByTestId('period-title')).toBeVisible();
});

test('500 rapid swipes, steps and changes of view end on the right figures', async ({ page }) => {
  test.slow();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await openWith(
    page,
    sensorRows(Date.parse('2024-01-01T00:00Z'), 24 * 60, (minute) => 80 + Math.floor(minute / 1440)),
    'day',
    '2024-01-22',
  );
  const [fingers, plot] = [await fingersOn(page), await measurePlot(page)];
  const press = (handle) => page.getByTestId(handle).dispatchEvent('click');
  for (let round = 0; round < 100; round++) {
    await press(['view-day', 'view-week', 'view-month'][round % 3]);
    const before = await page.getByTestId('period-title').innerText();
    await fingers.drag(plot.at(0.1, 200), plot.at(0.9, 200), 2);
    await page.waitForFunction(
      (title) => document.querySelector('[data-testid=period-title]').innerText !== title,
      before,
    );
    await press('period-previous');
    await press('period-next');
    await press('period-next');
  }
  await expect(page.getByTestId('period-title')).toHaveText('Mon 22 Jan 2024');
  await expectStats(page, [101, 101, 101, 288]);
  await expectBandAt(page, plot.band);
  expect(errors).toEqual([]);
});
