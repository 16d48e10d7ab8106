import { BAND } from '@/features/glucose/rules/band';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { coveragePercent, percentages } from '@/features/glucose/rules/shares';
import { countLabel } from '@/lib/locale/numbers';
import { BandCard } from '@/ui-kit/BandCard';
import { StatsStrip, type Stat } from '@/ui-kit/StatsStrip';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { rangeLabel } from '../wording/period-wording';

/** A picture's figures carry no handles, and cannot be pressed. */
type FiguresProps = { view: TimelineView; inPicture?: boolean };

export const PeriodFigures = ({
  view: { stats, trace, display, locale },
  width,
  inPicture,
}: FiguresProps & { width: number }) => {
  const showReading = useTimelineStore((state) => state.showReading);
  // A dash says that there are no readings, which is not known until the read succeeds.
  const missing = trace ? '—' : '…';
  const stat = (
    label: string,
    handle: string,
    figure: string | null,
    unit: string,
    reading?: GlucoseReading,
  ): Stat => ({
    label,
    figure: figure ?? missing,
    unit,
    ...(!inPicture && { testID: `stat-${handle}`, onPress: reading && (() => showReading(reading)) }),
  });
  return (
    <StatsStrip
      width={width}
      stats={[
        stat('Average', 'average', stats && display.figure(stats.avg), display.unit),
        stat('Low', 'low', stats && display.figure(stats.min), display.unit, stats?.lowest),
        stat('High', 'high', stats && display.figure(stats.max), display.unit, stats?.highest),
        stat('Readings', 'count', stats && countLabel(stats.count, locale), ''),
      ]}
    />
  );
};

export const BandFigures = ({ view: { band, stats, display, isOngoing }, inPicture }: FiguresProps) => {
  if (!stats) return null;
  const range = rangeLabel(BAND.low, BAND.high, display);
  const weights = band && {
    below: band.sides.below / band.total,
    in: band.sides.in / band.total,
    above: band.sides.above / band.total,
  };
  return (
    <BandCard
      band={range}
      time={band && weights && { percents: percentages(band).sides, weights }}
      note={
        band
          ? `Sensor data for ${coveragePercent(band.coverage)}% of this period${isOngoing ? ' so far' : ''}`
          : `Time in ${range} needs sensor data.`
      }
      handles={!inPicture}
    />
  );
};
