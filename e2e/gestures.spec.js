const { test, expect } = require('@playwright/test');
const { chartParts } = require('./support/layout');
const { COLORS, extentOf, screenPixels } = require('./support/pixels');
const { openThreeDays } = require('./support/three-days');
const { click, expectBandAt, expectHeader, measurePlot, middleOf, scrolled } = require('./support/timeline');

const DATE = 'Mon 22 Jan 2024';

test('a double-tap and a pinch zoom, a swipe turns the day, and an upright drag scrolls', async ({ page }) => {
  const { fingers, plot } = await openThreeDays(page);
  const count = page.getByTestId('stat-count');

  await test.step('a double-tap zooms to 3 hours there and back, and opens no meal', async () => {
    await fingers.doubleTap(plot.at(0.5, 100));
    await expectHeader(page, DATE, /^10:(29|3[01])–13:(29|3[01])/);
    await expect(count).toHaveText('36');
    await fingers.doubleTap(plot.at(0.5, 100));
    await expectHeader(page, DATE);
  });

  await test.step('a pinch zooms about the fingers, down to 15 minutes, and out to the day', async () => {
    await fingers.pinch(plot.at(0.25, 250), 40, 160);
    await expectHeader(page, DATE, /^04:(2[89]|3[012])–10:(2[89]|3[012])/);
    for (let times = 0; times < 2; times++) await fingers.pinch(plot.at(0.5, 250), 30, 280);
    await expect(count).toHaveText('3');
    for (let times = 0; times < 3; times++) await fingers.pinch(plot.at(0.5, 250), 280, 40);
    await expectHeader(page, DATE);
  });

  await test.step('after a wide pinch, 24 h draws the whole day again', async () => {
    await fingers.pinch(plot.at(0.5, 250), 30, 280);
    await expect(page.getByTestId('zoom-24h')).not.toBeChecked();
    await click(page, 'zoom-24h');
    await expectHeader(page, DATE);
    expect((await middleOf(page.getByTestId('workout-band').first())).x).toBeCloseTo(plot.x(17.25 / 24), 0);
  });

  await test.step('a swipe follows the finger to the day before, and a short one springs back', async () => {
    await fingers.pull(plot.at(0.2, 250), plot.at(0.8, 250));
    await expect.poll(async () => (await measurePlot(page)).band.x).toBeGreaterThan(plot.x(0.5));
    await expect(page.getByTestId('reference-band')).toHaveCount(1);
    await fingers.up();
    await expectHeader(page, 'Sun 21 Jan 2024');
    await expect(page.getByTestId('meter-dot')).toHaveCount(1);
    await expectBandAt(page, plot.band);

    await fingers.drag(plot.at(0.5, 250), plot.at(0.4, 250), 20);
    await expectBandAt(page, plot.band);
    await expectHeader(page, 'Sun 21 Jan 2024');
  });

  await test.step('a swipe that cuts into the last one turns a second page', async () => {
    for (let times = 0; times < 2; times++) await fingers.drag(plot.at(0.9, 250), plot.at(0.2, 250), 2);
    await expectHeader(page, 'Tue 23 Jan 2024');
    await expectBandAt(page, plot.band);
  });

  await test.step('an upright drag scrolls the page', async () => {
    await page.getByTestId('stretch-above').getByText(/450/).waitFor();
    await fingers.drag(plot.at(0.3, 60), plot.at(0.3, 280));
    await expect.poll(() => scrolled(page)).toBeGreaterThan(50);
    await expectHeader(page, 'Tue 23 Jan 2024');
    await expect(page.getByTestId('meal-save')).toHaveCount(0);
  });
});

