import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { STORE_WORDS } from '@/features/health/store-words';
import { useFinishOnboarding } from '@/features/settings/onboarding.vm';
import { explain } from '@/lib/errors';
import { palette } from '@/styles/tokens';
import { NoticePoint } from './NoticePoint';
import { PrivacyNotice } from './PrivacyNotice';

export const OnboardingPage = () => {
  const finish = useFinishOnboarding();
  return (
    <Page
      title="Glucose Timeline"
      notices={finish.isError && <AmberNotice message={`The app could not go on. ${explain(finish.error)}`} />}
      footer={
        <ActionButton
          testID="onboarding-continue"
          label="Continue"
          disabled={finish.isPending}
          onPress={() => finish.mutate()}
        />
      }
    >
      <Words size="title" color={palette.quiet}>
        See your glucose beside your walks, workouts and meals.
      </Words>
      <PrivacyNotice />
      <Panel>
        <NoticePoint glyph="heart-outline" title="Your health data">
          {STORE_WORDS.request}
        </NoticePoint>
      </Panel>
    </Page>
  );
};
