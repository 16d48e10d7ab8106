import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { useShownHealth } from '@/features/health/reader.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateTimeLabel } from '@/lib/time/labels';
import { MINUTE } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';

const REACH_MINUTES = 10;

type ReadingSummaryProps = {
  time: number;
  readingId: string | null;
  /** The value of the reading at `time`, where the caller has it. */
  knownMgdl?: number;
};

const useNearestReading = ({ time, readingId, knownMgdl }: ReadingSummaryProps) => {
  const { reader, queryKey } = useShownHealth();
  return useQuery({
    queryKey: [...queryKey, 'nearest-reading', time, readingId],
    queryFn: async () => {
      const near = await reader.query('glucose', time - REACH_MINUTES * MINUTE, time + REACH_MINUTES * MINUTE + 1);
      // The id only settles a tie, since an import gives ids to other readings.
      const own = near.find((reading) => reading.id === readingId && reading.time === time);
      return own ?? near.sort((a, b) => Math.abs(a.time - time) - Math.abs(b.time - time)).at(0) ?? null;
    },
    enabled: knownMgdl === undefined,
    gcTime: 0,
  });
};

/** The time and value of the reading at a meal's time. */
export const ReadingSummary = (props: ReadingSummaryProps) => {
  const locale = usePhoneLocale();
  const display = useGlucoseDisplay();
  const nearest = useNearestReading(props);
  const reading = props.knownMgdl === undefined ? nearest.data : { time: props.time, mgdl: props.knownMgdl };

  const describe = () => {
    if (reading) return `Reading of ${dateTimeLabel(reading.time, locale)}`;
    if (nearest.isError) return 'Readings could not be loaded. The meal can still be saved.';
    return nearest.isPending ? 'Looking for a reading…' : `No reading within ${REACH_MINUTES} min of this time.`;
  };

  return (
    <Panel testID="meal-reading" style={styles.panel}>
      <Words size="figure" weight="bold">
        {reading ? display.figure(reading.mgdl) : '—'} <Words color={palette.quiet}>{display.unit}</Words>
      </Words>
      <Words color={palette.quiet}>{describe()}</Words>
    </Panel>
  );
};

const styles = StyleSheet.create({ panel: { gap: 0, paddingVertical: gaps.md } });
