import { Panel } from '@/components/Panel';
import { NoticePoint } from './NoticePoint';

export const PrivacyNotice = () => (
  <Panel testID="privacy-notice">
    <NoticePoint glyph="lock-closed-outline" title="Your data stays with you">
      Readings stay in this device’s health store. Meal notes stay on this device and, with sync on, in your own cloud
      storage. The app has no accounts, ads or tracking, and collects nothing.
    </NoticePoint>
    <NoticePoint glyph="information-circle-outline" title="Not medical advice">
      This app is not a medical device and gives no medical advice. Readings can arrive hours late, and there are no
      alerts. Do not base treatment on it.
    </NoticePoint>
  </Panel>
);
