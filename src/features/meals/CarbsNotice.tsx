import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showPassingNote } from '@/components/PassingNote';
import { useHealthStore } from '@/features/health/health.context';
import { STORE_WORDS } from '@/features/health/store-words';
import type { CarbFailure } from './carbs/carbs.repository';
import { useMealService } from './meals.service';
import { CARB_FAILURES_QUERY } from './meals.vm';

const MESSAGES: Record<CarbFailure, string> = {
  unwritten: 'Carbs not saved to Health — check permissions',
  undeleted: 'Deleted carbs are still in Health',
};

/** Shows until the health store takes each change of carbs, or until dismissed. */
export const CarbsNotice = () => {
  const { carbs } = useMealService();
  const health = useHealthStore();
  const { data: failures } = useQuery({ queryKey: CARB_FAILURES_QUERY, queryFn: carbs.failures });
  const [directing, setDirecting] = useState(false);
  const dismissal = useMutation({ mutationFn: carbs.dismissFailures });
  const opening = useMutation({
    mutationFn: () => health.openSettings(),
    onMutate: () => setDirecting(false),
    onError: () => showPassingNote('Open the settings from your home screen'),
  });
  if (!failures?.length) return null;
  return (
    <>
      <AmberNotice
        compact
        testID="carbs-notice"
        message={failures.map((failure) => MESSAGES[failure]).join('. ')}
        action={{ label: 'Permissions', onPress: () => setDirecting(true) }}
        onDismiss={() => dismissal.mutate()}
      />
      {directing && (
        <ConfirmDialog
          title="Allow access to carbs"
          detail={`Your meals are safe here, and the app keeps trying. ${STORE_WORDS.carbDirections}`}
          confirmLabel="Open settings"
          onConfirm={() => opening.mutate()}
          onCancel={() => setDirecting(false)}
        />
      )}
    </>
  );
};
