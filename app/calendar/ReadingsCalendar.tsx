import { useMemo, useState } from 'react';
import { AmberNotice } from '@/components/AmberNotice';
import { Words } from '@/components/Words';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { firstDateOf, periodOf, type DateKey } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { palette } from '@/styles/tokens';
import { MonthGrid } from '@/ui-kit/MonthGrid';
import { useBoundedCache } from '@/features/timeline/reads/bounded-cache.vm';
import { usePeriodRead } from '@/features/timeline/reads/reads.vm';
import { chosenDate, useTimeline } from '@/features/timeline/timeline.store';

/** A month of dates with a dot on those that have readings, from the same read as the month's bars. */
export const ReadingsCalendar = ({ onPick }: { onPick: (date: DateKey) => void }) => {
  const chosen = useTimeline(chosenDate);
  const today = useClock((clock) => clock.today);
  const locale = usePhoneLocale();
  const [month, setMonth] = useState(() => firstDateOf('month', chosen, locale.firstWeekday));
  const period = useMemo(() => periodOf('month', month, locale.firstWeekday), [month, locale]);
  const { data, isError, refetch } = usePeriodRead(period);
  useBoundedCache(period);
  return (
    <>
      <MonthGrid
        {...{ month, chosen, today, onPick }}
        dotted={data?.summaries.map(({ date }) => date) ?? []}
        onMonth={setMonth}
      />
      {isError ? (
        <AmberNotice
          message="The days with readings could not be read."
          action={{ label: 'Retry', onPress: refetch }}
        />
      ) : (
        <Words size="caption" color={palette.quiet} centered>
          {data ? 'A dot marks a day with readings.' : 'Looking for readings…'}
        </Words>
      )}
    </>
  );
};
