import { AmberNotice } from '@/components/AmberNotice';
import type { Span } from '@/lib/time/span';
import { useDayOverlays } from '../reads/overlays.vm';

/** Says when steps, workouts or meals are missing from the chart, so that a failed read never looks like a quiet day. */
export const OverlayFailure = ({ day }: { day: Span }) => {
  const { failures, retry } = useDayOverlays(day);
  if (!failures.length) return null;
  return (
    <AmberNotice message={`Could not read ${failures.join(' or ')}.`} action={{ label: 'Retry', onPress: retry }} />
  );
};
