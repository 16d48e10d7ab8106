import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { ReadingsCalendar } from '@/features/timeline/cards/ReadingsCalendar';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import type { DateKey } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { PageProps } from '../routes';

export const CalendarPage = ({ navigation }: PageProps<'Calendar'>) => {
  const today = useClock((clock) => clock.today);
  const pick = (date: DateKey) => {
    useTimelineStore.getState().showDay(date);
    navigation.goBack();
  };
  return (
    <Page
      title="Calendar"
      modal
      onBack={navigation.goBack}
      action={<ActionButton testID="calendar-today" kind="link" label="Today" onPress={() => pick(today)} />}
    >
      <ReadingsCalendar onPick={pick} />
    </Page>
  );
};
