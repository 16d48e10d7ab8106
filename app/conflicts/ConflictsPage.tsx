import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const ConflictsPage = ({ navigation }: PageProps<'Conflicts'>) => (
  <Page title="Conflicts" onBack={navigation.goBack}>
    {null}
  </Page>
);
