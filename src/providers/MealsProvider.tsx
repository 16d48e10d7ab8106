import type { PropsWithChildren } from 'react';
import { useHealthStore } from '@/features/health/health.context';
import { MealServiceContext, openMealService } from '@/features/meals/meals.service';
import { useMealUpkeep } from '@/features/meals/meals.vm';
import { useDatabase } from '@/lib/database/database';
import { useOpened } from '@/lib/service-context';

export const MealsProvider = ({ children }: PropsWithChildren) => {
  const database = useDatabase();
  const health = useHealthStore();
  const meals = useOpened('meals', () => openMealService({ database, health }));
  useMealUpkeep(meals);
  if (!meals) return null;
  return <MealServiceContext value={meals}>{children}</MealServiceContext>;
};
