const { test, expect } = require('@playwright/test');
const { csvFile, importCsv, openApp, pickCsv, tracePath } = require('./support/app');
const { expectCounts, exportRows, glucoseRow, sensorRows } = require('./support/exchange');

test.beforeEach(({ page }) => openApp(page));

test('Acceptance 11: a row with end before start and a glucose value of 900 are invalid and not written', async ({
  page,
}) => {
  const good = glucoseRow('2024-01-22T10:00:00+00:00', 100);
  const backwards = 'steps,2024-01-22T11:00:00+00:00,2024-01-22T10:00:00+00:00,500,count,,Watch';
  await pickCsv(page, csvFile([good, backwards, glucoseRow('2024-01-22T10:05:00+00:00', 900)]));
  await expectCounts(page, { fresh: 1, skipped: 0, invalid: 2 });
  await expect(page.getByTestId('import-problems')).toContainText('Line 3: End is before start.');
  await expect(page.getByTestId('import-problems')).toContainText('Line 4: Value “900” is outside 10–700 mg/dL.');
  await expect(page.getByText('other apps can read them')).toBeVisible();
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toContainText('1 row added');
  expect(await exportRows(page)).toEqual([good]);
});

test('the timeline moves to the newest glucose day, even if Done is not pressed', async ({ page }) => {
  const laterSteps = 'steps,2024-02-01T10:00:00Z,2024-02-01T10:10:00Z,500,count,,Watch';
  await pickCsv(page, csvFile([glucoseRow('2024-01-22T10:00Z', 100), glucoseRow('2024-01-05T10:00Z', 90), laterSteps]));
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-done').waitFor();
  await page.getByTestId('page-back').click();
  await expect(page.getByTestId('period-title')).toContainText('22 Jan');
});

test('a Clarity file replaces the sample, which asks about its meals', async ({ page }) => {
  await page.getByTestId('try-sample').click();
  await page.getByTestId('add-meal').click();
  await page.getByTestId('meal-note').fill('Toast');
  await page.getByTestId('meal-save').click();
  await expect(page.getByTestId('meal-marker')).toHaveCount(1);
  const lines = [
    'Index,Time,Type,,,,,Glucose (mg/dL),,,,Rate (mg/dL/min),Transmitter Time,Transmitter ID',
    ...['Low', 100, 'High'].map((value, at) => `1,2024-01-22T10:${10 + at * 5}:00,EGV,,,,,${value},,,,,${at * 300},A`),
    ...[10, 15, 20].map((minute) => `1,2024-01-22T15:${minute}:00,Calibration,,,,,${80 + minute},,,,,,A`),
  ];
  await importCsv(page, { name: 'clarity.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await page.getByRole('button', { name: 'Delete 1 meal' }).click();
  await expect(page.getByTestId('stat-low')).toHaveText('<40');
  await expect(page.getByTestId('stat-high')).toHaveText('>400');
  await expect(page.getByTestId('meter-dot')).toHaveCount(3);
  await page.getByTestId('period-today').click();
  await page.getByText('No glucose data in this period.').first().waitFor();
  await expect(page.getByTestId('meal-marker')).toHaveCount(0);
});

const HEADER = 'type,start,end,value,unit,workout_type,source\n';
for (const [name, content, cause] of [
  ['an empty file', () => Buffer.alloc(0), 'The file is empty.'],
  ['a foreign table', () => Buffer.from('Date,Amount\n2024-01-22,12.50\n'), 'no header row'],
  ['a UTF-16 file', () => Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 'not UTF-8'],
]) {
  test(`${name} is refused with its cause`, async ({ page }) => {
    await pickCsv(page, { name: 'picked.csv', mimeType: 'text/csv', buffer: content() });
    await expect(page.getByTestId('import-error')).toContainText(cause);
    await expect(page.getByTestId('import-confirm')).toBeHidden();
    await expect(page.getByTestId('import-pick')).toBeEnabled();
  });
}

test.describe('an import that is interrupted', () => {
  test.slow();
  const ROWS = 150_000;
  const startWriting = async (page) => {
    await pickCsv(page, csvFile(sensorRows(ROWS)));
    await page.getByTestId('import-confirm').click();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  };
  const expectFinishes = async (page) => {
    await expect(page.getByTestId('import-new')).not.toHaveText('0');
    await expect(page.getByTestId('import-skipped')).not.toHaveText('0');
    await page.getByTestId('import-confirm').click();
    await page.getByTestId('import-done').waitFor();
    expect((await exportRows(page)).join('\n') === sensorRows(ROWS).join('\n')).toBe(true);
  };

  test('by a reload is reported, and importing again finishes it', async ({ page }) => {
    await startWriting(page);
    await openApp(page);
    await page.getByTestId('open-exchange').click();
    await expect(page.getByTestId('import-unfinished').last()).toContainText('The import of records.csv stopped');
    await page.getByTestId('page-back').click();
    await pickCsv(page, csvFile(sensorRows(ROWS)));
    await expectFinishes(page);
    await page.getByTestId('import-done').click();
    await page.getByTestId('open-exchange').click();
    await page.getByTestId('import-pick').waitFor();
    await expect(page.getByTestId('import-unfinished')).toHaveCount(0);
  });

  test('by Cancel says how far it got, and Retry finishes it', async ({ page }) => {
    await startWriting(page);
    await page.getByTestId('import-cancel').click();
    await expect(page.getByTestId('import-error')).toContainText(/Written so far: [\d,]+ of 150,000 rows/);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expectFinishes(page);
  });

  test('by Back asks first, and is reported on return', async ({ page }) => {
    await startWriting(page);
    await page.getByTestId('page-back').click();
    await page.getByTestId('dialog-confirm').click();
    await page.getByTestId('open-exchange').click();
    await expect(page.getByTestId('import-unfinished').last()).toContainText('of 150,000 rows');
  });
});

for (const [name, fresh, skipped] of [
  ['sensor-5min-steps-workouts.csv', 32_294, 0],
  ['sensor-15min.csv', 7190, 0],
  ['dexcom-9-days.csv', 2148, 0],
  ['meters-overlapping-steps.csv', 4069, 7],
]) {
  test(`the real trace ${name} imports whole, and only once`, async ({ page }) => {
    const file = tracePath(name);
    test.skip(!file, 'The real traces are not in TRACES_DIR.');
    await importCsv(page, file);
    await pickCsv(page, file);
    await expectCounts(page, { fresh: 0, skipped: fresh + skipped, invalid: 0 });
    expect((await exportRows(page)).length).toBe(fresh);
  });
}
