import { Page } from '@/components/Page';
import { FailureView, MessageView, WaitingView } from '@/components/StateViews';
import { Words } from '@/components/Words';
import { useConflicts } from '@/features/sync/conflicts.vm';
import { explain } from '@/lib/errors';
import { palette } from '@/styles/tokens';
import type { PageProps } from '../routes';
import { ConflictCard } from './ConflictCard';

export const ConflictsPage = ({ navigation }: PageProps<'Conflicts'>) => {
  const { data: conflicts, isError, error, refetch } = useConflicts();
  return (
    <Page title="Conflicting edits" onBack={navigation.goBack}>
      {isError && <FailureView title="The kept edits could not be read" detail={explain(error)} onRetry={refetch} />}
      {!conflicts && !isError && <WaitingView label="Reading the kept edits" />}
      {conflicts?.length === 0 && (
        <MessageView title="No conflicting edits" detail="There is nothing left to restore or drop." />
      )}
      {conflicts?.length ? (
        <Words color={palette.quiet}>
          These meals were changed on two devices at once. The later change is in use, and the other is kept here.
        </Words>
      ) : null}
      {conflicts?.map((conflict) => (
        <ConflictCard key={conflict.key} conflict={conflict} />
      ))}
    </Page>
  );
};
