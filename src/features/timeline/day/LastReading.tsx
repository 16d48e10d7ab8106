import { StyleSheet } from 'react-native';
import { Words } from '@/components/Words';
import { within } from '@/features/glucose/rules/trace';
import { useClock } from '@/lib/time/clock.store';
import { gaps, palette } from '@/styles/tokens';
import { useGlucoseExtent } from '../reads/reads.vm';
import type { TimelineView } from '../timeline.vm';
import { describeLastReading } from '../wording/day-wording';

export const LastReading = ({ view: { trace, locale } }: { view: TimelineView }) => {
  const now = useClock((clock) => clock.now);
  const today = trace && within(trace.readings, { from: -Infinity, to: now + 1 }).at(-1);
  const extent = useGlucoseExtent(trace !== undefined && !today);
  const time = today?.time ?? extent.data?.last;
  if (!trace || time === undefined) return null;
  return (
    <Words testID="last-reading" size="caption" color={palette.quiet} style={styles.line}>
      {describeLastReading(time, now, locale)}
    </Words>
  );
};

const styles = StyleSheet.create({ line: { paddingHorizontal: gaps.md, paddingTop: gaps.sm } });
