import { ActionButton } from '@/components/ActionButton';
import { AlertWords } from '@/components/AlertWords';
import { Words } from '@/components/Words';
import { TYPE_LABELS } from '@/features/exchange/access';
import type { ImportJob } from '@/features/exchange/import-job';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateLabel } from '@/lib/time/labels';
import { ImportCounts } from './ImportCounts';

export const ImportSummary = ({ job, onDone }: { job: ImportJob; onDone: () => void }) => {
  const locale = usePhoneLocale();
  const leftOut = job.heldBack.filter(({ type }) => !job.emptyTypes.includes(type));
  return (
    <>
      <AlertWords testID="import-result">{`Import finished: ${countOf(job.rowsWritten, 'row', locale)} added.`}</AlertWords>
      {leftOut.map(({ type, rows }) => (
        <Words key={type}>
          {TYPE_LABELS[type]}: {countOf(rows, 'row', locale)} left out.
        </Words>
      ))}
      <ImportCounts job={job} />
      <ActionButton
        testID="import-done"
        label={job.newest === null ? 'Done' : `Show ${dateLabel(job.newest, locale)}`}
        onPress={onDone}
      />
    </>
  );
};
