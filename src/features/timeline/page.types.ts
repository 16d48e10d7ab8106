import type { Period } from '@/lib/time/calendar';
import type { ChartSize } from './geometry/frame';

export type ChartPageProps = {
  period: Period;
  size: ChartSize;
  /** Only the current page takes touches. A picture shows what it shows; a neighbour is sliding in or out. */
  role: 'current' | 'picture' | 'neighbour';
};
