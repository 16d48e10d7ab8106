import { download } from './download.web';
import type { DraftFile } from './files.types';

export const createDraftFile = (): DraftFile => {
  // Blobs live outside the JavaScript heap.
  const pieces: Blob[] = [];
  return {
    append: (text) => void pieces.push(new Blob([text])),
    finish: (name) => ({ name, share: async () => download(new Blob(pieces, { type: 'text/csv' }), name) }),
    discard: () => void pieces.splice(0),
  };
};
