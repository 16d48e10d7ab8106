import { AmberNotice } from '@/components/AmberNotice';
import { useGlucoseIn } from '@/features/timeline/glucose.vm';
import { useDayOverlays } from '@/features/timeline/reads/overlays.vm';
import type { Shown } from '@/features/timeline/shown.vm';
import type { Span } from '@/lib/time/span';
import { GetStarted } from './GetStarted';

/** A failed read must never look like a quiet day. */
const OverlayFailure = ({ day }: { day: Span }) => {
  const { failures, retry } = useDayOverlays(day);
  return (
    failures.length > 0 && (
      <AmberNotice message={`Could not read ${failures.join(' or ')}.`} action={{ label: 'Retry', onPress: retry }} />
    )
  );
};

/** Says why something may be missing from the chart. */
export const ReadNotices = ({ shown: { unit, period }, onImport }: { shown: Shown; onImport: () => void }) => {
  const { data, figures } = useGlucoseIn(period);
  if (!data) return null;
  return (
    <>
      {unit === 'day' && <OverlayFailure day={period} />}
      {!figures && <GetStarted onImport={onImport} />}
    </>
  );
};
