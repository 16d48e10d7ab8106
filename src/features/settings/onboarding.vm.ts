import { useMutation } from '@tanstack/react-query';
import { useAccessRequest } from '@/features/health/access.vm';
import { usePreference } from '@/lib/preferences';

export const ONBOARDING_DONE = 'onboardingDone';

export const useOnboardingDone = () => usePreference<boolean>(ONBOARDING_DONE, false);

/** Asks for health access, then moves on whatever came of it: the timeline explains missing access, and asks again. */
export const useFinishOnboarding = () => {
  const [, setDone] = useOnboardingDone();
  const request = useAccessRequest();
  return useMutation({
    mutationFn: async () => {
      await Promise.allSettled([request.mutateAsync()]);
      await setDone(true);
    },
  });
};
