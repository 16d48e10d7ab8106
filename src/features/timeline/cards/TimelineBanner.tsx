import { SegmentedChoice } from '@/components/SegmentedChoice';
import { PeriodBanner } from '@/ui-kit/PeriodBanner';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';

const VIEWS = [
  { value: 'day', label: 'Day', testID: 'view-day' },
  { value: 'week', label: 'Week', testID: 'view-week' },
  { value: 'month', label: 'Month', testID: 'view-month' },
] as const;

type TimelineBannerProps = { view: TimelineView; width: number; onCalendar: () => void };

export const TimelineBanner = ({ view: { heading, unit, periods }, width, onCalendar }: TimelineBannerProps) => {
  const { step, showPlace } = useTimelineStore.getState();
  return (
    <PeriodBanner
      {...heading}
      width={width}
      controls={{ unit, hasNext: periods.next !== null, onStep: step, onCalendar }}
    >
      <SegmentedChoice
        label="View"
        options={VIEWS}
        value={unit}
        onChange={(next) => showPlace({ unit: next, date: useTimelineStore.getState().date })}
      />
    </PeriodBanner>
  );
};
