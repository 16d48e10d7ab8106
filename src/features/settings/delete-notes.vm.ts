import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMealService } from '@/features/meals/meals.service';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import { CONFLICTS_QUERY } from '@/features/sync/conflicts.vm';
import { useSyncService } from '@/features/sync/sync.service';

export const useMealCount = () => useQuery({ queryKey: [MEAL_QUERIES, 'count'], queryFn: useMealService().count });

/** Deletes every meal, and the conflicting edits that this device kept. */
export const useDeleteAllNotes = () => {
  const meals = useMealService();
  const { conflicts } = useSyncService();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await meals.removeAll();
      await conflicts.dropAll();
    },
    onSettled: () => cache.invalidateQueries({ queryKey: CONFLICTS_QUERY }),
  });
};
