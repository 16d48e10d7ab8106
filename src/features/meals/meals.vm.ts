import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '@/lib/database/database';
import { useOnForeground } from '@/lib/foreground';
import { readAgain } from '@/lib/read-again';
import type { Span } from '@/lib/time/span';
import { readMealsBetween } from './meals.repository';
import { useMealService, type MealService } from './meals.service';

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

export const useMealCount = (enabled: boolean) =>
  useQuery({ queryKey: [MEAL_QUERIES, 'count'], queryFn: useMealService().count, enabled });

export const CARB_FAILURES_QUERY = [MEAL_QUERIES, 'carb-failures'];

/** Refreshes the screens after each change, and keeps trying the carbs that wait. */
export const useMealUpkeep = (service: MealService | undefined) => {
  const cache = useQueryClient();
  useEffect(() => {
    if (!service) return;
    const stops = [
      service.onChange(() => readAgain(cache, [MEAL_QUERIES])),
      service.carbs.onFailuresChange(() => readAgain(cache, CARB_FAILURES_QUERY)),
      service.carbs.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [service, cache]);
  useOnForeground(() => void service?.carbs.settle());
};
