import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShownHealth } from '@/features/health/reader.vm';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import { DAY, type Span } from '@/lib/time/span';

/** Of each kind of read, so many stay cached once they are off screen, if together they cover no more time than this. */
const SPARE = { reads: 6, time: 190 * DAY };

/** `kind` starts the key of each query, and the span that it read comes next. */
const beyondSpare = (queries: Query[], kind: unknown[]) => {
  const newestFirst = queries.filter((query) => !query.getObserversCount()).reverse();
  let time = 0;
  return newestFirst.filter(({ queryKey }, index) => {
    const [from, to] = queryKey.slice(kind.length) as number[];
    time += to - from;
    return index >= SPARE.reads || time > SPARE.time;
  });
};

/** Drops all but the newest reads that are off screen, so that memory stops growing while one pages through years. */
export const useBoundedCache = ({ from, to }: Span) => {
  const cache = useQueryClient().getQueryCache();
  const [health, source] = useShownHealth().queryKey;
  useEffect(() => {
    const kinds = [...['period', 'steps', 'workouts'].map((kind) => [health, source, kind]), [MEAL_QUERIES, 'between']];
    for (const kind of kinds) {
      for (const query of beyondSpare(cache.findAll({ queryKey: kind }), kind)) cache.remove(query);
    }
  }, [cache, health, source, from, to]);
};