/** The page's clock is stopped, so that a finger rests only when the test lets time pass. */
const openWithClockStopped = async (page) => {
  await page.clock.install({ time: '2024-01-23T23:00Z' });
  const day = await openThreeDays(page);
  await page.clock.pauseAt('2024-01-23T23:30Z');
  // Chromium confirms a move before the page has had it.
  await page.evaluate(() => {
    window.fingerXs = {};
    addEventListener('pointermove', ({ pointerId, x }) => (window.fingerXs[pointerId] = x), true);
    addEventListener('pointerup', () => (window.fingerXs = {}), true);
  });
  const drawWithFingersAt = async (...xs) => {
    const arrived = expect.arrayContaining(xs.map((x) => expect.closeTo(x, 0)));
    await expect.poll(() => page.evaluate(() => Object.values(window.fingerXs))).toEqual(arrived);
    await page.clock.runFor(60);
  };
  return { ...day, drawWithFingersAt, rest: () => page.clock.runFor(200) };
};

test('under a holding finger the ring moves at once, and the words follow it', async ({ page }) => {
  const { fingers, plot, readout, drawWithFingersAt, rest } = await openWithClockStopped(page);
  const over = (hour) => plot.at(hour / 24, 250);
  const slideTo = async (hour) => {
    await fingers.move([[over(hour), over(hour)]], 1);
    await drawWithFingersAt(over(hour).x);
  };
  const ring = page.getByTestId('chart-ring');
  const expectRingAt = async (hour, mgdl) => {
    const { x, y } = plot.at(hour / 24, mgdl);
    await expect.poll(() => middleOf(ring)).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
    await expect(ring).toHaveCSS('opacity', '1');
  };
  await fingers.down(over(3));
  await page.clock.runFor(400);
  await expectRingAt(3, 60);
  expect((await readout.boundingBox()).x).toBeCloseTo(plot.band.x - 4, 0);

  await slideTo(13);
  await expectRingAt(13, 200);
  expect(Math.abs((await middleOf(readout)).x - over(13).x)).toBeLessThan(1);
  await expect(readout).toHaveText(/^03:00/);
  await rest();
  await expect(readout).toHaveText(/^13:00 · 200/);

  await slideTo(8.375);
  await expect(ring).toHaveCSS('opacity', '0');

  await slideTo(18);
  await fingers.up();
  await expect(readout).toHaveText(/^18:00 · 100/);
  await expectRingAt(18, 100);
});

test('along the axis of each view the selection moves at once, and does not jump as the finger lifts', async ({
  page,
}) => {
  const { fingers, drawWithFingersAt, rest } = await openWithClockStopped(page);
  const selection = page.getByTestId('chart-selection');
  for (const [view, to, middle, handle, words] of [
    ['view-day', 0.75, 0.5, 'steps-bubble', '2,300 steps, 06:00–18:00'],
    ['view-month', 0.85, 22.5 / 31, 'selected-day', /^Tue 23/],
    ['chart-by-time', 0.755, 36.5 / 48, 'selected-time', /^18:00–18:30/],
  ]) {
    await click(page, view);
    await rest();
    const plot = await measurePlot(page);
    const expectInPlace = () =>
      expect.poll(async () => Math.abs((await middleOf(selection)).x - plot.x(middle)), view).toBeLessThan(0.6);
    await fingers.pull(plot.at(0.25, -5), plot.at(to, -5), 2);
    await selection.waitFor();
    await drawWithFingersAt(plot.x(to));
    await expectInPlace();
    await fingers.up();
    await expect(page.getByTestId(handle)).toHaveText(words);
    await expectInPlace();
  }
});

