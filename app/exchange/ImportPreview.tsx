import { ActionButton } from '@/components/ActionButton';
import { Words } from '@/components/Words';
import type { ImportJob } from '@/features/exchange/import-job';
import type { ImportModel } from '@/features/exchange/import.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateSpanLabel } from '@/lib/time/labels';
import { palette } from '@/styles/tokens';
import { FindingList } from './FindingList';
import { HeldBackTypes } from './HeldBackTypes';
import { ImportCounts } from './ImportCounts';

type ImportPreviewProps = {
  job: ImportJob;
  disabled: boolean;
  onConfirm: () => void;
  onEmpty: ImportModel['setEmpty'];
};

export const ImportPreview = ({ job, disabled, onConfirm, onEmpty }: ImportPreviewProps) => {
  const locale = usePhoneLocale();
  const hasNothingNew = !job.rowsNew && !job.heldBack.length;
  return (
    <>
      {job.format && job.dates && (
        <Words testID="import-format">
          {job.format.name} file, {dateSpanLabel(job.dates, locale)}.{' '}
          {job.format.isVendors ? 'Times are read in' : 'Times carry their own offset, and show in'} {locale.zone}.
        </Words>
      )}
      <ImportCounts job={job} />
      {job.unknownWorkouts > 0 && (
        <Words color={palette.quiet}>
          Unknown workout types are kept as “other”. This file has {countOf(job.unknownWorkouts, 'such row', locale)}.
        </Words>
      )}
      {job.findings.length > job.heldBack.length && (
        <>
          <Words color={palette.quiet}>
            The health store showed these records for the file’s dates. If it holds more, allow this app to read them
            first, or they will be doubled.
          </Words>
          <FindingList findings={job.findings} />
        </>
      )}
      {job.heldBack.length > 0 && <HeldBackTypes job={job} onEmpty={onEmpty} />}
      <Words color={palette.quiet}>
        {hasNothingNew
          ? 'This file has nothing new for the health store.'
          : 'New rows go to the health store, where other apps can read them. Nothing is overwritten or deleted.'}
      </Words>
      <ActionButton
        testID="import-confirm"
        label={hasNothingNew ? 'Finish' : `Import ${countOf(job.rowsNew, 'row', locale)}`}
        disabled={disabled || (!job.rowsNew && !hasNothingNew)}
        onPress={onConfirm}
      />
    </>
  );
};
