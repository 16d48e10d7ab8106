const { readFileSync } = require('node:fs');
const { expect, test } = require('@playwright/test');
const { csvFile, importCsv, openApp } = require('./support/app');
const { openSettingsWithKeptEdits } = require('./support/kept-edits');
const { photoFiles, previewPhotos } = require('./support/photos');

const VISITED = 'Onboarding Timeline Calendar MealEditor Gallery BulkAdd Exchange Settings Conflicts About'.split(' ');
/** A browser always has a picker of its own, and so never opens this. */
const ONLY_ON_PHONES = ['PhotoGrid'];

test('the tour below knows every screen', () => {
  const screens = [...readFileSync('app/AppNavigator.tsx', 'utf8').matchAll(/Screen\s+name="(\w+)"/g)];
  expect(screens.map(([, name]) => name).sort()).toEqual([...VISITED, ...ONLY_ON_PHONES].sort());
});

test("no request leaves the page's origin, on any screen", async ({ page, context, baseURL }) => {
  const { origin } = new URL(baseURL);
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await context.route(
    (url) => url.origin !== origin,
    (route) => route.abort(),
  );
  const tap = (id) => page.getByTestId(id).filter({ visible: true }).first().click();
  const download = (id) => Promise.all([page.waitForEvent('download'), tap(id)]);

  await openSettingsWithKeptEdits(page);
  await tap('open-conflicts');
  await page.getByTestId('conflict').first().waitFor();
  await tap('page-back');
  await tap('open-about');
  await page.getByTestId('data-places').waitFor();

  await openApp(page, '?view=day&date=2024-01-22');
  await importCsv(page, csvFile([0, 2, 4].map((minute) => `glucose,2024-01-22T12:0${minute}:00Z,,110,mg/dL,,Sensor`)));
  for (const view of ['view-month', 'view-week', 'view-day']) await tap(view);
  await download('share-chart');
  await tap('open-calendar');
  await tap('page-back');

  await tap('open-exchange');
  await tap('export-all');
  await download('export-run');
  await tap('page-back');

  await previewPhotos(page, await photoFiles(page, ['2024-01-22 12:05']));
  await tap('bulk-confirm');
  await tap('gallery-meal');
  await page.getByTestId('meal-note').fill('Lunch');
  await page.getByTestId('meal-carbs').fill('45');
  await tap('meal-save');
  await expect(page.getByTestId('meal-save')).toBeHidden();

  // The database's worker fetches its engine, so this shows that workers' requests are seen too.
  expect(urls).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(urls.filter((url) => !url.startsWith('data:') && new URL(url).origin !== origin)).toEqual([]);
});
