import { HEALTH_QUERIES, useHealthStore } from './health.context';
import type { HealthReader } from './health.types';
import { useSampleData } from './sample.vm';

export type ShownHealth = { reader: HealthReader; queryKey: readonly string[] };

/** What the screens draw from: the health store, or the browser's sample while it shows. */
export const useShownHealth = (): ShownHealth => {
  const store = useHealthStore();
  const { reader } = useSampleData();
  return { reader: reader ?? store, queryKey: [HEALTH_QUERIES, reader ? 'sample' : 'store'] };
};
