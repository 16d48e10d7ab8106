import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { Panel } from '@/components/Panel';
import { FailureView } from '@/components/StateViews';
import { Words } from '@/components/Words';
import type { ExportModel } from '@/features/exchange/export.vm';
import { HistoryHint } from '@/features/health/HistoryHint';
import { useSampleData } from '@/features/health/sample.vm';
import { palette } from '@/styles/tokens';
import { CardHeading } from './CardHeading';
import { ExportForm } from './ExportForm';
import { ExportSummary } from './ExportSummary';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';

type ExportCardProps = { model: ExportModel; disabled: boolean };

export const ExportCard = ({ model, disabled }: ExportCardProps) => {
  const { job } = model;
  const sampleShows = useSampleData().reader !== null;
  return (
    <Panel>
      <CardHeading>Export</CardHeading>
      <Words color={palette.quiet}>Save records as a CSV file. Meals, notes and photos are not in it.</Words>
      {sampleShows && <AmberNotice message="Sample data is not exported." />}
      <ExportForm choices={model.choices} errors={model.errors} onChange={model.choose} />
      {/* The outcome takes the button's place, so it is in view. */}
      {job?.state === 'empty' && (
        <FailureView
          testID="export-empty"
          title="Nothing to export"
          detail="No records were found. Try other dates or kinds, or check that this app may read them."
        />
      )}
      {job?.state === 'failed' && (
        <JobFailure testID="export-error" title="No file was written" detail={job.error} remedy={job.remedy} />
      )}
      {job?.state === 'done' && job.shareError && (
        <AmberNotice message={`The file was not shared. ${job.shareError}`} />
      )}
      {job?.state === 'done' && <ExportSummary result={job} disabled={disabled} onShare={model.shareAgain} />}
      {(job?.state === 'done' || job?.state === 'empty') && <HistoryHint span={model.span} />}
      {job?.state === 'writing' ? (
        <JobProgress label="Writing the file" job={job} onCancel={model.cancel} cancelID="export-cancel" />
      ) : (
        <ActionButton testID="export-run" label="Export CSV" disabled={disabled || !model.canRun} onPress={model.run} />
      )}
    </Panel>
  );
};
