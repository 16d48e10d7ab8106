import type { Database } from '@/lib/database/database';
import type { HealthStore } from './health.types';

/** Opens this platform's health store. */
export declare const openHealthStore: (database: Database) => Promise<HealthStore>;
