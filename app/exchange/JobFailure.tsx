import { ActionButton } from '@/components/ActionButton';
import { FailureView } from '@/components/StateViews';
import { useHealthStore } from '@/features/health/health.context';

type JobFailureProps = { title: string; detail: string; needsAccess: boolean; onRetry?: () => void; testID: string };

export const JobFailure = ({ needsAccess, ...failure }: JobFailureProps) => {
  const health = useHealthStore();
  return (
    <>
      <FailureView {...failure} />
      {needsAccess && (
        <ActionButton kind="outline" label="Change health access" onPress={() => health.openSettings()} />
      )}
    </>
  );
};
