import { useQuery } from '@tanstack/react-query';
import { aroundMeal } from '@/features/glucose/rules/around';
import { buildTrace, TRACE_MARGIN } from '@/features/glucose/rules/trace';
import { useShownHealth } from '@/features/health/reader.vm';
import { widenSpan } from '@/lib/time/span';

/** The reading that the timeline gives for a meal's time, or null. */
export const useMealReading = (time: number, readingId: string | null) => {
  const { reader, queryKey } = useShownHealth();
  return useQuery({
    queryKey: [...queryKey, 'meal-reading', time, readingId],
    queryFn: async () => {
      const { from, to } = widenSpan({ from: time, to: time }, TRACE_MARGIN);
      const trace = buildTrace(await reader.query('glucose', from, to), Date.now());
      // The id only settles a tie, since an import gives ids to other readings.
      const tapped = trace.readings.find((reading) => reading.id === readingId && reading.time === time);
      return tapped ?? aroundMeal(trace, time, Date.now()).before;
    },
    gcTime: 0,
  });
};
