import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { NEAR } from '@/features/glucose/rules/around';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateTimeLabel, durationLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { useMealReading } from './reading.vm';

type ReadingSummaryProps = { time: number; readingId: string | null };

/** The time and value of the reading at a meal's time. */
export const ReadingSummary = ({ time, readingId }: ReadingSummaryProps) => {
  const locale = usePhoneLocale();
  const display = useGlucoseDisplay();
  const { data: reading, isError, isPending } = useMealReading(time, readingId);

  const describe = () => {
    if (reading) return `Reading of ${dateTimeLabel(reading.time, locale)}`;
    if (isError) return 'Readings could not be loaded. The meal can still be saved.';
    return isPending ? 'Looking for a reading…' : `No reading within ${durationLabel(NEAR)} of this time.`;
  };

  return (
    <Panel testID="meal-reading" style={styles.panel}>
      <Words size="figure" weight="bold">
        {reading ? display.reading(reading) : isPending ? '…' : '—'} <Words color={palette.quiet}>{display.unit}</Words>
      </Words>
      <Words color={palette.quiet}>{describe()}</Words>
    </Panel>
  );
};

const styles = StyleSheet.create({ panel: { gap: 0, paddingVertical: gaps.md } });
