const { test, expect } = require('@playwright/test');
const { csvFile, importCsv, openApp, pickCsv, seriousAxeFindings } = require('./support/app');
const { expectCounts, exportRows, glucoseRow, sensorRows } = require('./support/exchange');
const { PHONE } = require('./support/phone');

const STEPS = 'steps,2021-01-02T10:00:00+00:00,2021-01-02T10:15:00+00:00,1896,count,,"Zoë’s watch, left"';
const WORKOUT = "workout,2021-01-02T10:00:00+00:00,2021-01-02T10:30:00+00:00,,kcal,walking,'=Watch";

test('Acceptance 10: a device holding half of an export sees the other half as new, and then nothing', async ({
  page,
  browser,
  baseURL,
}, testInfo) => {
  const rows = [...sensorRows(1198), STEPS, WORKOUT];
  await openApp(page);
  await importCsv(page, csvFile(rows));
  await page.getByTestId('open-exchange').click();
  await page.getByTestId('export-all').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-run').click();
  const file = testInfo.outputPath((await download).suggestedFilename());
  await (await download).saveAs(file);
  expect(file).toMatch(/glucose-timeline-2021-01-01-to-2021-01-05\.csv$/);
  await expect(page.getByTestId('export-result')).toContainText('1,200 rows, from Fri 1 Jan 2021 to Tue 5 Jan 2021');

  const second = await browser.newPage({ ...PHONE, baseURL });
  await openApp(second);
  await importCsv(second, csvFile(rows.filter((_, index) => index % 2)));
  await pickCsv(second, file);
  await expectCounts(second, { fresh: 600, skipped: 600, invalid: 0 });
  await second.getByTestId('import-confirm').click();
  await second.getByTestId('import-done').click();
  await pickCsv(second, file);
  await expectCounts(second, { fresh: 0, skipped: 1200, invalid: 0 });
  await second.getByTestId('import-confirm').click();
  await expect(second.getByTestId('import-result')).toContainText('0 rows added');
  expect(await exportRows(second)).toEqual(rows);
  await second.close();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a range holds whole local days of the chosen kinds', async ({ page }) => {
    await openApp(page);
    const times = ['2021-01-02T04:59:59Z', '2021-01-02T05:00:00Z', '2021-01-03T04:59:59Z', '2021-01-03T05:00:00Z'];
    await importCsv(page, csvFile([...times.map((time, index) => glucoseRow(time, 100 + index)), STEPS]));
    await page.getByTestId('open-exchange').click();
    await page.getByTestId('export-range').click();
    await page.getByTestId('export-from').fill('2021-01-02');
    await page.getByTestId('export-to').fill('2021-01-01');
    await expect(page.getByText('The last day is before the first.')).toBeVisible();
    await expect(page.getByTestId('export-run')).toBeDisabled();
    await page.getByTestId('export-to').fill('2021-01-02');
    await page.getByTestId('export-steps').click();
    expect(await exportRows(page)).toEqual([
      glucoseRow('2021-01-02T00:00:00-05:00', 101),
      glucoseRow('2021-01-02T23:59:59-05:00', 102),
    ]);
  });
});

test('an empty store says "Nothing to export" and writes no file', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openApp(page);
  await page.getByTestId('open-exchange').click();
  await page.getByTestId('export-run').click();
  await expect(page.getByText('Nothing to export')).toBeInViewport();
  expect(downloads).toEqual([]);

  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-pick').click();
  await (await chooser).setFiles(csvFile([STEPS]));
  await page.getByTestId('import-confirm').click();
  await expect(page.getByText('Nothing to export')).toBeHidden();
});

test('the screen works by keyboard, and axe finds nothing serious in it', async ({ page }) => {
  await openApp(page);
  await pickCsv(page, csvFile([...sensorRows(3), STEPS, 'nonsense']));
  await page.getByTestId('export-range').press('Enter');
  await page.getByTestId('import-confirm').waitFor();
  expect(await seriousAxeFindings(page)).toEqual([]);
  await page.getByTestId('import-confirm').press('Enter');
  await page.getByTestId('import-done').waitFor();
  await page.getByTestId('export-all').press('Enter');
  await page.getByTestId('export-glucose').press('Enter');
  await page.getByTestId('export-run').press('Enter');
  await expect(page.getByTestId('export-result')).toContainText('Exported 1 row');
  expect(await seriousAxeFindings(page)).toEqual([]);
});
