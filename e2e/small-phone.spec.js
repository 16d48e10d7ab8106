const { expect, test } = require('@playwright/test');
const { csvFile, openApp, pickCsv, setTextScale } = require('./support/app');
const { sensorRows } = require('./support/exchange');

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await setTextScale(page, 2);
  await openApp(page);
});

test('with the largest text, notices leave room for the meal form and its button', async ({ page }) => {
  await page.getByTestId('add-meal').click();
  await page.getByTestId('meal-note').fill('Lentil soup with two slices of rye bread');
  await page.getByTestId('meal-save').click();
  await page.getByTestId('add-meal').click();
  await page.getByText('Save as another meal').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByTestId('meal-carbs').scrollIntoViewIfNeeded();
  for (const handle of ['meal-carbs', 'meal-save'])
    await expect(page.getByTestId(handle)).toBeInViewport({ ratio: 0.99 });
});

test('with the largest text, the result of an import comes into view', async ({ page }) => {
  await pickCsv(page, csvFile(sensorRows(3)));
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toBeInViewport();
});
