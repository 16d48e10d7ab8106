import { ActionButton } from '@/components/ActionButton';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import type { ImportModel } from '@/features/exchange/import.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { palette } from '@/styles/tokens';
import { CardHeading } from './CardHeading';
import { ImportCounts } from './ImportCounts';
import { ImportPreview } from './ImportPreview';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';
import { UnfinishedImportNotice } from './UnfinishedImportNotice';

type ImportCardProps = { model: ImportModel; disabled: boolean; onDone: () => void };

export const ImportCard = ({ model: { job, pick, retry, confirm, cancel }, disabled, onDone }: ImportCardProps) => {
  const locale = usePhoneLocale();
  const running = job?.state === 'parsing' || job?.state === 'writing';
  return (
    <Panel>
      <CardHeading>Import</CardHeading>
      {!job && <UnfinishedImportNotice />}
      {!job && (
        <Words color={palette.quiet}>
          Add glucose, steps and workouts from a CSV file of up to 50 MB. You see the counts before anything is saved.
        </Words>
      )}
      {job?.fileName ? <Words weight="medium">{job.fileName}</Words> : null}
      {running && (
        <JobProgress
          label={job.state === 'parsing' ? 'Checking the file' : 'Writing to the health store'}
          share={job.progress}
          onCancel={cancel}
          cancelID="import-cancel"
        />
      )}
      {job?.state === 'preview' && (
        <ImportPreview job={job} disabled={disabled} onConfirm={confirm} onCancel={cancel} />
      )}
      {job?.state === 'done' && (
        <>
          <Words role="alert" testID="import-result">
            Import finished: {countOf(job.rowsWritten, 'row', locale)} added.
          </Words>
          <ImportCounts job={job} />
          <ActionButton testID="import-done" label="Done" onPress={onDone} />
        </>
      )}
      {job?.state === 'failed' && (
        <JobFailure
          testID="import-error"
          title={job.rowsWritten ? 'Import stopped' : 'Nothing was imported'}
          detail={
            job.rowsWritten
              ? `${job.error} Written so far: ${countLabel(job.rowsWritten, locale)} of ${countOf(job.rowsNew, 'row', locale)}. Importing the file again adds the rest.`
              : `${job.error}`
          }
          remedy={job.remedy}
          onRetry={retry}
        />
      )}
      {!running && (
        <ActionButton
          testID="import-pick"
          kind={job ? 'link' : 'solid'}
          label={job ? 'Choose another file' : 'Choose a CSV file'}
          disabled={disabled}
          onPress={pick}
        />
      )}
    </Panel>
  );
};
