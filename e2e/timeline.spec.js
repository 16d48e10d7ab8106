const { test, expect } = require('@playwright/test');
const { csvFile, importCsv, openApp, seriousAxeFindings, setTextScale } = require('./support/app');
const {
  expectStats,
  glucoseRow,
  labelFaults,
  measurePlot,
  openPeriod,
  openWith,
  sensorRows,
} = require('./support/timeline');
const { fingersOn } = require('./support/touch');

const openSample = async (page) => {
  await openApp(page);
  await page.getByTestId('try-sample').click();
  await page.getByTestId('sample-notice').waitFor();
};

test('sample data is labelled, survives a reload, and goes with one tap or the first import', async ({ page }) => {
  await openSample(page);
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
  await expect(page.getByTestId('period-title')).toHaveText('Mon 22 Jan 2024');
  await expect(page.getByTestId('last-reading')).toHaveText('Last reading 04:05, 3 h ago');
  await expect(page.getByTestId('period-next')).toBeDisabled();
  const plot = await measurePlot(page);
  await (await fingersOn(page)).drag(plot.at(0.9, 250), plot.at(0.1, 250));
  await page.getByTestId('open-calendar').click();
  await expect(page.getByTestId('calendar-day-2024-01-23')).toBeDisabled();
  await page.getByTestId('page-back').click();
  await expect(page.getByTestId('period-title')).toHaveText('Mon 22 Jan 2024');

  await page.clock.fastForward('17:00:00');
  await expect(page.getByTestId('period-title')).toHaveText('Tue 23 Jan 2024');
});

test.describe('in New York', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('the clock, the week and a 25-hour day follow the phone', async ({ page }) => {
    await openWith(
      page,
      sensorRows(Date.parse('2024-11-03T00:00Z'), 36, () => 100),
      'day',
      '2024-11-03',
    );
    await expect(page.getByTestId('period-subtitle')).toHaveText('All day · EDT/EST');
    await expectStats(page, [100, 100, 100, 300]);
    await page.getByTestId('view-week').click();
    await expect(page.getByTestId('period-title')).toHaveText('Nov 3–9, 2024');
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
    await expect(page.getByTestId('period-subtitle')).toHaveText('GMT-5');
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
  const click = (handle) => page.getByTestId(handle).dispatchEvent('click');
  for (let round = 0; round < 100; round++) {
    await click(['view-day', 'view-week', 'view-month'][round % 3]);
    const before = await page.getByTestId('period-title').innerText();
    await fingers.drag(plot.at(0.1, 200), plot.at(0.9, 200), 2);
    await page.waitForFunction(
      (title) => document.querySelector('[data-testid=period-title]').innerText !== title,
      before,
    );
    await click('period-previous');
    await click('period-next');
    await click('period-next');
  }
  await expect(page.getByTestId('period-title')).toHaveText('Mon 22 Jan 2024');
  await expectStats(page, [101, 101, 101, 288]);
  await expect.poll(async () => (await measurePlot(page)).band).toEqual(plot.band);
  expect(errors).toEqual([]);
});

for (const [name, width, height, textScale] of [
  ['320 pt', 320, 568, 1],
  ['a tablet', 820, 1180, 1],
  ['200% text', 320, 640, 2],
]) {
  test(`every view holds at ${name}, in both units, and axe finds nothing serious`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.clock.setFixedTime('2025-01-02T16:20:00Z');
    await openSample(page);
    for (const unit of ['mg/dL', 'mmol/L']) {
      for (const view of ['day', 'week', 'month']) {
        await openPeriod(page, view, '2024-12-30');
        await expect(page.getByTestId('unit-toggle')).toContainText(unit);
        expect(await labelFaults(page)).toEqual([]);
        expect(
          await page.evaluate(
            () =>
              [...document.querySelectorAll('[dir=auto]')].filter(
                (text) => text.getBoundingClientRect().right > innerWidth,
              ).length,
          ),
        ).toBe(0);
        if (unit === 'mg/dL') expect(await seriousAxeFindings(page)).toEqual([]);
      }
      await page.getByTestId('unit-toggle').click();
      await expect(page.getByTestId('unit-toggle')).not.toContainText(unit);
    }
    await page.getByTestId('open-calendar').click();
    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}
