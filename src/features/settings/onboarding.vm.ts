import { usePreference } from '@/lib/preferences';

export const useOnboardingDone = () => usePreference<boolean>('onboardingDone', false);
