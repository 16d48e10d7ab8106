import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import type { KeptEdit } from './conflicts.repository';
import { useSyncService } from './sync.service';

export const useConflicts = () =>
  useQuery({ queryKey: [MEAL_QUERIES, 'conflicts'], queryFn: useSyncService().conflicts.list });

export const useConflictChoice = () => {
  const { conflicts } = useSyncService();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: ({ edit, choice }: { edit: KeptEdit; choice: 'restore' | 'drop' }) => conflicts[choice](edit),
    onSettled: () => cache.invalidateQueries({ queryKey: [MEAL_QUERIES] }),
  });
};
