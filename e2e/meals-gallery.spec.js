const { expect, test } = require('@playwright/test');
const { openApp, seriousAxeFindings } = require('./support/app');
const { cutDatabaseAt, editDatabaseFile, storedRows } = require('./support/database-file');
const { choosePhotos, photoFiles, previewPhotos, seedPhotoMeals } = require('./support/photos');

const SIX_TIMES = ['20 08:00', '22 19:30', '21 00:00', '20 23:59', '21 13:15', '22 07:45'].map(
  (end) => `2024-01-${end}`,
);

const mealCount = async (page) => (await storedRows(page, 'SELECT id FROM meals')).length;

const addPhotos = async (page, files) => {
  await previewPhotos(page, files);
  await page.getByTestId('bulk-confirm').click();
  await page.getByTestId('bulk-choose').waitFor({ state: 'hidden' });
};

const reopenGallery = async (page) => {
  await openApp(page);
  await page.getByTestId('open-gallery').click();
};

// The list reuses its rows, so their order on screen is not their order in the page.
const inReadingOrder = (items) =>
  items.evaluateAll((nodes) =>
    nodes
      .map((node) => ({ text: node.textContent, box: node.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ text }) => text),
  );

test.beforeEach(({ page }) => openApp(page));

test('Acceptance 9: six photos over three days become six meals under three days', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  await previewPhotos(page, await photoFiles(page, SIX_TIMES));
  await expect(page.getByTestId('bulk-item')).toHaveCount(6);
  await expect(page.getByTestId('bulk-item').first()).toContainText('Sat 20 Jan 202408:00');
  expect(await seriousAxeFindings(page)).toEqual([]);
  await page.getByRole('button', { name: 'Add 6 meals' }).click();

  const expectGroups = async () => {
    await expect
      .poll(() => inReadingOrder(page.getByTestId(/^gallery-(day|meal)$/)))
      .toEqual([
        'Mon 22 Jan 2024',
        '19:30',
        '07:45',
        'Sun 21 Jan 2024',
        '13:15',
        '00:00',
        'Sat 20 Jan 2024',
        '23:59',
        '08:00',
      ]);
    const widths = () =>
      page.locator('[data-testid=gallery-meal] img').evaluateAll((all) => all.map((image) => image.naturalWidth));
    await expect.poll(widths).toEqual(Array(6).fill(1024));
  };
  await expectGroups();
  await reopenGallery(page);
  await expectGroups();
  expect(await mealCount(page)).toBe(6);
  expect(await seriousAxeFindings(page)).toEqual([]);
});

test('an undated photo needs a time, a dropped one is left out, and a broken file is reported', async ({ page }) => {
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await previewPhotos(page, [...(await photoFiles(page, ['2024-01-22 08:00', null, '2024-01-22 09:00'])), broken]);
  await expect(page.getByText('1 file could not be read as a photo.')).toBeVisible();
  await expect(page.getByText('Needs time')).toBeVisible();
  await expect(page.getByTestId('bulk-confirm')).toBeDisabled();
  await page.getByRole('button', { name: 'Drop the photo of Mon 22 Jan 2024, 09:00' }).click();
  await page.getByTestId('bulk-time').fill('2999-01-22T13:00');
  await expect(page.getByText('Choose a time that is not in the future.')).toBeVisible();
  await expect(page.getByTestId('bulk-confirm')).toBeDisabled();
  await page.getByTestId('bulk-time').fill('2024-01-22T13:00');
  await page.getByRole('button', { name: 'Add 2 meals' }).click();
  await expect(page.getByTestId('gallery-meal')).toHaveText(['13:00', '08:00']);
  await expect(page.locator('[data-testid=gallery-meal] img')).toHaveCount(2);
});

test('adding the same photo twice makes one meal', async ({ page }) => {
  const [first, second] = await photoFiles(page, SIX_TIMES.slice(0, 2));
  await addPhotos(page, [first, { ...first, name: 'copy.jpg' }]);
  await page.getByTestId('open-bulk-add').click();
  await choosePhotos(page, 'bulk-choose', [first, second]);
  await expect(page.getByText('Left out 1 photo already in the gallery.')).toBeVisible();
  await page.getByRole('button', { name: 'Add 1 meal' }).evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByTestId('bulk-choose')).toBeHidden();
  await expect(page.getByTestId('gallery-meal')).toHaveCount(2);
  expect(await mealCount(page)).toBe(2);
});

test('a reload in the middle of a bulk add leaves no part of it, and adding again works', async ({ page }) => {
  const files = await photoFiles(page, SIX_TIMES);
  await previewPhotos(page, files);
  const cut = await cutDatabaseAt(page, 'INTO photos_picked_here');
  await page.getByTestId('bulk-confirm').click();
  await cut.reached();
  await reopenGallery(page);
  await expect(page.getByText('No meal photos yet.')).toBeVisible();
  await openApp(page);
  await addPhotos(page, files);
  expect(await mealCount(page)).toBe(6);
});

test('a photo opens its meal, and "Show on timeline" opens its day', async ({ page }) => {
  await addPhotos(page, await photoFiles(page, ['2024-01-21 13:15']));
  for (const [before, after] of [
    ['', '30'],
    ['30', '35'],
  ]) {
    await page.getByTestId('gallery-meal').click();
    await expect(page.getByTestId('meal-carbs')).toHaveValue(before);
    await page.getByTestId('meal-carbs').fill(after);
    await page.getByTestId('meal-save').click();
    await expect(page.getByTestId('gallery-meal')).toHaveText(`13:15 · ${after} g`);
  }
  await expect.poll(() => storedRows(page, 'SELECT grams FROM health_carbs')).toEqual([[35]]);
  await page.getByTestId('gallery-show').click();
  await expect(page.getByTestId('period-title')).toBeVisible();
  await expect(page.getByTestId('period-title')).toContainText('21 Jan 2024');
  await expect(page.getByTestId('framed-meal')).toContainText('35 g');
});

test('a missing photo shows the placeholder with its note and carbs, and is never fetched', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await addPhotos(page, await photoFiles(page, ['2024-01-21 13:15']));
  const address = new URL('/elsewhere.jpg', page.url());
  await editDatabaseFile(
    page,
    `UPDATE meals SET photoAssetId = '${address}', photoTakenAt = 1, note = 'Soup', carbsG = 20`,
  );
  await reopenGallery(page);
  await expect(page.getByTestId('gallery-meal')).toContainText('Photo not on this device13:15 · 20 gSoup');
  expect(await seriousAxeFindings(page)).toEqual([]);
  expect(requests).not.toContain(address.href);
});

test('a long gallery scrolls to its oldest meal, and keeps its place and few tiles through an edit', async ({
  page,
}) => {
  await seedPhotoMeals(page, 200);
  await reopenGallery(page);
  const tiles = page.getByTestId('gallery-meal');
  await tiles.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Meal 200', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await page.getByText('Meal 197', { exact: true }).click();
  await page.getByTestId('meal-note').fill('Edited');
  expect(await tiles.count()).toBeLessThan(40);
  await page.getByTestId('meal-save').click();
  await expect(tiles.getByText('Edited')).toBeInViewport();
  expect(await tiles.count()).toBeLessThan(40);
});
