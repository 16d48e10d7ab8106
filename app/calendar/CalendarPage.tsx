import { useEffect, useState } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { timeline } from '@/features/timeline/timeline.store';
import type { DateKey } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import type { PageProps } from '../routes';
import { ReadingsCalendar } from './ReadingsCalendar';

/** The page shows the choice for this long, and so takes the second tap of a double-tap itself. */
const LINGER_MS = 350;

export const CalendarPage = ({ navigation: { goBack } }: PageProps<'Calendar'>) => {
  const today = useClock((clock) => clock.today);
  const [hasPicked, setPicked] = useState(false);
  useEffect(() => {
    const timer = hasPicked ? setTimeout(goBack, LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hasPicked, goBack]);

  const pick = (date: DateKey) => {
    timeline().openDay(date);
    setPicked(true);
  };
  return (
    <Page
      title="Calendar"
      modal
      onBack={goBack}
      action={<ActionButton testID="calendar-today" kind="link" label="Today" onPress={() => pick(today)} />}
    >
      <ReadingsCalendar onPick={pick} />
    </Page>
  );
};
