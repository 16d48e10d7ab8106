import { randomUUID } from 'expo-crypto';
import { decodeCloudFile, encodeCloudFile } from './cloud-file';
import { CloudFailure, type CloudFile, type CloudFolder } from './cloud/cloud.types';
import { holdsAll, mergeEntries } from './merge';
import type { SyncFactStore } from './sync-facts';
import type { CloudEntry, NoteSync, SkipReason } from './sync.types';

type ReadFile = CloudFile & { entries: Map<string, CloudEntry> };

const entriesOf = (files: ReadFile[]) => files.map(({ entries }) => entries.values());

// Of equal files every device keeps the same one, so that two never remove each other's.
const byPreference = (a: CloudFile, b: CloudFile) =>
  Number(Boolean(a.heldBack)) - Number(Boolean(b.heldBack)) || (a.id < b.id ? -1 : 1);

/** Keeps the notes in write-once files that each hold every entry. */
export const createNoteSync = (folder: CloudFolder, facts: SyncFactStore): NoteSync => {
  let pulled: ReadFile[] = [];

  return {
    async status() {
      const { account } = await folder.status();
      return account === null ? { state: 'off' } : { state: 'on', account, lastSyncAt: facts.get('lastSyncAt') };
    },

    async isUnchanged() {
      const syncedFile = facts.get('syncedFile');
      if (syncedFile === null) return false;
      const files = await folder.list();
      return files.length === 1 && files[0].id === syncedFile;
    },

    async pull() {
      pulled = [];
      await facts.set('syncedFile', null);
      const skipped: SkipReason[] = [];
      for (const file of await folder.list()) {
        const text = await folder.read(file.id);
        const decoded = text === null ? 'not-downloaded' : decodeCloudFile(text);
        if (typeof decoded === 'string') skipped.push(decoded);
        else pulled.push({ ...file, entries: mergeEntries([decoded]) });
      }
      return { entries: [...mergeEntries(entriesOf(pulled)).values()], skipped };
    },

    async push(entries) {
      const merged = pulled.splice(0).sort(byPreference);
      const all = [...mergeEntries([...entriesOf(merged), entries]).values()];
      if (!all.length) return;
      const keeper =
        merged.find((file) => holdsAll(file.entries, all)) ??
        (await folder.create(`notes-${randomUUID()}.json`, encodeCloudFile(all)));
      // Until the keeper is in the cloud, it replaces only files that never got there either.
      for (const file of merged) {
        if (file.id !== keeper.id && (!keeper.heldBack || file.heldBack)) await folder.remove(file.id);
      }
      if (keeper.heldBack) throw new CloudFailure(keeper.heldBack);
      await facts.set('syncedFile', keeper.id);
    },
  };
};
