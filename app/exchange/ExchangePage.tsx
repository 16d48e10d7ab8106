import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const ExchangePage = ({ navigation }: PageProps<'Exchange'>) => (
  <Page title="Exchange" onBack={navigation.goBack}>
    {null}
  </Page>
);
