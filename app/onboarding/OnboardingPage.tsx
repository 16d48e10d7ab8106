import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { Words } from '@/components/Words';
import { useOnboardingDone } from '@/features/settings/onboarding.vm';

export const OnboardingPage = () => {
  const [, setDone] = useOnboardingDone();
  return (
    <Page
      title="Glucose Timeline"
      footer={<ActionButton testID="onboarding-continue" label="Continue" onPress={() => setDone(true)} />}
    >
      <Words>Your data stays with you. This app is not a medical device and gives no medical advice.</Words>
    </Page>
  );
};
