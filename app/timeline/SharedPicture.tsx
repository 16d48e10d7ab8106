import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { useSampleData } from '@/features/health/sample.vm';
import { useChartSize } from '@/features/timeline/chart-size.vm';
import { useGlucoseIn } from '@/features/timeline/glucose.vm';
import { useShown } from '@/features/timeline/shown.vm';
import { TimelineContext, type TimelineState } from '@/features/timeline/timeline.store';
import { viewFor, viewsOf } from '@/features/timeline/views';
import { datesLabel, hoursLabel, listed } from '@/features/timeline/wording/period-wording';
import { sharePicture } from '@/lib/files/share-picture';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateTimeLabel, zoneLabel } from '@/lib/time/labels';
import { spanHolds } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';
import { PlotNote } from '@/ui-kit/chart/PlotNote';
import { OnScreenContext } from '@/ui-kit/handles';
import { PeriodBanner } from '@/ui-kit/PeriodBanner';
import { NO_DATA } from './EmptyPlot';
import { CARD_EDGES } from './first-screen.vm';
import { FullKey } from './FullKey';
import { TimelineFigures } from './TimelineFigures';

type PictureProps = { width: number; room: number; onDone: (error?: unknown) => void };

const Picture = ({ width, room, onDone }: PictureProps) => {
  const shown = useShown();
  const { unit, days, period, span, zoom } = shown;
  const view = viewFor(shown);
  const { Chart, Footer } = view;
  const size = useChartSize(view, width, room);
  const { figures, now } = useGlucoseIn(period, span);
  const { reader: sample } = useSampleData();
  const locale = usePhoneLocale();
  const subject = `Glucose${viewsOf(unit).length > 1 ? ` ${view.label.toLowerCase()}` : ''}, ${useGlucoseDisplay().unit}`;
  const [hours, zone] = [hoursLabel(zoom, locale), zoneLabel(span, locale)];
  const picture = useRef<View>(null);

  const share = useEffectEvent(() => {
    sharePicture(picture, `glucose-${days ? `${days}-days` : unit}-${period.days[0].date}.png`).then(
      () => onDone(),
      onDone,
    );
  });
  useEffect(() => share(), []);

  return (
    <View
      ref={picture}
      collapsable={false}
      aria-hidden
      style={[styles.picture, { width: width + CARD_EDGES + 2 * gaps.md }]}
    >
      <PeriodBanner
        width={width}
        title={datesLabel(shown, span, locale)}
        subtitle={listed(subject, hours, !zone.split('/').every((name) => hours.includes(name)) && zone)}
      />
      {sample && (
        <Words weight="bold" centered>
          Sample data, not real readings
        </Words>
      )}
      <TimelineFigures shown={shown} width={width} />
      <Panel flush style={styles.chart}>
        <View style={styles.plot}>
          <Chart period={period} span={span} size={size} />
          {!figures && <PlotNote words={NO_DATA} />}
        </View>
        {Footer && <Footer shown={shown} width={width} />}
      </Panel>
      <Panel flush style={styles.key}>
        <FullKey shown={shown} width={width} />
      </Panel>
      {spanHolds(span, now) && (
        <Words size="axis" color={palette.quiet} centered>
          Up to {dateTimeLabel(now, locale)}
        </Words>
      )}
    </View>
  );
};

/** The view as it was in `state`, without its buttons. Mounted behind the page, it shares itself as a PNG. */
export const SharedPicture = ({ state, ...props }: PictureProps & { state: TimelineState }) => {
  const [frozen] = useState(() => createStore(() => state));
  return (
    <TimelineContext value={frozen}>
      <OnScreenContext value={false}>
        <Picture {...props} />
      </OnScreenContext>
    </TimelineContext>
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
  chart: { paddingTop: gaps.sm },
  plot: { overflow: 'hidden' },
  key: { padding: gaps.md, gap: gaps.sm },
});
