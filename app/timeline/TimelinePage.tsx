import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { Words } from '@/components/Words';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dayOf, timeOnDate } from '@/lib/time/calendar';
import { dateLabel } from '@/lib/time/labels';
import type { PageProps } from '../routes';

export const TimelinePage = ({ navigation }: PageProps<'Timeline'>) => {
  const date = useTimelineStore((state) => state.date);
  const locale = usePhoneLocale();
  return (
    <Page title="Timeline">
      <Words testID="period-title">{dateLabel(dayOf(date).from, locale)}</Words>
      <ActionButton
        testID="add-meal"
        label="Add meal"
        onPress={() => navigation.navigate('MealEditor', { time: Math.min(Date.now(), timeOnDate(date, 12)) })}
      />
      <ActionButton testID="open-gallery" label="Gallery" onPress={() => navigation.navigate('Gallery')} />
      <ActionButton testID="open-exchange" label="Export/Import" onPress={() => navigation.navigate('Exchange')} />
      <ActionButton testID="open-settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Page>
  );
};
