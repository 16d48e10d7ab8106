import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMealService } from '@/features/meals/meals.service';
import { MEAL_QUERIES } from '@/features/meals/meals.vm';
import { PHOTO_QUERIES, usePhotoLibrary } from '@/features/photos/photos.context';
import { useSyncService, type SyncService } from '@/features/sync/sync.service';
import { deleteFilesSetAside, hasFilesSetAside } from '@/lib/database/database-file';
import { withDeadline } from '@/lib/deadline';
import { sweepCachedFiles } from '@/lib/files/sweep';
import { SECOND } from '@/lib/time/span';
import type { CloudReach, DeletionPlan, HeldNotes } from './delete-notes-words';

const SYNC_WAIT = 20 * SECOND;

const syncFirst = async (sync: SyncService): Promise<CloudReach> => {
  if (!sync.isEnabled()) return sync.hasUsedCloud() ? 'off' : 'unused';
  const outcome = await withDeadline(sync.syncNow(), SYNC_WAIT).then(
    () => sync.progress.getState().outcome,
    () => null,
  );
  if (outcome?.result === 'synced') return outcome.skipped.length || outcome.setAside.inCloud ? 'partly' : 'reached';
  if (outcome?.result === 'uploading') return 'reached';
  return sync.hasUsedCloud() ? 'unreachable' : 'unused';
};

/** "Delete all app notes": `planning` syncs and finds what can be reached, and `deletion` then acts. */
export const useDeleteAllNotes = () => {
  const meals = useMealService();
  const sync = useSyncService();
  const { copies } = usePhotoLibrary();
  const cache = useQueryClient();

  const countNotes = async (): Promise<HeldNotes> => ({
    meals: await meals.count(),
    keptEdits: (await sync.conflicts.list()).length,
    photoCopies: (await copies?.count()) ?? 0,
    damagedFile: hasFilesSetAside(),
  });
  const { data: held } = useQuery({ queryKey: [MEAL_QUERIES, 'held'], queryFn: countNotes, gcTime: 0 });

  const planning = useMutation({
    mutationFn: async (): Promise<DeletionPlan> => {
      const [reach, reachesCarbs] = await Promise.all([syncFirst(sync), meals.carbs.canReachStore()]);
      return { held: await countNotes(), cloud: sync.cloud && { name: sync.cloud.name, reach }, reachesCarbs };
    },
  });

  const deletion = useMutation({
    mutationFn: async () => {
      await meals.removeAll();
      await sync.conflicts.dropAll();
      await copies?.deleteAll();
      await deleteFilesSetAside();
      // A phone's photo picker leaves its copies there.
      sweepCachedFiles();
      await meals.carbs.settle();
    },
    onSettled: () =>
      Promise.all([MEAL_QUERIES, PHOTO_QUERIES].map((key) => cache.invalidateQueries({ queryKey: [key] }))),
  });

  return { held, planning, deletion };
};
