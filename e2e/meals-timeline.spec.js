const { expect, test } = require('@playwright/test');
const { openApp } = require('./support/app');
const { storedRows } = require('./support/database-file');
const { choosePhotos, photoFiles } = require('./support/photos');
const { at, middleOf, openWith, sensorRows } = require('./support/timeline');
const { fingersOn } = require('./support/touch');

const DAY = '?view=day&date=2024-01-22';
const NOON = at('12:00');

const carbSamples = (page) => storedRows(page, 'SELECT time, grams FROM health_carbs');

// The chart finds what was tapped from its geometry, so taps go to a point rather than to an element.
const tapMiddleOf = async (page, testId) => (await fingersOn(page)).tap(await middleOf(page.getByTestId(testId)));

/** A level curve with a reading every 15 minutes, and a meal added at the one at noon. */
const addMealAtNoon = async (page) => {
  const rows = sensorRows(at('00:15'), 23.75, () => 135, 15);
  await openWith(page, rows, 'day', '2024-01-22');
  await expect(page.getByTestId('stat-count')).toHaveText('95');
  await expect(page.getByTestId('meal-marker')).toHaveCount(0);
  await tapMiddleOf(page, 'curve-run');
  await expect(page.getByTestId('meal-reading')).toHaveText('135 mg/dLReading of Mon 22 Jan 2024, 12:00');
  await choosePhotos(page, 'meal-photo-choose', await photoFiles(page, ['2024-01-22 11:50']));
  await page.getByRole('img', { name: 'Photo of the meal' }).waitFor();
  await page.getByTestId('meal-note').fill('Pasta');
  await page.getByTestId('meal-carbs').fill('45');
  await page.getByTestId('meal-save').click();
  await expect(page.getByTestId('meal-marker')).toBeVisible();
};

test('Acceptance 6: a meal saved at a reading has a marker and a 45 g sample at that time', async ({ page }) => {
  await addMealAtNoon(page);
  await page.getByTestId('meal-row').click();
  await expect(page.getByTestId('framed-meal').locator('img')).toBeInViewport({ ratio: 1 });
  await openApp(page, DAY);
  await tapMiddleOf(page, 'meal-marker');
  await expect(page.getByTestId('meal-reading')).toHaveText('135 mg/dLReading of Mon 22 Jan 2024, 12:00');
  await expect(page.getByTestId('meal-note')).toHaveValue('Pasta');
  await expect(page.getByTestId('meal-carbs')).toHaveValue('45');
  await expect(page.getByRole('img', { name: 'Photo of the meal' })).toHaveJSProperty('naturalWidth', 1024);
  await expect.poll(() => carbSamples(page)).toEqual([[NOON, 45]]);
});

test('Acceptance 7: deleting the meal removes its marker and its sample', async ({ page }) => {
  await addMealAtNoon(page);
  await tapMiddleOf(page, 'meal-marker');
  await page.getByTestId('meal-delete').click();
  await page.getByTestId('dialog-cancel').click();
  await expect.poll(() => carbSamples(page)).toEqual([[NOON, 45]]);
  await page.getByTestId('meal-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('period-title')).toBeVisible();
  await expect(page.getByTestId('meal-marker')).toHaveCount(0);
  await openApp(page, DAY);
  await expect(page.getByTestId('stat-count')).toHaveText('95');
  await expect(page.getByTestId('meal-marker')).toHaveCount(0);
  await expect.poll(() => carbSamples(page)).toEqual([]);
});
