import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { statsOf } from '@/features/glucose/rules/stats';
import { buildTrace, type Trace } from '@/features/glucose/rules/trace';
import type { MealEntry } from '@/features/meals/meal.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useClock } from '@/lib/time/clock.store';
import { spanLength, widenSpan, type Span } from '@/lib/time/span';
import { useFocusStore } from '../focus.store';
import { topLaneHeight } from '../geometry/day-layout';
import { timeScale } from '../geometry/time-scale';
import { useFrame } from '../frame.vm';
import type { ChartPageProps } from '../page.types';
import { useDayOverlays } from '../reads/overlays.vm';
import { usePeriodRead } from '../reads/reads.vm';
import { unionOf, ZOOM_REACH } from '../zoom';
import { DayChart } from './DayChart';
import { DayFocus, DayMeals } from './DayLanes';
import { DayTouchAreas } from './DayTouchAreas';

const NO_READINGS = buildTrace([], 0);

export type DayActions = {
  onPickReading: (reading: GlucoseReading) => void;
  onPickMeals: (meals: MealEntry[]) => void;
};

type DayPageProps = ChartPageProps &
  Partial<DayActions> & {
    /** The span and glucose on screen. A neighbour has none, and shows its whole day. */
    visible?: { zoom: Span | null; trace: Trace | undefined };
  };

type FollowsFingersProps = { resting: Span; follows: boolean; children: (span: Span) => ReactNode };

/** Draws its children again on each frame of a pinch or a pan, and nothing around them. */
const FollowsFingers = ({ resting, follows, children }: FollowsFingersProps) =>
  children(useFocusStore(({ draft }) => (follows && draft) || resting));

export const DayPage = ({ period: day, size, role, visible, onPickReading, onPickMeals }: DayPageProps) => {
  const own = usePeriodRead(day).data?.trace;
  const { steps, slots, workouts, meals } = useDayOverlays(day);
  const locale = usePhoneLocale();
  const now = useClock((clock) => Math.min(clock.now, day.to + ZOOM_REACH));
  const zoom = visible?.zoom ?? null;
  const trace = (visible ? visible.trace : own) ?? NO_READINGS;

  // The scale holds all that one gesture can bring into view, so it neither clips nor moves under the finger.
  const extremes = useMemo(
    () => statsOf(trace.readings, zoom ? unionOf(day, widenSpan(zoom, spanLength(zoom))) : day),
    [trace, day, zoom],
  );
  const frame = useFrame(size, topLaneHeight(size.fontSize), extremes);
  const resting = zoom ?? day;
  const isCurrent = role === 'current';
  const scene = { day, frame, scale: timeScale(frame, resting), zoomed: zoom !== null, trace, workouts, onPickReading };

  return (
    <View>
      <DayTouchAreas scene={scene} handles={isCurrent}>
        <FollowsFingers resting={resting} follows={isCurrent}>
          {(span) => <DayChart {...{ frame, span, day, trace, slots, workouts, now, locale }} handles={isCurrent} />}
        </FollowsFingers>
      </DayTouchAreas>
      <FollowsFingers resting={resting} follows={isCurrent}>
        {(span) => (
          <>
            <DayFocus {...{ frame, span, steps, workouts, role }} />
            <DayMeals {...{ frame, span, meals, role }} onPick={onPickMeals} />
          </>
        )}
      </FollowsFingers>
    </View>
  );
};
