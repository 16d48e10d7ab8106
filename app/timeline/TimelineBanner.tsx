import { memo } from 'react';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import type { Shown } from '@/features/timeline/shown.vm';
import { timeline } from '@/features/timeline/timeline.store';
import { datesLabel, hoursLabel } from '@/features/timeline/wording/period-wording';
import { isNight } from '@/features/timeline/zoom';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dayOf, type PeriodUnit } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { durationLabel } from '@/lib/time/labels';
import { spanLength } from '@/lib/time/span';
import { PeriodBanner } from '@/ui-kit/PeriodBanner';

const UNITS = [
  { value: 'day', label: 'Day', testID: 'view-day' },
  { value: 'week', label: 'Week', testID: 'view-week' },
  { value: 'month', label: 'Month', testID: 'view-month' },
] as const;

const UnitChoice = memo(function UnitChoice({ unit }: { unit: PeriodUnit }) {
  return <SegmentedChoice label="View" options={UNITS} value={unit} onChange={(next) => timeline().showPeriod(next)} />;
});

type TimelineBannerProps = { shown: Shown; width: number; onOpen: (page: 'Calendar') => void };

export const TimelineBanner = memo(function TimelineBanner({ shown, width, onOpen }: TimelineBannerProps) {
  const { unit, days, period, next, span, zoom } = shown;
  const { step, showDate } = timeline();
  const locale = usePhoneLocale();
  const today = dayOf(useClock((clock) => clock.today));
  const window = zoom && !isNight(zoom, period.days[0].date) ? zoom : null;
  const stride = window ? durationLabel(spanLength(window)) : zoom ? 'night' : days ? `${days} days` : unit;
  return (
    <PeriodBanner
      width={width}
      title={unit === 'day' && span.from >= today.from ? 'Today' : datesLabel(shown, span, locale)}
      subtitle={hoursLabel(zoom, locale)}
      buttons={[
        { testID: 'period-previous', glyph: 'chevron-back', label: `Previous ${stride}`, onPress: () => step(-1) },
        {
          testID: 'period-next',
          glyph: 'chevron-forward',
          label: `Next ${stride}`,
          disabled: window ? window.to >= today.to : !next,
          onPress: () => step(1),
        },
        {
          testID: 'period-today',
          glyph: 'play-skip-forward-outline',
          label: 'Today',
          disabled: !next && !zoom,
          onPress: () => showDate(today.date),
        },
        { testID: 'open-calendar', glyph: 'calendar-outline', label: 'Calendar', onPress: () => onOpen('Calendar') },
      ]}
    >
      <UnitChoice unit={unit} />
    </PeriodBanner>
  );
});
