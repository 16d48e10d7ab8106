import { useQuery } from '@tanstack/react-query';
import { resolveSteps, walkingSlots } from '@/features/activity/steps';
import { distinctWorkouts, LONGEST_WORKOUT } from '@/features/activity/workouts';
import { useShownHealth } from '@/features/health/reader.vm';
import { useMealsBetween } from '@/features/meals/meals.vm';
import { LONGEST_DAY } from '@/lib/time/local-clock';
import { MINUTE, widenSpan, type Span } from '@/lib/time/span';
import { followLateData } from './lateness';

const NONE: never[] = [];

/** The steps, workouts and meals of a day and both its neighbours. Each is read apart, and can fail alone. */
export const useDayOverlays = (day: Span) => {
  const { reader, queryKey } = useShownHealth();
  const reach = widenSpan(day, LONGEST_DAY);
  const { from, to } = reach;
  // Structural sharing keeps the old object when a read finds nothing new, so that nothing is drawn again.
  const refreshing = { ...followLateData(reach, MINUTE), structuralSharing: true };
  const steps = useQuery({
    queryKey: [...queryKey, 'steps', from, to],
    queryFn: async () => {
      // A day's total can start before the reach, and what it adds depends on shorter samples beyond it.
      const record = resolveSteps(await reader.query('steps', from - LONGEST_DAY, to + LONGEST_DAY), Date.now());
      return { record, slots: walkingSlots(record) };
    },
    ...refreshing,
  });
  const workouts = useQuery({
    queryKey: [...queryKey, 'workouts', from, to],
    queryFn: async () =>
      distinctWorkouts(await reader.query('workout', from - LONGEST_WORKOUT, to)).filter(({ end }) => end >= from),
    ...refreshing,
  });
  const meals = useMealsBetween(reach);

  const failed = Object.entries({ steps, workouts, meals }).filter(([, read]) => read.isError);
  return {
    steps: steps.isError ? undefined : steps.data?.record,
    slots: steps.data?.slots ?? NONE,
    workouts: workouts.data ?? NONE,
    meals: meals.data ?? NONE,
    isPending: [steps, workouts, meals].some((read) => read.isPending),
    failures: failed.map(([name]) => name),
    retry: () => failed.forEach(([, read]) => void read.refetch()),
  };
};
