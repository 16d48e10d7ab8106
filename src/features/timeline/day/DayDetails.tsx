import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { stepTotal } from '@/features/activity/steps';
import { within } from '@/features/glucose/rules/trace';
import { useAnnouncement } from '@/lib/announcement';
import { clockLabel } from '@/lib/time/labels';
import { gaps, metrics, palette } from '@/styles/tokens';
import { setFocus, useFocusStore } from '../focus.store';
import { workoutsIn } from '../geometry/day-layout';
import { useDayOverlays } from '../reads/overlays.vm';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { describeReading, describeSteps, describeWorkout } from '../wording/day-wording';

/** Goes from reading to reading, as holding and sliding does. */
const ReadingStepper = ({ view: { trace, span, display, locale } }: { view: TimelineView }) => {
  const reading = useFocusStore(({ focus }) => (focus?.kind === 'reading' ? focus.reading : undefined));
  const words = reading ? describeReading(reading, display, locale) : '';
  const step = (direction: number) => {
    const readings = within(trace?.readings ?? [], span);
    const index = readings.findIndex(({ id }) => id === reading?.id);
    const next = readings.at(index < 0 ? Math.min(0, direction) : (index + direction) % readings.length);
    if (next) setFocus({ kind: 'reading', reading: next });
  };
  return (
    <View style={styles.stepper}>
      <GlyphButton testID="reading-previous" glyph="chevron-back" label="Previous reading" onPress={() => step(-1)} />
      <Words
        testID="stepper-reading"
        color={reading ? palette.ink : palette.quiet}
        centered
        style={styles.fill}
        {...useAnnouncement(words)}
      >
        {words || 'Hold the chart to read it'}
      </Words>
      <GlyphButton testID="reading-next" glyph="chevron-forward" label="Next reading" onPress={() => step(1)} />
    </View>
  );
};

/** In words, what the chart's gestures reveal of the span on screen. */
export const DayDetails = ({ view }: { view: TimelineView }) => {
  const { span, locale, stats, periods } = view;
  const { steps, workouts } = useDayOverlays(periods.current);
  const showWorkout = useTimelineStore((state) => state.showWorkout);
  const total = steps && stepTotal(steps, span);
  const visibleWorkouts = workoutsIn(workouts, span);
  const hasSteps = total !== undefined && total.count > 0;
  if (!stats && !hasSteps && !visibleWorkouts.length) return null;
  return (
    <Panel flush style={styles.card}>
      {stats && <ReadingStepper view={view} />}
      {hasSteps && (
        <View style={styles.row}>
          <Words testID="steps-total">{describeSteps(total, span, locale)}</Words>
          <Words size="caption" color={palette.quiet}>
            Grey marks walking. Drag along the times to count steps.
          </Words>
        </View>
      )}
      {visibleWorkouts.map((workout) => (
        <Tappable key={workout.id} onPress={() => showWorkout(workout)} style={styles.row}>
          <Words weight="medium" color={palette.workout}>
            {clockLabel(workout.start, locale)} · {describeWorkout(workout, locale)}
          </Words>
        </Tappable>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  row: {
    minHeight: metrics.touch,
    justifyContent: 'center',
    marginTop: -1,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
});
