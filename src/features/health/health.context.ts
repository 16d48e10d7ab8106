import { createServiceContext } from '@/lib/service-context';
import type { HealthStore } from './health.types';

export const [HealthContext, useHealthStore] = createServiceContext<HealthStore>('The health store');

/** Every cached read of the health store has a query key that starts with this. */
export const HEALTH_QUERIES = 'health';
