import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Engine } from './database';

const NAME = 'glucose-timeline.db';

const folderUri = () => `file://${defaultDatabaseDirectory}`;

// Inside the database's folder, so that it is left out of the backup with it.
const damagedFolder = () => new Directory(folderUri(), 'damaged');

// Every opening counts towards one native connection, which closes with the last.
const openings: SQLiteDatabase[] = [];

export const openEngine = async (): Promise<Engine> => {
  const engine = await openDatabaseAsync(NAME);
  openings.push(engine);
  return engine;
};

/** Keeps the present file untouched, so that the next opening starts a new one. */
export const setFileAside = async () => {
  for (const engine of openings.splice(0)) await engine.closeAsync();
  const place = new Directory(damagedFolder(), String(Date.now()));
  place.create({ intermediates: true });
  for (const name of [NAME, `${NAME}-journal`]) {
    const file = new File(folderUri(), name);
    if (file.exists) await file.move(place);
  }
};

export const hasFilesSetAside = () => damagedFolder().exists;

export const deleteFilesSetAside = async () => {
  if (hasFilesSetAside()) damagedFolder().delete();
};
