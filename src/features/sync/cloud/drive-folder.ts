import type { CloudFolder, ListedFile } from './cloud.types';
import { requestDrive, type DriveTokens } from './drive-request';

export type DriveAccount = DriveTokens & Pick<CloudFolder, 'status'>;

type FilePage = { files?: { id: string; size?: string }[]; nextPageToken?: string };

/** The app-data folder of a Google Drive. Names there are not unique, so files are addressed by id. */
export const createDriveFolder = (baseUrl: string, account: DriveAccount): CloudFolder => {
  const filesUrl = `${baseUrl}/drive/v3/files`;
  const fileUrl = (id: string) => `${filesUrl}/${encodeURIComponent(id)}`;

  return {
    status: () => account.status(),

    async list() {
      const query = new URLSearchParams({ spaces: 'appDataFolder', fields: 'nextPageToken,files(id,size)' });
      const files: ListedFile[] = [];
      // A page may be empty before the end.
      for (;;) {
        const page: FilePage = JSON.parse((await requestDrive(account, `${filesUrl}?${query}`)).text);
        files.push(...(page.files ?? []).map(({ id, size }) => ({ id, bytes: Number(size ?? 0) })));
        if (!page.nextPageToken) return files;
        query.set('pageToken', page.nextPageToken);
      }
    },

    async read(id) {
      const reply = await requestDrive(account, `${fileUrl(id)}?alt=media`, { carriesFile: true, mayBeGone: true });
      return reply.status === 404 ? null : reply.text;
    },

    // A resumable upload takes a file of any size, where a multipart one stops at 5 MB.
    async create(name, text) {
      const { location } = await requestDrive(account, `${baseUrl}/upload/drive/v3/files?uploadType=resumable`, {
        method: 'POST',
        body: JSON.stringify({ name, mimeType: 'application/json', parents: ['appDataFolder'] }),
      });
      if (!location?.startsWith(`${baseUrl}/`)) throw new Error('Drive gave no upload address of its own.');
      const reply = await requestDrive(account, location, { method: 'PUT', body: text, carriesFile: true });
      const { id }: { id?: string } = JSON.parse(reply.text);
      if (!id) throw new Error('Drive did not confirm the upload.');
      return { id };
    },

    async remove(id) {
      await requestDrive(account, fileUrl(id), { method: 'DELETE', mayBeGone: true });
    },
  };
};
