const { expect } = require('@playwright/test');
const { csvFile, importCsv, openApp } = require('./app');
const { editDatabaseFile } = require('./database-file');

const MINUTE = 60_000;
const iso = (time) => new Date(time).toISOString();

/** A time in UTC, on 22 January 2024 unless a date is given. */
exports.at = (clock, date = '2024-01-22') => Date.parse(`${date}T${clock}:00Z`);

const glucoseRow = (time, mgdl, source = 'Sensor') => `glucose,${iso(time)},${iso(time)},${mgdl},mg/dL,,${source}`;
exports.glucoseRow = glucoseRow;
exports.stepsRow = (start, end, count, source = 'Phone') => `steps,${iso(start)},${iso(end)},${count},count,,${source}`;
exports.workoutRow = (start, end, kcal) => `workout,${iso(start)},${iso(end)},${kcal},kcal,walking,Watch`;

/** A reading `every` so many minutes. `valueAt` gets the minutes since `from`, and gives null for a gap. */
exports.sensorRows = (from, hours, valueAt, every = 5) =>
  Array.from({ length: (hours * 60) / every }, (_, index) => [from + index * every * MINUTE, valueAt(index * every)])
    .filter(([, mgdl]) => mgdl !== null)
    .map(([time, mgdl]) => glucoseRow(time, mgdl));

/** Closes the app and stores meals, each `[time, note, carbs]`. */
exports.storeMeals = (page, meals) =>
  editDatabaseFile(
    page,
    `INSERT INTO meals (id, time, note, carbsG, createdAt, updatedAt, deleted, syncState)
     SELECT 'meal-' || key, value ->> 0, value ->> 1, value ->> 2, value ->> 0, value ->> 0, 0, 'pending'
     FROM json_each('${JSON.stringify(meals)}')`,
  );

/** Imports rows, or the file at a path, into a new profile. Then opens a period and waits for its figures. */
exports.openWith = async (page, rows, view, date, { days, meals } = {}) => {
  await openApp(page);
  await importCsv(page, Array.isArray(rows) ? csvFile(rows) : rows);
  if (meals) await exports.storeMeals(page, meals);
  await exports.openPeriod(page, view, date, days);
};

exports.figuresRead = (page) => expect(page.getByTestId('stat-count')).not.toHaveText('…');

exports.openPeriod = async (page, view, date, days) => {
  await openApp(page, `?view=${view}&date=${date}${days ? `&days=${days}` : ''}`);
  await exports.figuresRead(page);
};

exports.click = async (page, ...handles) => {
  for (const handle of handles) await page.getByTestId(handle).click();
};

/** The banner's dates and, on a zoomed day only, its hours. */
exports.expectHeader = (page, ...lines) => expect(page.getByTestId(/^period-(sub)?title$/)).toHaveText(lines);

exports.expectStats = (page, figures) =>
  expect(page.getByTestId(/^stat-(average|low|high|count)$/)).toHaveText(figures.map(String));

/** Each element's lines of text, without its icons, joined by ` | `. */
exports.expectLines = (elements, expected) =>
  expect
    .poll(async () =>
      (await elements.allInnerTexts()).map((text) =>
        text
          .replace(/\p{Private_Use}/gu, '')
          .replaceAll('\u00a0', ' ')
          .trim()
          .replace(/\s*\n\s*/g, ' | '),
      ),
    )
    .toEqual(expected);

exports.middleOf = async (element) => {
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

exports.scrolled = (page) => page.getByTestId('timeline-page').evaluate(({ scrollTop }) => Math.round(scrollTop));

/** Places on the chart, worked out from the band's rectangle alone. On the Day view they hold up to 300 mg/dL. */
exports.measurePlot = async (page) => {
  const band = await page.getByTestId('reference-band').boundingBox();
  const y = (mgdl) => band.y + (band.height * (180 - mgdl)) / 110;
  const x = (share) => band.x + band.width * share;
  return { band, x, y, at: (share, mgdl) => ({ x: x(share), y: y(mgdl) }) };
};

exports.expectBandAt = (page, band) =>
  expect.poll(() => page.getByTestId('reference-band').boundingBox()).toEqual(band);
