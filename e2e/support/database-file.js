const initSqlJs = require('sql.js');

// The browser's SQLite keeps each file under a random name, behind a 4 KB header that starts with the real one.
const accessFile = async (replacement) => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes('.db\0')) continue;
    if (!replacement) return new Uint8Array(await file.slice(4096).arrayBuffer());
    const writer = await handle.createWritable();
    await writer.write(new Blob([await file.slice(0, 4096).arrayBuffer(), replacement]));
    return writer.close();
  }
  throw new Error('The app has no database yet.');
};

const openCopy = async (page) => new (await initSqlJs()).Database(await page.evaluate(accessFile));

/** The rows that a query finds in the app's database file, each as a list. */
exports.storedRows = async (page, query) => (await openCopy(page)).exec(query)[0]?.values ?? [];

const rewriteFile = async (page, toBytes) => {
  await page.goto('/metadata.json');
  const bytes = toBytes(await openCopy(page));
  for (let tries = 1; ; tries++) {
    try {
      return await page.evaluate(accessFile, bytes);
    } catch (error) {
      // The closed page holds the file for a moment longer.
      if (tries === 50) throw error;
      await page.waitForTimeout(100);
    }
  }
};

/** Closes the app and runs statements on its database file. */
exports.editDatabaseFile = (page, statements) => rewriteFile(page, (copy) => copy.run(statements).export());

/** Closes the app and cuts its database file short. */
exports.truncateDatabaseFile = (page, length) => rewriteFile(page, (copy) => copy.export().slice(0, length));

/** Whether the text is anywhere in the browser's files, their free space included. */
exports.filesHold = (page, text) =>
  page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values())
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    return false;
  }, text);

/** The database gets nothing from the next statement that holds `text` on, as if the app were killed there. */
exports.cutDatabaseAt = async (page, text) => {
  await page.evaluate((marker) => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      window.databaseCut ||= Boolean(message.data?.source?.includes(marker));
      if (!window.databaseCut) send.call(this, message, ...rest);
    };
  }, text);
  return { reached: () => page.waitForFunction(() => window.databaseCut) };
};
