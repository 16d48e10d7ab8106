import { randomUUID } from 'expo-crypto';
import { decodeCloudFile, encodeCloudFile, isValidEntry, MAX_FILE_BYTES, type BadEntry } from './cloud-file';
import { CloudFailure, type CloudFile, type CloudFolder, type ListedFile } from './cloud/cloud.types';
import { holdsAll, mergeEntries, winsOver } from './merge';
import type { SyncFactStore } from './sync-facts';
import type { CloudEntry, NoteSync, SkipReason, Stamp } from './sync.types';

type Contents = { entries: Map<string, CloudEntry>; bad: BadEntry[] };
type ReadFile = CloudFile & { contents: Contents };

const entriesOf = (files: ReadFile[]) => mergeEntries(files.map(({ contents }) => contents.entries.values()));

// Of equal files every device keeps the same one, so that two never remove each other's.
const byPreference = (a: CloudFile, b: CloudFile) =>
  Number(Boolean(a.heldBack)) - Number(Boolean(b.heldBack)) || (a.id < b.id ? -1 : 1);

const readContents = async (folder: CloudFolder, { id, bytes }: ListedFile): Promise<Contents | SkipReason> => {
  if (bytes > MAX_FILE_BYTES) return 'too-large';
  const text = await folder.read(id);
  const decoded = text === null ? 'not-downloaded' : decodeCloudFile(text);
  if (typeof decoded === 'string') return decoded;
  return {
    entries: mergeEntries([decoded.filter((entry) => 'id' in entry)]),
    bad: decoded.filter((entry) => 'bad' in entry),
  };
};

/** A file's bad entries that no good version has replaced. Their file stays, as it may be their only copy. */
const unreplaced = ({ contents }: ReadFile, good: Map<string, CloudEntry>) =>
  contents.bad.filter(({ stamp }) => !stamp || stamp.updatedAt > (good.get(stamp.id)?.updatedAt ?? -1));

/** Keeps the notes in write-once files that each hold every entry. */
export const createNoteSync = (folder: CloudFolder, facts: SyncFactStore): NoteSync => {
  // Held until a push succeeds, so that a retry downloads nothing twice.
  let pulled: ReadFile[] = [];
  // The files that cannot be merged away. They never change, so they are no reason for another pull.
  let leftInPlace: string[] = [];

  /** Makes one file hold `all` in place of `merged`, and gives its id. */
  const replaceFiles = async (merged: ReadFile[], all: CloudEntry[]) => {
    const keeper =
      merged.sort(byPreference).find(({ contents }) => !contents.bad.length && holdsAll(contents.entries, all)) ??
      (await folder.create(`notes-${randomUUID()}.json`, encodeCloudFile(all)));
    // Until the keeper is in the cloud, it replaces only files that never got there either.
    for (const file of merged) {
      if (file.id !== keeper.id && (!keeper.heldBack || file.heldBack)) await folder.remove(file.id);
    }
    if (keeper.heldBack) throw new CloudFailure(keeper.heldBack);
    return keeper.id;
  };

  return {
    async status() {
      const { account } = await folder.status();
      return account === null ? { state: 'off' } : { state: 'on', account, lastSyncAt: facts.get('lastSyncAt') };
    },

    async isUnchanged() {
      const syncedFile = facts.get('syncedFile');
      if (syncedFile === null) return false;
      const expected = [syncedFile, ...leftInPlace].filter(Boolean);
      const files = await folder.list();
      return files.length === expected.length && files.every(({ id }) => expected.includes(id));
    },

    async pull() {
      const known = new Map(pulled.splice(0).map(({ id, contents }) => [id, contents]));
      await facts.set('syncedFile', null);
      leftInPlace = [];
      const skipped: SkipReason[] = [];
      for (const file of await folder.list()) {
        const contents = known.get(file.id) ?? (await readContents(folder, file));
        if (typeof contents !== 'string') {
          pulled.push({ ...file, contents });
          continue;
        }
        skipped.push(contents);
        if (contents !== 'not-downloaded') leftInPlace.push(file.id);
      }
      return { entries: [...entriesOf(pulled).values()], skipped };
    },

    async push(entries) {
      const all = entriesOf(pulled);
      const here: Stamp[] = [];
      for (const entry of entries.filter((ours) => winsOver(ours, all.get(ours.id)))) {
        if (isValidEntry(entry)) all.set(entry.id, entry);
        else here.push({ id: entry.id, updatedAt: entry.updatedAt });
      }
      const staying = pulled.filter((file) => unreplaced(file, all).length);
      const merged = pulled.filter((file) => !staying.includes(file));
      await facts.set('syncedFile', all.size || merged.length ? await replaceFiles(merged, [...all.values()]) : '');
      leftInPlace.push(...staying.map(({ id }) => id));
      pulled = [];
      // Several files may hold the same bad entry.
      const inCloud = new Set(staying.flatMap((file) => unreplaced(file, all)).map((bad) => bad.stamp?.id ?? bad));
      return { here, inCloud: inCloud.size };
    },
  };
};
