import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const CalendarPage = ({ navigation }: PageProps<'Calendar'>) => (
  <Page title="Calendar" onBack={navigation.goBack}>
    {null}
  </Page>
);
