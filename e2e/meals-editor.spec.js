const { expect, test } = require('@playwright/test');
const { openApp, seriousAxeFindings } = require('./support/app');
const { cutDatabaseAt, storedRows } = require('./support/database-file');
const { choosePhotos, photoFiles, previewPhotos } = require('./support/photos');

const NOON = Date.parse('2024-01-22T12:00Z');

const carbSamples = (page) => storedRows(page, 'SELECT time, grams FROM health_carbs');
const meals = (page) => storedRows(page, 'SELECT note, carbsG FROM meals WHERE NOT deleted');

const startMeal = async (page, carbs = '45') => {
  await page.getByTestId('add-meal').click();
  await page.getByTestId('meal-time').fill('2024-01-22T12:00');
  await page.getByTestId('meal-carbs').fill(carbs);
  await page.getByTestId('meal-note').fill('Pasta');
};

test.beforeEach(({ page }) => openApp(page));

test('two taps on Save make one meal and one sample, at a time with no reading', async ({ page }) => {
  await startMeal(page, '12,5');
  await expect(page.getByTestId('meal-reading')).toContainText('No reading within 15 min');
  await expect(page.getByText('Carbs are saved to the health store, where other apps can read them.')).toBeVisible();
  await page.getByTestId('meal-save').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByTestId('period-title')).toContainText('22 Jan 2024');
  await expect(page.getByTestId('meal-save')).toBeHidden();
  expect(await meals(page)).toEqual([['Pasta', 12.5]]);
  await expect.poll(() => carbSamples(page)).toEqual([[NOON, 12.5]]);
});

test('each wrong field says why, and nothing is saved or lost', async ({ page }) => {
  await startMeal(page, '501');
  await page.getByTestId('meal-note').fill('x'.repeat(501));
  await page.getByTestId('meal-time').fill('2999-01-01T00:00');
  await page.getByTestId('meal-save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /not in the future/,
    /from 0 to 500/,
    /500 characters/,
    'Not saved. Check the time, note and carbs.',
  ]);
  await expect(page.getByTestId('meal-note')).toHaveValue('x'.repeat(501));
  expect(await meals(page)).toEqual([]);
  expect(await seriousAxeFindings(page)).toEqual([]);
});

test('leaving asks first, but only with unsaved changes', async ({ page }) => {
  const close = page.getByRole('button', { name: 'Close' });
  await page.getByTestId('add-meal').click();
  await close.click();
  await startMeal(page);
  await close.click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('meal-note')).toHaveValue('Pasta');
  await close.click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('meal-save')).toBeHidden();
  expect(await meals(page)).toEqual([]);
});

test('photos within two hours are suggested, nearest first, and any photo can be used', async ({ page }) => {
  const times = ['09:59', '10:00', '12:10', '14:00', '14:01'].map((clock) => `2024-01-22 ${clock}`);
  const files = await photoFiles(page, times);
  await previewPhotos(page, files);
  await page.getByTestId('bulk-confirm').waitFor();
  await openApp(page);
  await startMeal(page);
  const suggestions = page.getByTestId('photo-option');
  await expect(suggestions).toHaveText(['12:10', '10:00', '14:00']);
  await suggestions.first().press('Enter');
  await expect(suggestions.first()).toBeChecked();
  expect(await seriousAxeFindings(page)).toEqual([]);
  await choosePhotos(page, 'meal-photo-choose', files[4]);
  await expect(suggestions.first()).not.toBeChecked();
  await page.getByTestId('meal-save').click();
  await expect.poll(() => storedRows(page, 'SELECT photoTakenAt FROM meals')).toEqual([[NOON + 121 * 60_000]]);
});

for (const [moment, statement, stored] of [
  ['before the meal is committed', 'COMMIT', false],
  ['between the meal and its sample', 'INSERT INTO health_carbs', true],
  ['between the sample and its id', 'SET healthCarbSampleId', true],
]) {
  test(`a reload ${moment} leaves ${stored ? 'one meal and one sample' : 'neither'}`, async ({ page }) => {
    await startMeal(page);
    const cut = await cutDatabaseAt(page, statement);
    await page.getByTestId('meal-save').click();
    await cut.reached();
    await openApp(page);
    await expect.poll(() => storedRows(page, 'SELECT * FROM carb_jobs')).toEqual([]);
    expect(await meals(page)).toEqual(stored ? [['Pasta', 45]] : []);
    expect(await carbSamples(page)).toEqual(stored ? [[NOON, 45]] : []);
  });
}
