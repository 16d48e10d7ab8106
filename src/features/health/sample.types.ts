import type { Span } from '@/lib/time/span';
import type { HealthReader } from './health.types';

export type SampleData = {
  /** Stands in for the health store on screen while the sample shows, and is null otherwise. */
  reader: HealthReader | null;
  /** Null where no sample is offered. */
  show: (() => Promise<void>) | null;
  remove: () => Promise<void>;
  /** When a sample that is now removed was on screen, until `forget` is called. */
  wasShown: Span | null;
  forget: () => Promise<void>;
};
