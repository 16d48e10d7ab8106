import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { BAND } from '@/features/glucose/rules/band';
import { useGlucoseUnit } from '@/features/glucose/unit.vm';
import { countOf } from '@/lib/locale/numbers';
import { gaps, metrics, palette } from '@/styles/tokens';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { nightBefore } from '../zoom';

const CAPTIONS = { day: 'Glucose', week: 'By day', month: 'By day' };

const DayShortcuts = ({ view: { zoom, periods } }: { view: TimelineView }) => {
  const origin = useTimelineStore((state) => state.origin);
  const { zoomTo, goBack } = useTimelineStore.getState();
  return (
    <View style={styles.row}>
      {origin && (
        <ActionButton
          testID="back-to-overview"
          kind="link"
          label={origin.unit === 'week' ? '‹ Week' : '‹ Month'}
          aria-label={`Back to the ${origin.unit}`}
          onPress={goBack}
        />
      )}
      {zoom ? (
        <ActionButton testID="zoom-reset" kind="link" label="Reset" onPress={() => zoomTo(null)} />
      ) : (
        <ActionButton
          testID="last-night"
          kind="link"
          label="Last night"
          onPress={() => zoomTo(nightBefore(periods.current.days[0].date))}
        />
      )}
    </View>
  );
};

const LowDayCount = ({ view: { data, display, locale } }: { view: TimelineView }) => {
  if (!data?.figures?.stats) return null;
  const count = data.summaries.filter(({ lowMarks }) => lowMarks > 0).length;
  return (
    <View style={[styles.row, styles.caption]}>
      <Glyph name="caret-down" size={13} color={count ? palette.below : palette.quiet} />
      <Words size="caption" color={palette.quiet}>
        below {display.figure(BAND.low)} on {countOf(count, 'day', locale)}
      </Words>
    </View>
  );
};

/** What the chart shows and in which unit. Pressing the unit changes it. */
export const ChartHeading = ({ view, inPicture }: { view: TimelineView; inPicture?: boolean }) => {
  const [unit, setUnit] = useGlucoseUnit();
  const other = unit === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  const caption = (
    <Words size="caption" color={palette.quiet}>
      {CAPTIONS[view.unit]}, {unit}
    </Words>
  );
  return (
    <View style={styles.heading}>
      {inPicture ? (
        <View style={styles.caption}>{caption}</View>
      ) : (
        <Tappable
          testID="unit-toggle"
          aria-label={`${unit}. Change to ${other}`}
          onPress={() => setUnit(other)}
          style={[styles.row, styles.caption]}
        >
          {caption}
          <Glyph name="swap-horizontal" size={15} />
        </Tappable>
      )}
      {view.unit === 'day' ? !inPicture && <DayShortcuts view={view} /> : <LowDayCount view={view} />}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: metrics.touch,
    paddingHorizontal: gaps.xs,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', maxWidth: '100%' },
  caption: { gap: gaps.xs, paddingHorizontal: gaps.sm },
});
