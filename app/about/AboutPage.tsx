import { Page } from '@/components/Page';
import { PrivacyNotice } from '../onboarding/PrivacyNotice';
import type { PageProps } from '../routes';
import { VersionLine } from '../settings/VersionLine';
import { DataPlaces } from './DataPlaces';

export const AboutPage = ({ navigation }: PageProps<'About'>) => (
  <Page title="About" onBack={navigation.goBack}>
    <PrivacyNotice />
    <DataPlaces />
    <VersionLine />
  </Page>
);
