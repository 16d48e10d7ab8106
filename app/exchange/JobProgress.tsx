import { ActionButton } from '@/components/ActionButton';
import { ProgressBar } from '@/components/ProgressBar';

type JobProgressProps = { label: string; share: number; onCancel: () => void; cancelID: string };

export const JobProgress = ({ label, share, onCancel, cancelID }: JobProgressProps) => (
  <>
    <ProgressBar label={label} share={share} />
    <ActionButton testID={cancelID} kind="outline" label="Cancel" onPress={onCancel} />
  </>
);
