import { ActionButton } from '@/components/ActionButton';
import { FailureView } from '@/components/StateViews';
import type { Remedy } from '@/features/exchange/failure';
import { useHealthStore } from '@/features/health/health.context';

type JobFailureProps = { title: string; detail: string; remedy: Remedy; onRetry?: () => void; testID: string };

export const JobFailure = ({ remedy, onRetry, ...message }: JobFailureProps) => {
  const health = useHealthStore();
  return (
    <>
      <FailureView {...message} onRetry={remedy ? onRetry : undefined} />
      {remedy === 'access' && (
        <ActionButton kind="outline" label="Change health access" onPress={() => health.openSettings()} />
      )}
    </>
  );
};
