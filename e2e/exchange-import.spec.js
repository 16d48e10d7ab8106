const { test, expect } = require('@playwright/test');
const { csvFile, importCsv, openApp } = require('./support/app');

test('the timeline moves to the newest imported day', async ({ page }) => {
  await openApp(page);
  await importCsv(page, csvFile(['glucose,2024-01-22T10:00:00Z,,100,mg/dL,,Sensor']));
  await expect(page.getByTestId('period-title')).toContainText('22 Jan');
});
