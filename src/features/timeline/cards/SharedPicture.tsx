import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { useSampleData } from '@/features/health/sample.vm';
import { sharePicture } from '@/lib/files/share-picture';
import { SECOND } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';
import { PeriodBanner } from '@/ui-kit/PeriodBanner';
import { useChartSize } from '../chart-size.vm';
import { DaysKey } from '../days/DaysKey';
import type { TimelineView } from '../timeline.vm';
import { ChartHeading } from './ChartHeading';
import { ChartPage } from './ChartPage';
import { BandFigures, PeriodFigures } from './Figures';
import { PlotMessage } from './PlotMessage';

/** Time for a phone to draw the views before they are captured. */
const SETTLE_MS = SECOND / 10;

type SharedPictureProps = { view: TimelineView; onDone: (error?: unknown) => void };

/** The view on screen without its buttons. Mounted behind the page, it shares itself as a PNG. */
export const SharedPicture = ({ view, onDone }: SharedPictureProps) => {
  const { cardWidth, size } = useChartSize();
  const { reader: sample } = useSampleData();
  const picture = useRef<View>(null);
  const { unit, periods, heading, stats } = view;

  const share = useEffectEvent(() => {
    sharePicture(picture, `glucose-${unit}-${periods.current.days[0].date}.png`).then(() => onDone(), onDone);
  });
  useEffect(() => {
    const timer = setTimeout(() => share(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View ref={picture} collapsable={false} aria-hidden style={[styles.picture, { width: cardWidth + 2 * gaps.md }]}>
      <PeriodBanner {...heading} width={cardWidth} />
      {sample && (
        <Words weight="bold" centered>
          Sample data, not real readings
        </Words>
      )}
      <PeriodFigures view={view} width={cardWidth} inPicture />
      <Panel flush style={styles.chart}>
        <ChartHeading view={view} inPicture />
        <View>
          <ChartPage view={view} period={periods.current} size={size} role="picture" />
          {!stats && <PlotMessage view={view} inPicture />}
        </View>
      </Panel>
      <BandFigures view={view} inPicture />
      {unit !== 'day' && <DaysKey unit={unit} />}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: gaps.md,
    gap: gaps.sm,
    backgroundColor: palette.paper,
    pointerEvents: 'none',
  },
  chart: { paddingBottom: gaps.sm },
});
