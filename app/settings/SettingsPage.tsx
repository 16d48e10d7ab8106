import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const SettingsPage = ({ navigation }: PageProps<'Settings'>) => (
  <Page title="Settings" onBack={navigation.goBack}>
    {null}
  </Page>
);
