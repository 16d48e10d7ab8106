import { ActionButton } from '@/components/ActionButton';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import type { ImportModel } from '@/features/exchange/import.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { palette } from '@/styles/tokens';
import { CardHeading } from './CardHeading';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportCounts } from './ImportCounts';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';
import { UnfinishedImportNotice } from './UnfinishedImportNotice';

type ImportCardProps = { model: ImportModel; disabled: boolean; onDone: () => void };

export const ImportCard = ({ model, disabled, onDone }: ImportCardProps) => {
  const { job, pick, retry, cancel } = model;
  const locale = usePhoneLocale();
  const running = job?.state === 'parsing' || job?.state === 'writing';
  return (
    <Panel>
      <CardHeading>Import</CardHeading>
      <UnfinishedImportNotice except={job?.fingerprint ?? undefined} />
      {!job && (
        <Words color={palette.quiet}>
          Add records from a CSV file of up to 50 MB, exported by this app, Dexcom Clarity or LibreView. You see the
          counts before anything is saved.
        </Words>
      )}
      {job?.fileName ? <Words weight="medium">{job.fileName}</Words> : null}
      {running && (
        <JobProgress
          label={job.state === 'parsing' ? 'Checking the file' : 'Writing to the health store'}
          job={job}
          onCancel={cancel}
          cancelID="import-cancel"
        />
      )}
      {job?.state === 'preview' && (
        <>
          {job.dateReadings ? (
            <DateOrderQuestion readings={job.dateReadings} disabled={disabled} onChoose={model.chooseDateOrder} />
          ) : (
            <ImportPreview job={job} disabled={disabled} onConfirm={model.confirm} onEmpty={model.setEmpty} />
          )}
          <ActionButton testID="import-cancel" kind="outline" label="Cancel" onPress={cancel} />
        </>
      )}
      {job?.state === 'done' && <ImportSummary job={job} onDone={onDone} />}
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
      {job?.state === 'failed' && !job.remedy && job.rowsTotal > 0 && <ImportCounts job={job} />}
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
