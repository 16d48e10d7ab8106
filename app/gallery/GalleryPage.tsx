import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { GalleryList } from '@/features/meals/gallery/GalleryList';
import { timeline } from '@/features/timeline/timeline.store';
import type { PageProps } from '../routes';

export const GalleryPage = ({ navigation }: PageProps<'Gallery'>) => (
  <Page
    title="Gallery"
    onBack={navigation.goBack}
    scrolls={false}
    footer={<ActionButton testID="open-bulk-add" label="Add photos" onPress={() => navigation.navigate('BulkAdd')} />}
  >
    <GalleryList
      onOpen={({ id }) => navigation.navigate('MealEditor', { mealId: id })}
      onShowOnTimeline={({ id, time }) => {
        timeline().showMoment(time, { kind: 'meals', ids: [id] });
        navigation.popTo('Timeline');
      }}
    />
  </Page>
);
