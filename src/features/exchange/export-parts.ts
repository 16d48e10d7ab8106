import type { DraftFile } from '@/lib/files/files.types';
import { HEADER } from './csv/format';
import { createCsvWriter } from './csv/writer';
import type { Entry } from './entry';

/** The files of one export. A section that would take a file past `maxBytes` begins the next. */
export const createExportParts = (createDraft: () => DraftFile, maxBytes: number) => {
  const write = createCsvWriter();
  const drafts: DraftFile[] = [];
  let room = 0;
  return {
    add(section: Entry[]) {
      const { text, bytes } = write(section);
      if (bytes > room) {
        drafts.push(createDraft());
        drafts[drafts.length - 1].append(`${HEADER}\n`);
        room = maxBytes - HEADER.length - 1;
      }
      drafts[drafts.length - 1].append(text);
      room -= bytes;
    },
    finish: (stem: string) =>
      drafts.map((draft, index) =>
        draft.finish(drafts.length > 1 ? `${stem}-part-${index + 1}-of-${drafts.length}.csv` : `${stem}.csv`),
      ),
    discard: () => drafts.forEach((draft) => draft.discard()),
  };
};
