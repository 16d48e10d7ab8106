import { shareAsync } from 'expo-sharing';
import { newOutgoingFile } from './cache-folders';
import type { DraftFile } from './files.types';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const createDraftFile = (): DraftFile => {
  const file = newOutgoingFile('draft.csv');
  file.create();
  return {
    append: (text) => file.write(text, { append: true }),
    finish(name) {
      file.rename(name);
      return { name, share: () => shareAsync(file.uri, CSV) };
    },
    discard: () => file.delete(),
  };
};
