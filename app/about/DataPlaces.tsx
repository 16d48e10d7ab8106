import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { STORE_WORDS } from '@/features/health/store-words';
import { useSyncService } from '@/features/sync/sync.service';
import { NoticePoint } from '../onboarding/NoticePoint';

export const DataPlaces = () => {
  const { cloud } = useSyncService();
  const syncing = cloud
    ? `With sync on, a copy goes to a private folder in your own ${cloud.name}. iPhones sync with iPhones, and Android with Android.`
    : 'This version of the app has no cloud sync.';
  return (
    <Panel testID="data-places">
      <Words role="heading" size="figure" weight="bold" maxScale={1.4}>
        What goes where
      </Words>
      <NoticePoint glyph="pulse-outline" title="Glucose, steps and workouts">
        {`They stay in ${STORE_WORDS.name}. The app never uploads them.`}
      </NoticePoint>
      <NoticePoint glyph="restaurant-outline" title="Meals">
        {`Their times, notes and carbs are kept on this device, and the carbs in ${STORE_WORDS.name} too. ${syncing}`}
      </NoticePoint>
      <NoticePoint glyph="image-outline" title="Photos">
        They stay on this device. A meal holds only a reference to its photo.
      </NoticePoint>
      <NoticePoint glyph="share-outline" title="Exports and charts">
        They go only where you send them.
      </NoticePoint>
    </Panel>
  );
};
