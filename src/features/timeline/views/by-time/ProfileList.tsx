import { HALF_HOUR_MINUTES } from '@/features/glucose/rules/profile';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { timeOnDate, type DateKey } from '@/lib/time/calendar';
import { useDeferredValue } from 'react';
import { timeline } from '../../timeline.store';
import type { PartProps } from '../../view.types';
import { bandLabel } from '../../wording/period-wording';
import { Comparison } from '../daily-ranges/Comparison';
import { DaysList } from '../daily-ranges/DaysList';
import { RangesList } from '../daily-ranges/RangesList';
import { halfHourLabel } from './profile-wording';
import { useChosenHalfHour, useProfile } from './profile.vm';

/** With a half hour selected, the days that were outside the band then come first, and each opens at that time. */
export const ProfileList = ({ shown, width }: PartProps) => {
  const { data, profile } = useProfile(shown.period);
  const chosen = useDeferredValue(useChosenHalfHour(profile));
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  if (!chosen || !data?.figures) return <RangesList shown={shown} width={width} />;

  const { below, above } = chosen.dates;
  const days = data.summaries.filter(({ date }) => below.includes(date) || above.includes(date));
  const openAtTime = (date: DateKey) =>
    timeline().showMoment(timeOnDate(date, 0, chosen.minute + HALF_HOUR_MINUTES / 2));
  return (
    <>
      <DaysList
        days={days}
        isLow={({ date }) => below.includes(date)}
        note={`${days.length ? 'Only those' : 'No day was'} outside ${bandLabel(display)} at ${halfHourLabel(chosen, locale)}.`}
        period={shown.period}
        width={width}
        onOpen={openAtTime}
      />
      <Comparison shown={shown} width={width} />
    </>
  );
};
