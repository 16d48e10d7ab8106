import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const AboutPage = ({ navigation }: PageProps<'About'>) => (
  <Page title="About" onBack={navigation.goBack}>
    {null}
  </Page>
);
