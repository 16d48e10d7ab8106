import type { Workout } from '@/features/activity/activity.types';
import type { StepRecord } from '@/features/activity/steps';
import type { MealEntry } from '@/features/meals/meal.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { Span } from '@/lib/time/span';
import { gaps } from '@/styles/tokens';
import { FocusOverlay } from '@/ui-kit/day/FocusOverlay';
import { MarkerLane } from '@/ui-kit/day/MarkerLane';
import { useFocusStore } from '../focus.store';
import { axisBox } from '../geometry/day-layout';
import { layoutFocus } from '../geometry/focus-layout';
import type { Frame } from '../geometry/frame';
import { mealMarkers, workoutMarkers } from '../geometry/markers';
import { timeScale } from '../geometry/time-scale';
import type { ChartPageProps } from '../page.types';
import { useTimelineStore } from '../timeline.store';
import { workoutWindow } from '../zoom';

type LaneProps = { frame: Frame; span: Span; role: ChartPageProps['role'] };

const zoomToWorkouts = ({ items }: { items: Workout[] }) => {
  const { showWorkout, zoomTo } = useTimelineStore.getState();
  if (items.length === 1) return showWorkout(items[0]);
  zoomTo(
    workoutWindow({
      start: Math.min(...items.map(({ start }) => start)),
      end: Math.max(...items.map(({ end }) => end)),
    }),
  );
};

/** The lane over the plot holds the readout or the workout markers, never both. */
export const DayFocus = ({
  frame,
  span,
  role,
  steps,
  workouts,
}: LaneProps & { steps?: StepRecord; workouts: Workout[] }) => {
  const locale = usePhoneLocale();
  const focus = useFocusStore((state) => (role === 'neighbour' ? null : state.focus));
  const scale = timeScale(frame, span);
  const handles = role === 'current';
  if (!focus) {
    return (
      <MarkerLane
        kind="workout"
        top={0}
        markers={workoutMarkers(workouts, scale, locale)}
        handles={handles}
        onPress={zoomToWorkouts}
      />
    );
  }
  const { top, height } = axisBox(frame);
  return (
    <FocusOverlay
      frame={frame}
      height={top + height}
      focus={layoutFocus(frame, scale, focus, steps, locale)}
      handles={handles}
    />
  );
};

export const DayMeals = ({
  frame,
  span,
  role,
  meals,
  onPick,
}: LaneProps & { meals: MealEntry[]; onPick?: (meals: MealEntry[]) => void }) => (
  <MarkerLane
    kind="meal"
    top={frame.bottom - gaps.xs}
    markers={mealMarkers(meals, timeScale(frame, span), usePhoneLocale())}
    handles={role === 'current'}
    onPress={({ items }) => onPick?.(items)}
  />
);
