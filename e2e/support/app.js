const { existsSync } = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');

/** Opens the app, through the first-launch notice if it shows. `search` is such as `?view=day&date=2024-01-22`. */
exports.openApp = async (page, search = '') => {
  await page.goto(`/${search}`);
  const notice = page.getByTestId('onboarding-continue');
  const title = page.getByTestId('period-title');
  await notice.or(title).waitFor();
  if (await notice.isVisible()) await notice.click();
  await title.waitFor();
};

exports.csvFile = (rows) => ({
  name: 'records.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(['type,start,end,value,unit,workout_type,source', ...rows].join('\n')),
});

/** From the timeline to the import preview. `file` is a path or a `csvFile`. */
exports.pickCsv = async (page, file) => {
  await page.getByTestId('open-exchange').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-pick').click();
  await (await chooser).setFiles(file);
};

/** Imports a file and returns to the timeline. */
exports.importCsv = async (page, file) => {
  await exports.pickCsv(page, file);
  await page.getByTestId('import-confirm').click({ timeout: 300_000 });
  await page.getByTestId('import-done').click({ timeout: 600_000 });
  await page.getByTestId('period-title').waitFor();
};

/** The path of a real trace in TRACES_DIR, or undefined where that folder is absent. */
exports.tracePath = (name) => [path.resolve(process.env.TRACES_DIR ?? 'traces', name)].find(existsSync);

/** The browser build follows the root font size as a phone follows its text size. Call before `openApp`. */
exports.setTextScale = (page, scale) =>
  page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size}px }`);
    document.adoptedStyleSheets.push(sheet);
  }, 16 * scale);

exports.seriousAxeFindings = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`);
};