test('under the fingers nothing stretches, goes blank or jumps, and the figures follow when they rest', async ({
  page,
}) => {
  const { fingers, plot, drawWithFingersAt, rest } = await openWithClockStopped(page);
  const over = (share) => plot.at(share, 250);
  const [walk, marker] = ['workout-band', 'workout-marker'].map((handle) => page.getByTestId(handle).first());
  const expectWalkAt = async (share, hoursShown) => {
    expect((await walk.boundingBox()).width).toBeCloseTo(plot.band.width / hoursShown / 2, 0);
    for (const part of [walk, marker]) expect(Math.abs((await middleOf(part)).x - plot.x(share))).toBeLessThan(1.5);
  };
  /** Leaves the finger down. The first 20 pt only start the pan. */
  const panBy = async (from, share) => {
    const x = plot.x(from + share) + 20 * Math.sign(share);
    await fingers.pull(over(from), { ...over(from), x }, 3);
    await drawWithFingersAt(x);
  };

  await test.step('in a pinch, text and markers keep their size', async () => {
    const sizes = async () => {
      const { labels, marks } = await chartParts(page);
      const parts = [marks[0], ...labels.filter(({ text }) => ['200', '18:00'].includes(text))];
      return parts.map(({ width, height }) => [width, height].map(Math.round));
    };
    const before = await sizes();
    await fingers.down(over(0.65), over(0.85));
    await fingers.move([
      [over(0.65), over(0.55)],
      [over(0.85), over(0.95)],
    ]);
    await drawWithFingersAt(plot.x(0.55), plot.x(0.95));
    await expectHeader(page, DATE);
    await expectWalkAt(8.25 / 12, 12);
    expect(before).toHaveLength(3);
    expect(await sizes()).toEqual(before);
  });

  await test.step('on release, the new drawing takes the place of the old', async () => {
    await fingers.up();
    await expectHeader(page, DATE, '09:00–21:00');
    await expectWalkAt(8.25 / 12, 12);
    await rest();
    await expectWalkAt(8.25 / 12, 12);
  });

  await test.step('a pan becomes a pinch when a second finger lands', async () => {
    await panBy(0.75, -0.1875);
    await expectWalkAt(0.5, 12);
    const first = { ...over(0), x: plot.x(0.5625) - 20 };
    const spread = (point) => ({ ...point, x: plot.x(0.5) + 2 * (point.x - plot.x(0.5)) });
    const second = over(0.3);
    await fingers.down(first, second);
    await fingers.move([first, second].map((point) => [point, spread(point)]));
    await drawWithFingersAt(spread(second).x);
    await expectWalkAt(0.5, 6);
    await fingers.up();
    await expectHeader(page, DATE, '14:15–20:15');
  });

  await test.step('a pan across midnight shows no blank edge, and the band stays', async () => {
    await panBy(0.95, -0.875);
    await expectHeader(page, DATE, '14:15–20:15');
    const pixels = await screenPixels(page, { ...plot.band, y: plot.y(105), height: plot.y(85) - plot.y(105) });
    const line = extentOf(pixels, COLORS.in);
    expect(line.right - line.left).toBeGreaterThan(plot.band.width - 3);

    await rest();
    await expectHeader(page, '22–23 Jan 2024', '19:30–01:30');
    await expect(page.getByTestId('stat-high')).toHaveText('450');
    await expectBandAt(page, plot.band);
    await fingers.up();
  });

  await test.step('a finger that rests in the next day keeps the chart that it touched, and pans on', async () => {
    const touched = await page.getByTestId('reference-band').elementHandle();
    await panBy(0.95, -0.5);
    await rest();
    await expectHeader(page, '22–23 Jan 2024', '22:30–04:30');
    expect(await touched.evaluate(({ isConnected }) => isConnected)).toBe(true);
    const further = { ...over(0), x: plot.x(0.075) - 20 };
    await fingers.move([[further, further]], 1);
    await drawWithFingersAt(further.x);
    await fingers.up();
    await expectHeader(page, 'Today', '00:45–06:45');
  });

  await test.step('a pan stops at the end of today', async () => {
    for (let times = 0; times < 5; times++) {
      await panBy(0.95, -0.875);
      await fingers.up();
    }
    await expectHeader(page, 'Today', '18:00–24:00');
    await click(page, 'zoom-24h');
    await expectHeader(page, 'Today');
  });

  await test.step('a tap far from the curve opens no meal, and one on it does', async () => {
    for (const [mgdl, editors] of [
      [250, 0],
      [90, 1],
    ]) {
      await fingers.tap(plot.at(0.5, mgdl));
      await page.clock.runFor(600);
      await expect(page.getByTestId('meal-save')).toHaveCount(editors);
    }
  });
});
