import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const BulkAddPage = ({ navigation }: PageProps<'BulkAdd'>) => (
  <Page title="BulkAdd" onBack={navigation.goBack}>
    {null}
  </Page>
);
