const { expect, test } = require('@playwright/test');
const { openApp, seriousAxeFindings } = require('./support/app');
const { filesHold, storedRows, truncateDatabaseFile } = require('./support/database-file');
const { choosePhotos, photoFiles } = require('./support/photos');

const startMeal = async (page, note) => {
  await page.getByTestId('add-meal').click();
  await page.getByTestId('meal-note').fill(note);
};

const save = async (page) => {
  await page.getByTestId('meal-save').click();
  await expect(page.getByTestId('passing-note')).toHaveText('Meal saved');
};

test('a reload opens though the database is busy', async ({ page }) => {
  await openApp(page);
  await page.workers()[0].evaluate(() => {
    setTimeout(() => {
      for (const end = Date.now() + 20_000; Date.now() < end;);
    });
  });
  await page.reload();
  await expect(page.getByTestId('period-title')).toBeVisible();
});

test('a truncated database is kept, and the app starts afresh', async ({ page }) => {
  await openApp(page);
  await truncateDatabaseFile(page, 10_000);
  await page.goto('/');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('app-error')).toContainText('data file is damaged');
  expect(await seriousAxeFindings(page)).toEqual([]);
  await page.getByRole('button', { name: 'Start afresh' }).click();
  await startMeal(page, 'Pasta');
  await save(page);
  await openApp(page);
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('delete-all-notes')).toContainText('1 meal and the damaged data file');
  expect(await filesHold(page, 'glucose-timeline.db')).toBe(true);
});

// Runs in the database's worker. The browser's own quota applies only once an open file's reserve is spent.
const fillStorage = () => {
  const { prototype } = self.FileSystemSyncAccessHandle;
  const { write } = prototype;
  self.freeStorage = () => void (prototype.write = write);
  prototype.write = function (bytes, { at }) {
    if (at + bytes.length > Math.max(this.getSize(), self.spareBytes)) throw new DOMException('', 'QuotaExceededError');
    return write.call(this, bytes, { at });
  };
};

test('full storage is named, and the draft saves once there is room', async ({ page }) => {
  await openApp(page);
  await startMeal(page, 'Pasta');
  const [worker] = page.workers();
  // There is room for the journal, so the photo fails in the middle of its commit.
  await worker.evaluate(() => (self.spareBytes = 60_000));
  await worker.evaluate(fillStorage);
  await choosePhotos(page, 'meal-photo-choose', await photoFiles(page, [null]));
  await expect(page.getByText('No photo was added.')).toContainText('storage is full');
  await worker.evaluate(() => (self.spareBytes = 0));
  await page.getByTestId('meal-save').click();
  await expect(page.getByTestId('meal-failure')).toContainText('storage is full');
  await worker.evaluate(() => self.freeStorage());
  await save(page);
  expect(await storedRows(page, 'SELECT note FROM meals')).toEqual([['Pasta']]);
});

test('"Delete all app notes" leaves neither a note nor a photo copy in the files', async ({ page }) => {
  const traces = () => Promise.all(['Marzipan', 'data:image/jpeg'].map((text) => filesHold(page, text)));
  await openApp(page);
  await startMeal(page, 'Marzipan');
  await choosePhotos(page, 'meal-photo-choose', await photoFiles(page, ['2024-01-22 12:00']));
  await page.getByTestId('meal-photo-remove').waitFor();
  await save(page);
  expect(await traces()).toEqual([true, true]);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('delete-all-notes').filter({ hasText: '1 meal' }).click();
  await expect(page.getByRole('dialog')).toContainText('Delete 1 meal and 1 copied photo?');
  await page.getByTestId('dialog-confirm').click();
  await page.getByText('There are no notes').waitFor();
  expect(await traces()).toEqual([false, false]);
});
