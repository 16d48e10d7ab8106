import { ActionButton } from '@/components/ActionButton';
import { Words } from '@/components/Words';
import type { ImportJob } from '@/features/exchange/import.store';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { palette } from '@/styles/tokens';
import { FindingList } from './FindingList';
import { ImportCounts } from './ImportCounts';

type ImportPreviewProps = { job: ImportJob; disabled: boolean; onConfirm: () => void; onCancel: () => void };

export const ImportPreview = ({ job, disabled, onConfirm, onCancel }: ImportPreviewProps) => {
  const locale = usePhoneLocale();
  return (
    <>
      <ImportCounts job={job} />
      {job.unknownWorkouts > 0 && (
        <Words color={palette.quiet}>
          Unknown workout types are kept as “other”. This file has {countOf(job.unknownWorkouts, 'such row', locale)}.
        </Words>
      )}
      {job.findings.length > 0 && (
        <>
          <Words color={palette.quiet}>
            The health store showed these records for the file’s dates. If it holds more, allow this app to read them
            first, or they will be doubled.
          </Words>
          <FindingList findings={job.findings} />
        </>
      )}
      <Words color={palette.quiet}>
        {job.rowsNew
          ? 'New rows go to the health store, where other apps can read them. Nothing is overwritten or deleted.'
          : 'This file has nothing new for the health store.'}
      </Words>
      <ActionButton
        testID="import-confirm"
        label={job.rowsNew ? `Import ${countOf(job.rowsNew, 'row', locale)}` : 'Finish'}
        disabled={disabled}
        onPress={onConfirm}
      />
      <ActionButton testID="import-cancel" kind="outline" label="Cancel" onPress={onCancel} />
    </>
  );
};
