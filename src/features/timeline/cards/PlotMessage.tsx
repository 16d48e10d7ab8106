import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Words } from '@/components/Words';
import { dateKeyAt } from '@/lib/time/calendar';
import { corners, gaps, metrics, palette } from '@/styles/tokens';
import { useGlucoseExtent } from '../reads/reads.vm';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';

/** Over a chart without readings: that they are on their way, or that there are none. */
export const PlotMessage = ({
  view: { trace, unit, zoom },
  inPicture,
}: {
  view: TimelineView;
  inPicture?: boolean;
}) => {
  const showPlace = useTimelineStore((state) => state.showPlace);
  const offersLatest = trace !== undefined && !zoom && !inPicture;
  const extent = useGlucoseExtent(offersLatest).data;
  return (
    <View style={styles.over}>
      <View style={styles.message}>
        {trace ? (
          <Words weight="medium" maxScale={1.3} centered>
            No glucose data in this period.
          </Words>
        ) : (
          <ActivityIndicator testID="timeline-loading" aria-label="Reading glucose" color={palette.teal} />
        )}
        {offersLatest && extent && (
          <ActionButton
            testID="go-to-latest"
            kind="link"
            label="Go to the latest"
            onPress={() => showPlace({ unit, date: dateKeyAt(extent.last) })}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: metrics.touch + gaps.xs,
    left: gaps.md,
    right: metrics.touch,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: {
    maxWidth: '100%',
    paddingHorizontal: gaps.sm,
    paddingTop: gaps.xs,
    borderRadius: corners.sm,
    backgroundColor: palette.card,
    pointerEvents: 'box-none',
  },
});
