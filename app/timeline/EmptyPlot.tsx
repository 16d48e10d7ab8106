import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { useMayBeHidden } from '@/features/health/access.vm';
import { useGlucoseExtent } from '@/features/timeline/reads/reads.vm';
import type { Shown } from '@/features/timeline/shown.vm';
import { timeline } from '@/features/timeline/timeline.store';
import { dateKeyAt } from '@/lib/time/calendar';
import { spanHolds } from '@/lib/time/span';
import { corners, palette } from '@/styles/tokens';
import { PlotNote } from '@/ui-kit/chart/PlotNote';

export const NO_DATA = 'No glucose data in this period.';

export const LoadingPlot = () => (
  <PlotNote>
    <ActivityIndicator
      testID="timeline-loading"
      aria-label="Reading glucose"
      color={palette.teal}
      style={styles.spinner}
    />
  </PlotNote>
);

export const EmptyPlot = ({ shown: { zoom, period } }: { shown: Shown }) => {
  const last = useGlucoseExtent(!zoom).data?.last;
  const mayBeHidden = useMayBeHidden(period) && !zoom;
  return (
    <PlotNote words={NO_DATA} aside={mayBeHidden ? 'Past data may not be allowed: see below.' : undefined}>
      {!zoom && last !== undefined && !spanHolds(period, last) && (
        <ActionButton
          testID="go-to-latest"
          kind="link"
          label="Go to the latest"
          onPress={() => timeline().showDate(dateKeyAt(last))}
          style={styles.button}
        />
      )}
    </PlotNote>
  );
};

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
  button: { borderRadius: corners.sm, backgroundColor: palette.card },
});
