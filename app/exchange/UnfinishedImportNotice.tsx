import { AmberNotice } from '@/components/AmberNotice';
import { useUnfinishedImport } from '@/features/exchange/unfinished-import';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';

export const UnfinishedImportNotice = () => {
  const { unfinished, dismiss } = useUnfinishedImport();
  const locale = usePhoneLocale();
  if (!unfinished) return null;
  const { fileName, rowsWritten, rowsNew } = unfinished;
  const reached = rowsWritten
    ? `after at least ${countLabel(rowsWritten, locale)} of ${countOf(rowsNew, 'row', locale)}`
    : 'near its start';
  return (
    <AmberNotice
      testID="import-unfinished"
      message={`The import of ${fileName} stopped ${reached}. Import it again to finish.`}
      action={{ label: 'Dismiss', onPress: dismiss }}
    />
  );
};
