const { openApp } = require('./app');
const { editDatabaseFile } = require('./database-file');

const NOON = Date.parse('2024-01-22T12:00Z');

/** The browser has no cloud to conflict with, so this stores a meal and two kept edits as sync would. Ends on Settings. */
exports.openSettingsWithKeptEdits = async (page) => {
  await openApp(page);
  await page.getByTestId('open-settings').click();
  await page.getByText('There are no notes').waitFor();
  const kept = (id, note, carbsG) =>
    JSON.stringify({ id, time: NOON, readingId: null, photoAssetId: null, photoTakenAt: null, note, carbsG });
  await editDatabaseFile(
    page,
    `INSERT INTO meals (id, time, note, carbsG, createdAt, updatedAt, deleted, syncState)
     VALUES ('lunch', ${NOON}, 'Lentil soup', 45, ${NOON}, ${NOON}, 0, 'synced');
     INSERT INTO sync_conflicts (json) VALUES ('${kept('snack', 'An apple before the walk', null)}'),
       ('${kept('lunch', 'Lentil soup with two slices of rye bread, then half a yoghurt', 72.5)}')`,
  );
  await openApp(page);
  await page.getByTestId('open-settings').click();
};
