import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Stretch } from '@/features/glucose/rules/stretches';
import type { Span } from '@/lib/time/span';

/** What the person has picked out, which the chart marks and its readout describes. */
export type Focus =
  | { kind: 'reading'; reading: GlucoseReading }
  | { kind: 'gap'; time: number }
  | { kind: 'steps'; span: Span }
  | { kind: 'stretch'; stretch: Stretch }
  | { kind: 'workouts'; workouts: Workout[] }
  | { kind: 'meals'; ids: string[] }
  | { kind: 'time-of-day'; minute: number };
