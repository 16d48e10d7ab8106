import { FailureView } from '@/components/StateViews';
import type { Remedy } from '@/features/exchange/failure';
import { OpenStoreSettings } from '@/features/health/OpenStoreSettings';

type JobFailureProps = { title: string; detail: string; remedy: Remedy; onRetry?: () => void; testID: string };

export const JobFailure = ({ remedy, onRetry, ...message }: JobFailureProps) => (
  <>
    <FailureView {...message} onRetry={remedy ? onRetry : undefined} />
    {remedy === 'access' && <OpenStoreSettings kind="outline" label="Change health access" />}
  </>
);
