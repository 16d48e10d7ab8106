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

let nextDraft: Span | null = null;

export const setFocus = (focus: Focus | null) => {
  nextDraft = null;
  useFocusStore.setState({ focus, draft: null });
};

/** Each finger reports its own move, so the draft is shown once a frame and not once a report. */
export const setDraft = (draft: Span) => {
  if (!nextDraft) {
    requestAnimationFrame(() => {
      if (nextDraft) useFocusStore.setState({ focus: null, draft: nextDraft });
      nextDraft = null;
    });
  }
  nextDraft = draft;
};

export const latestDraft = () => nextDraft ?? useFocusStore.getState().draft;
