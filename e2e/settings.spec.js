const { expect, test } = require('@playwright/test');
const { version } = require('../package.json');
const { openApp, seriousAxeFindings } = require('./support/app');
const { storedRows } = require('./support/database-file');
const { openSettingsWithKeptEdits } = require('./support/kept-edits');

test('the browser build says that sync is off, and offers no dead button', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('sync-status')).toContainText('Sync off — notes stay on this device');
  await expect(page.getByTestId('delete-all-notes')).toContainText('There are no notes');
  await expect(page.getByRole('button')).toHaveText([/.*/, /^About/]);
  await expect(page.getByTestId('app-version')).toContainText(version);
  expect(await seriousAxeFindings(page)).toEqual([]);

  await page.getByTestId('open-about').press('Enter');
  await expect(page.getByTestId('privacy-notice')).toContainText('not a medical device');
  await expect(page.getByTestId('data-places')).toContainText('The app never uploads them');
  expect(await seriousAxeFindings(page)).toEqual([]);
});

test('the unit survives a reload', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('unit-mgdl')).toBeChecked();
  await page.getByTestId('unit-mmol').click();
  await expect(page.getByTestId('unit-mmol')).toBeChecked();
  await openApp(page);
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('unit-mmol')).toBeChecked();
});

test('a kept edit of a deleted meal can be restored, and "Delete all app notes" asks first', async ({ page }) => {
  await openSettingsWithKeptEdits(page);
  await page.getByTestId('open-conflicts').click();
  await expect(page.getByTestId('conflict')).toHaveCount(2);
  expect(await seriousAxeFindings(page)).toEqual([]);
  await page.getByTestId('conflict').filter({ hasText: 'The meal was deleted' }).getByText('Restore').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('conflict')).toHaveCount(1);
  await page.getByRole('button', { name: 'Back' }).click();

  const liveNotes = () => storedRows(page, 'SELECT note FROM meals WHERE NOT deleted ORDER BY note');
  await page.getByTestId('delete-all-notes').click();
  await expect(page.getByRole('dialog')).toContainText('Delete 2 meals and 1 kept edit?');
  await page.getByTestId('dialog-cancel').click();
  expect(await liveNotes()).toEqual([['An apple before the walk'], ['Lentil soup']]);

  await page.getByTestId('delete-all-notes').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('delete-all-notes')).toContainText('There are no notes');
  expect(await liveNotes()).toEqual([]);
  expect(await storedRows(page, 'SELECT * FROM sync_conflicts')).toEqual([]);
});

test('a double tap on Drop only asks', async ({ page }) => {
  await openSettingsWithKeptEdits(page);
  await page.getByTestId('open-conflicts').click();
  await page
    .getByRole('button', { name: 'Drop' })
    .first()
    .evaluate(async (drop) => {
      drop.click();
      let confirm;
      while (!(confirm = document.querySelector('[data-testid=dialog-confirm]')))
        await new Promise(requestAnimationFrame);
      const { x, y, width, height } = confirm.getBoundingClientRect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    });
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByTestId('conflict')).toHaveCount(2);
});
