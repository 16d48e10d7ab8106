import { CLOCK_SLACK } from '@/features/glucose/rules/sources';
import type { HealthReader } from '@/features/health/health.types';
import { DAY } from '@/lib/time/span';

/** Null for a store without glucose. `last` passes over readings dated in the future, and is absent if all are. */
export const readLastReading = async (reader: HealthReader, now: number): Promise<{ last?: number } | null> => {
  const extent = await reader.extent('glucose');
  const end = now + CLOCK_SLACK + 1;
  if (!extent || extent.last < end) return extent;
  for (let to = end, reach = DAY; to > extent.first; to -= reach, reach *= 2) {
    const found = await reader.query('glucose', to - reach, to);
    if (found.length) return { last: found[found.length - 1].time };
  }
  return {};
};
