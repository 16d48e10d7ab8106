const { expect } = require('@playwright/test');
const { csvFile, importCsv, openApp } = require('./app');

const MINUTE = 60_000;
const iso = (time) => new Date(time).toISOString();

const glucoseRow = (time, mgdl, source = 'Sensor') => `glucose,${iso(time)},${iso(time)},${mgdl},mg/dL,,${source}`;
exports.glucoseRow = glucoseRow;
exports.stepsRow = (start, end, count, source = 'Phone') => `steps,${iso(start)},${iso(end)},${count},count,,${source}`;
exports.workoutRow = (start, end, kcal) => `workout,${iso(start)},${iso(end)},${kcal},kcal,walking,Watch`;

/** A reading every 5 minutes. `valueAt` gets the minutes since `from`, and gives null for a gap. */
exports.sensorRows = (from, hours, valueAt) =>
  Array.from({ length: hours * 12 }, (_, index) => [from + index * 5 * MINUTE, valueAt(index * 5)])
    .filter(([, mgdl]) => mgdl !== null)
    .map(([time, mgdl]) => glucoseRow(time, mgdl));

/** Imports rows into a new profile, then opens a period and waits for its figures. */
exports.openWith = async (page, rows, view, date) => {
  await openApp(page);
  await importCsv(page, csvFile(rows));
  await exports.openPeriod(page, view, date);
};

exports.openPeriod = async (page, view, date) => {
  await openApp(page, `?view=${view}&date=${date}`);
  await expect(page.getByTestId('stat-count')).not.toHaveText('…');
};

exports.expectStats = (page, figures) =>
  expect(page.getByTestId(/^stat-(average|low|high|count)$/)).toHaveText(figures.map(String));

/** Places on the chart, worked out from the band's rectangle alone. */
exports.measurePlot = async (page) => {
  const band = await page.getByTestId('reference-band').boundingBox();
  const y = (mgdl) => band.y + (band.height * (180 - mgdl)) / 110;
  const x = (share) => band.x + band.width * share;
  return { band, x, y, at: (share, mgdl) => ({ x: x(share), y: y(mgdl) }) };
};

/** Each pair of drawn labels or markers on the chart that overlap, and each that leaves the chart. */
exports.labelFaults = (page) =>
  page.evaluate(() => {
    const chart = document.querySelector('[data-testid=reference-band]').closest('[role=img]');
    const bounds = chart.getBoundingClientRect();
    const inkOf = (label) => {
      const { left, right, top, bottom, height } = label.getBoundingClientRect();
      return { name: label.textContent, left, right, top: top + height / 8, bottom: bottom - height / 8 };
    };
    const marks = '[data-testid$=-marker] > div, [data-testid=meter-dot], [data-testid=chart-readout]';
    const labels = [...chart.querySelectorAll(':scope > div')].map(inkOf);
    const all = [...labels, ...[...document.querySelectorAll(marks)].map(inkOf)];
    const overlaps = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    const leaves = ({ left, right, top, bottom }) =>
      left < bounds.left || right > bounds.right || top < bounds.top || bottom > bounds.bottom;
    if (labels.length < 2) return ['the chart has no labels'];
    return [
      ...labels.flatMap((a, index) =>
        all
          .slice(index + 1)
          .filter((b) => overlaps(a, b))
          .map((b) => `${a.name} covers ${b.name}`),
      ),
      ...all.filter(leaves).map(({ name }) => `${name} leaves the chart`),
    ];
  });
