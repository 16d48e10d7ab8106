import { useKeepAwake } from 'expo-keep-awake';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { ProgressBar } from '@/components/ProgressBar';

type JobProgressProps = {
  label: string;
  job: { progress: number; waiting: boolean };
  onCancel: () => void;
  cancelID: string;
};

export const JobProgress = ({ label, job, onCancel, cancelID }: JobProgressProps) => {
  // A locked phone refuses health reads. A browser may not grant the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ProgressBar label={label} share={job.progress} />
      {job.waiting && (
        <AmberNotice
          testID="job-waiting"
          message="Waiting for the health store, which limits how fast apps may use it. This goes on by itself; keep the app open."
        />
      )}
      <ActionButton testID={cancelID} kind="outline" label="Cancel" onPress={onCancel} />
    </>
  );
};
