import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const MealEditorPage = ({ navigation }: PageProps<'MealEditor'>) => (
  <Page title="MealEditor" onBack={navigation.goBack}>
    {null}
  </Page>
);
