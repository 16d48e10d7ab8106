import type { CloudFolder, ListedFile } from './cloud.types';

type ICloudItem = { name: string; bytes: number; uploaded: boolean; overQuota: boolean };

/** The functions of `modules/icloud-notes`. */
export type ICloudNotesModule = {
  account(): Promise<string | null>;
  list(): Promise<ICloudItem[]>;
  read(name: string): Promise<string | null>;
  create(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
};

const fileOf = ({ name, bytes, uploaded, overQuota }: ICloudItem): ListedFile =>
  uploaded ? { id: name, bytes } : { id: name, bytes, heldBack: overQuota ? 'storage-full' : 'uploading' };

export const createICloudFolder = (native: ICloudNotesModule): CloudFolder => ({
  status: async () => ({ account: (await native.account()) ?? null }),
  list: async () => (await native.list()).map(fileOf),
  read: async (id) => (await native.read(id)) ?? null,
  async create(name, text) {
    await native.create(name, text);
    return { id: name, heldBack: 'uploading' };
  },
  remove: (id) => native.remove(id),
});
