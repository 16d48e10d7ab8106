import { create } from 'zustand';
import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { Span } from '@/lib/time/span';

export type Focus =
  | { kind: 'reading'; reading: GlucoseReading }
  | { kind: 'gap'; time: number }
  | { kind: 'steps'; span: Span }
  | { kind: 'workout'; workout: Workout };

type FocusState = {
  /** What the readout describes. */
  focus: Focus | null;
  /** The span under the fingers during a pinch or a pan. */
  draft: Span | null;
};

/** What changes on every frame of a gesture. Only the chart follows it, so the rest of the screen stays still. */
export const useFocusStore = create<FocusState>(() => ({ focus: null, draft: null }));

export const setFocus = (focus: Focus | null) => useFocusStore.setState({ focus, draft: null });

export const setDraft = (draft: Span) => useFocusStore.setState({ focus: null, draft });
