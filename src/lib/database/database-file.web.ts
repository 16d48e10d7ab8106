import { deleteDatabaseAsync } from 'expo-sqlite';
import { openBrowserEngine } from './engine.web';

// The browser's SQLite cannot move a file, so a new start takes a new name.
const IN_USE = 'database-in-use';
const SET_ASIDE = 'database-set-aside';

const nameInUse = () => localStorage.getItem(IN_USE) ?? 'glucose-timeline.db';

export const openEngine = () => openBrowserEngine(nameInUse());

export const hasFilesSetAside = () => localStorage.getItem(SET_ASIDE) !== null;

export const deleteFilesSetAside = async () => {
  const name = localStorage.getItem(SET_ASIDE);
  if (name) await deleteDatabaseAsync(name);
  localStorage.removeItem(SET_ASIDE);
};

export const setFileAside = async () => {
  // It has room for six files in all, so only the latest damaged one is kept.
  await deleteFilesSetAside();
  const damaged = nameInUse();
  localStorage.setItem(IN_USE, `glucose-timeline-${Date.now()}.db`);
  localStorage.setItem(SET_ASIDE, damaged);
};
