const { readFile } = require('node:fs/promises');
const { expect } = require('@playwright/test');

exports.glucoseRow = (time, mgdl) => `glucose,${time},${time},${mgdl},mg/dL,,Sensor`;

/** Readings five minutes apart from 1 January 2021, written as the app exports them in UTC. */
exports.sensorRows = (count) =>
  Array.from({ length: count }, (_, index) => {
    const time = new Date(Date.UTC(2021, 0, 1) + index * 300_000).toISOString().replace('.000Z', '+00:00');
    return exports.glucoseRow(time, 70 + (index % 120));
  });

exports.expectCounts = async (page, { fresh, skipped, invalid }) => {
  for (const [name, count] of Object.entries({ new: fresh, skipped, invalid })) {
    await expect(page.getByTestId(`import-${name}`)).toHaveText(count.toLocaleString('en-GB'));
  }
};

/** Runs the export as the form stands, and gives the downloaded file's rows without the header. */
exports.exportRows = async (page) => {
  const download = page.waitForEvent('download');
  await page.getByTestId('export-run').click();
  return (await readFile(await (await download).path(), 'utf8')).split('\n').slice(1, -1);
};
