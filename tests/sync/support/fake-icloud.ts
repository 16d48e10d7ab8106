const listed = ([name, text]) => ({ name, bytes: Buffer.byteLength(text) });

/** iCloud as its documentation describes it: files leave a device, and reach another, some time after they are asked for. */
export const createFakeICloud = () => {
  const devices = [];
  const icloud = {
    full: false,
    uploaded: new Map(),

    /** Lets the system finish its uploads and downloads. */
    settle() {
      for (const { outbox, wanted, downloaded } of devices) {
        for (const name of wanted) downloaded.add(name);
        if (icloud.full) continue;
        for (const [name, text] of outbox) icloud.uploaded.set(name, text);
        outbox.clear();
      }
    },

    /** The Swift module on one more device. */
    addDevice() {
      const device = { outbox: new Map(), wanted: new Set(), downloaded: new Set() };
      devices.push(device);
      return {
        account: async () => 'aWRlbnRpdHk=',
        list: async () => [
          ...[...icloud.uploaded].map((file) => ({ ...listed(file), uploaded: true, overQuota: false })),
          ...[...device.outbox].map((file) => ({ ...listed(file), uploaded: false, overQuota: icloud.full })),
        ],
        async read(name) {
          device.wanted.add(name);
          return device.downloaded.has(name) ? (device.outbox.get(name) ?? icloud.uploaded.get(name) ?? null) : null;
        },
        async create(name, text) {
          device.outbox.set(name, text);
          device.downloaded.add(name);
        },
        async remove(name) {
          device.outbox.delete(name);
          icloud.uploaded.delete(name);
        },
      };
    },
  };
  return icloud;
};
