import { useMutation, useQuery } from '@tanstack/react-query';
import { useSampleData } from '@/features/health/sample.vm';
import { readAllMeals } from '@/features/meals/meals.repository';
import { useMealService } from '@/features/meals/meals.service';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import { useDatabase } from '@/lib/database/database';
import { spanHolds, type Span } from '@/lib/time/span';

/** The meals that were logged while the sample showed, and the choice of what becomes of them. */
export const useSampleMeals = (wasShown: Span) => {
  const database = useDatabase();
  const service = useMealService();
  const { forget } = useSampleData();
  const { data: meals = [] } = useQuery({
    queryKey: [MEAL_QUERIES, 'logged-during', wasShown],
    async queryFn() {
      const all = await readAllMeals(database);
      const logged = all.filter(({ deleted, createdAt }) => !deleted && spanHolds(wasShown, createdAt));
      if (!logged.length) await forget();
      return logged;
    },
  });
  const deletion = useMutation({
    async mutationFn() {
      await service.removeMany(meals.map(({ id }) => id));
      await forget();
    },
  });
  return {
    count: deletion.isPending ? 0 : meals.length,
    failed: deletion.isError,
    remove: () => deletion.mutate(),
    keep: forget,
  };
};
