import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';
import type { Photo, PhotoChoice, PhotoLibrary } from '../photo.types';

const SCHEMA = [
  `CREATE TABLE library_photos (id TEXT PRIMARY KEY, takenAt INTEGER, dataUri TEXT NOT NULL);
   CREATE INDEX library_photos_by_time ON library_photos (takenAt, id);`,
];

export type PhotoCopy = Photo & { dataUri: string };

/** Gives each chosen file in turn, or null for one that is no picture. */
type ChooseFiles = (multiple: boolean) => AsyncIterable<PhotoCopy | null>;

/** The browser's photo library. A page cannot return to a file, so it keeps a copy of each that is picked. */
export const openEmbeddedLibrary = async (database: Database, chooseFiles: ChooseFiles): Promise<PhotoLibrary> => {
  await migrate(database, 'browser-photos', SCHEMA);
  const select = (clauses: string, params: (string | number)[]) =>
    database.all<Photo>(`SELECT id, takenAt FROM library_photos ${clauses}`, params);
  const find = async (id: string) => (await select('WHERE id = ?', [id])).at(0) ?? null;

  return {
    // This library has no permissions to change, and only the app changes it.
    access: async () => 'full',
    widenAccess: async () => {},
    watch: () => () => {},

    takenBetween: ({ from, to }) => select('WHERE takenAt >= ? AND takenAt < ? ORDER BY takenAt, id', [from, to]),
    newest: (offset, limit) => select('ORDER BY takenAt DESC, id DESC LIMIT ? OFFSET ?', [limit, offset]),
    find,

    uriOf: async ({ id }) =>
      (await database.all<PhotoCopy>('SELECT dataUri FROM library_photos WHERE id = ?', [id]))[0].dataUri,

    copies: {
      count: async () =>
        (await database.all<{ count: number }>('SELECT count(*) AS count FROM library_photos'))[0].count,
      deleteAll: () => database.run('DELETE FROM library_photos'),
    },

    async pick(multiple) {
      const choice: PhotoChoice = { photos: [], unreadable: 0 };
      for await (const copy of chooseFiles(multiple)) {
        if (!copy) {
          choice.unreadable++;
          continue;
        }
        const { id, takenAt, dataUri } = copy;
        // A known photo keeps its first time: in another zone the same EXIF clock reads as another instant.
        const known = await find(id);
        if (!known) await database.run('INSERT INTO library_photos VALUES (?, ?, ?)', [id, takenAt, dataUri]);
        choice.photos.push(known ?? { id, takenAt });
      }
      return choice;
    },
  };
};
