import { AmberNotice } from '@/components/AmberNotice';
import { useUnfinishedImports } from '@/features/exchange/unfinished-import.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { dateSpanLabel } from '@/lib/time/labels';

/** `except` is the fingerprint of the file in hand, whose job speaks for it. */
export const UnfinishedImportNotice = ({ except }: { except?: string }) => {
  const { notes, dismiss } = useUnfinishedImports();
  const locale = usePhoneLocale();
  const others = notes.filter(({ fingerprint }) => fingerprint !== except);
  return others.map((note) => {
    const { fingerprint, title, dates, rowsWritten, rowsNew } = note;
    const reached = rowsWritten
      ? `after at least ${countLabel(rowsWritten, locale)} of ${countOf(rowsNew, 'row', locale)}`
      : 'near its start';
    const covers = dates ? ` It covers ${dateSpanLabel(dates, locale)}.` : '';
    return (
      <AmberNotice
        key={fingerprint ?? title}
        testID="import-unfinished"
        message={`The import of ${title} stopped ${reached}.${covers} Import it again to finish.`}
        action={{ label: 'Dismiss', onPress: () => dismiss(note) }}
      />
    );
  });
};
