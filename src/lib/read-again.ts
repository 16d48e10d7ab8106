import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Reads the queries under a key again: now if they are on screen, and otherwise when next shown. */
export const readAgain = async (cache: QueryClient, queryKey: QueryKey) => {
  // A first read that is still under way would otherwise be kept, though it began before the change.
  await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
};
