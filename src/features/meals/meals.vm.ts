import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '@/lib/database/database';
import { useOnForeground } from '@/lib/foreground';
import type { Span } from '@/lib/time/span';
import { readMealsBetween } from './meals.repository';
import type { MealService } from './meals.service';

/** Every cached read of meals has a query key that starts with this, and is refreshed after any change. */
export const MEAL_QUERIES = 'meals';

/** The meals in a span, oldest first. */
export const useMealsBetween = ({ from, to }: Span) => {
  const database = useDatabase();
  return useQuery({
    queryKey: [MEAL_QUERIES, 'between', from, to],
    queryFn: () => readMealsBetween(database, { from, to }),
  });
};

/** Refreshes the screens after each change, and tries waiting carbs again at launch and on return to the app. */
export const useMealUpkeep = (service: MealService | undefined) => {
  const cache = useQueryClient();
  useEffect(() => {
    void service?.retryCarbs();
    return service?.onChange(async () => {
      // A first read that is still under way would otherwise be kept, though it began before the change.
      await cache.cancelQueries({ queryKey: [MEAL_QUERIES] });
      await cache.invalidateQueries({ queryKey: [MEAL_QUERIES] });
    });
  }, [service, cache]);
  useOnForeground(() => void service?.retryCarbs());
};
