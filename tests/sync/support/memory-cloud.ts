import { CloudFailure } from '@/features/sync/cloud/cloud.types';

/** The in-memory stand-in for a personal cloud. Devices that share one are on the same account. */
export const createMemoryCloud = () => {
  let lastId = 0;
  const check = () => {
    if (cloud.problem) throw new CloudFailure(cloud.problem);
  };
  const cloud = {
    account: 'first',
    /** While set, every call but `status` fails with it. */
    problem: null,
    files: new Map(),
    folder: {
      status: async () => ({ account: cloud.account }),
      async list() {
        check();
        return [...cloud.files].map(([id, text]) => ({ id, bytes: Buffer.byteLength(text) }));
      },
      async read(id) {
        check();
        return cloud.files.get(id) ?? null;
      },
      async create(_name, text) {
        check();
        const id = `file-${++lastId}`;
        cloud.files.set(id, text);
        return { id };
      },
      async remove(id) {
        check();
        cloud.files.delete(id);
      },
    },
  };
  return cloud;
};
