import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AmberNotice } from '@/components/AmberNotice';
import { useMealCount } from '@/features/meals/meals.vm';
import { explain } from '@/lib/errors';
import { usePreferences } from '@/lib/preferences';
import { useSyncService } from './sync.service';

/** Where sync waits to be connected, offers it from the first meal until the person answers. */
export const SyncOffer = () => {
  const { cloud, isUndecided, turnOn, decline } = useSyncService();
  const undecided = useStore(usePreferences().values, isUndecided);
  const { data: mealCount } = useMealCount(undecided);
  const answer = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  if (!cloud || !undecided || !mealCount || answer.isPending) return null;
  return (
    <AmberNotice
      compact
      testID="sync-offer"
      message={
        answer.error
          ? `${cloud.name} was not connected. ${explain(answer.error)}`
          : `Your meals are only on this phone. Keep a copy in your ${cloud.name}?`
      }
      action={{ label: 'Connect', onPress: () => answer.mutate(turnOn) }}
      onDismiss={() => answer.mutate(decline)}
    />
  );
};
