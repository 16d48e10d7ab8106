import { Page } from '@/components/Page';
import type { PageProps } from '../routes';

export const GalleryPage = ({ navigation }: PageProps<'Gallery'>) => (
  <Page title="Gallery" onBack={navigation.goBack}>
    {null}
  </Page>
);
