const { test, expect } = require('@playwright/test');
const { seriousAxeFindings, setTextScale } = require('./support/app');
const { chartParts, labelFaults, textFaults } = require('./support/layout');
const {
  at,
  click,
  figuresRead,
  glucoseRow,
  measurePlot,
  openWith,
  sensorRows,
  stepsRow,
  workoutRow,
} = require('./support/timeline');

const on = (day, clock = '00:00') => at(clock, `2025-01-0${day}`);
const wave = (middle, swing) => (minute) => Math.round(middle + swing * Math.sin(minute / 170));

// Back from today, the 9th: a day to 490, a meter's day, an empty one, a calm one with a gap, and a 1-minute sensor.
const ROWS = [
  ...sensorRows(on(9), 13, wave(140, 95)),
  ...sensorRows(on(8), 24, wave(268, 222), 15),
  ...[104, 262, 58, 133].map((mgdl, index) => glucoseRow(on(7, `${10 + 4 * index}:10`), mgdl, 'Meter')),
  ...sensorRows(on(5), 15, wave(110, 15)),
  ...sensorRows(on(4), 24, wave(130, 70), 1),
  ...sensorRows(on(1), 72, wave(150, 60), 15),
  workoutRow(on(9, '10:00'), on(9, '11:15'), 1234),
  stepsRow(on(9, '10:00'), on(9, '11:15'), 12_345),
];
const MEALS = [[on(9, '07:30'), 'Porridge with blueberries, walnuts and honey', 112.5]];

/** What to press, from today, to see every view. */
const VIEWS = ['view-day', 'view-week', 'days-14', 'chart-by-time', 'view-month', 'days-90'];

const openToday = async (page, width, height, textScale = 1) => {
  await page.setViewportSize({ width, height });
  await setTextScale(page, textScale);
  await page.clock.setFixedTime(on(9, '16:20'));
  await openWith(page, ROWS, 'day', '2025-01-09', { meals: MEALS });
};

const show = async (page, ...handles) => {
  await click(page, ...handles);
  await figuresRead(page);
};

const expectSteadyBand = async (page) => {
  await show(page, 'view-day');
  await page.getByTestId('meal-row').waitFor();
  const { band } = await measurePlot(page);
  for (const press of ['zoom-3h', 'zoom-night', 'zoom-24h', ...Array(5).fill('period-previous'), 'period-today']) {
    await page.getByTestId(press).dispatchEvent('click');
    await figuresRead(page);
    const shown = `${await page.getByTestId('period-title').innerText()} after ${press}`;
    expect.soft(await labelFaults(page), shown).toEqual([]);
    expect.soft((await measurePlot(page)).band, shown).toEqual(band);
  }
  return band;
};

test('the whole chart fits above the toolbar, with a tall band that stays in place', async ({ page }) => {
  await openToday(page, 390, 844);
  const session = await page.context().newCDPSession(page);
  for (const [width, height, leastBand, insets] of [
    [390, 844, 120, { top: 47, bottom: 34 }],
    [375, 667, 75, { top: 20, bottom: 0 }],
  ]) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await expect
      .poll(async () => Math.abs((await page.getByTestId('timeline-page').boundingBox()).y - insets.top))
      .toBeLessThan(5);
    await page.setViewportSize({ width, height });
    const overhang = () =>
      page.getByRole('radiogroup', { name: /Hours shown|Period/ }).evaluate((chips) => {
        const card = chips.parentElement.parentElement.getBoundingClientRect();
        const plot = document.querySelector('[data-testid=reference-band]').closest('svg').getBoundingClientRect();
        return (
          Math.max(card.bottom, plot.bottom) - document.querySelector('[role=toolbar]').getBoundingClientRect().top
        );
      });
    for (const view of VIEWS) {
      await show(page, view);
      await expect.poll(overhang, `${view} at ${width}`).toBeLessThanOrEqual(0);
      await expect(page.getByTestId('period-title')).toBeInViewport({ ratio: 1 });
    }
    expect((await expectSteadyBand(page)).height).toBeGreaterThanOrEqual(leastBand);
  }
});

for (const [name, width, height, textScale] of [
  ['320 pt', 320, 568, 1],
  ['a tablet', 820, 1180, 1],
  ['320 pt with 200% text', 320, 640, 2],
]) {
  test(`every view holds at ${name}, in both units, and axe finds nothing serious`, async ({ page }) => {
    await openToday(page, width, height, textScale);
    for (const unit of ['mg/dL', 'mmol/L']) {
      await expectSteadyBand(page);
      for (const view of VIEWS) {
        await test.step(`${view} in ${unit}`, async () => {
          await show(page, view);
          await expect(page.getByTestId('figures-card')).toContainText(unit);
          await expect(page.getByText(/^(Through the day|Days)$/)).toHaveCSS('font-size', `${18 * textScale}px`);
          await page.getByTestId(view === 'view-day' ? 'meal-row' : 'compare-average').waitFor();
          expect.soft([...(await labelFaults(page)), ...(await textFaults(page))]).toEqual([]);
          if (unit === 'mg/dL' && !view.startsWith('days')) expect.soft(await seriousAxeFindings(page)).toEqual([]);
        });
      }
      await click(page, 'unit-toggle');
    }

    await show(page, 'view-day', 'chart-key');
    const times = (await chartParts(page)).labels.filter(({ text }) => text.includes(':'));
    expect(times.length).toBeGreaterThanOrEqual(3);
    expect(times[0].height).toBeGreaterThanOrEqual(12 * textScale);
    await expect(page.getByTestId('key-panel')).toContainText('Reference band');
    await click(page, 'open-calendar');
    await page.getByText('A dot marks a day with readings.').waitFor();
    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}
