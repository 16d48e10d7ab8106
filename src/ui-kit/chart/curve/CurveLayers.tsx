import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MovingLayer } from '@/components/MovingLayer';
import { useHandle } from '../../handles';
import type { PlotFrame } from '../chart.types';
import { LensContext, useRuler, type LiveLens } from '../ruler';
import type { CurveLayout } from './curve.types';
import { CurveMarks } from './CurveMarks';
import { PinnedDots, PinnedLabels, PinnedMarkers } from './Pins';

type CurveLayersProps = { frame: PlotFrame; layout: CurveLayout; onMarker: (index: number) => void };

const SceneLayers = ({ frame, layout, onMarker, live }: CurveLayersProps & { live: LiveLens }) => {
  const { height, left, right, gutter, bottom, fontSize } = frame;
  const { onScreen, onRuler, rail, pin } = useRuler(layout.span, frame, live);
  const handle = useHandle();
  const width = right - left;
  return (
    <>
      <View style={[styles.window, { left, width, height: bottom }]}>
        <MovingLayer style={onScreen}>
          <View style={[styles.fill, styles.seeThrough, onRuler]}>
            <CurveMarks frame={frame} layout={layout} />
          </View>
        </MovingLayer>
      </View>
      <View testID={handle('time-axis')} style={[styles.axis, { left, top: bottom, width }]} />
      <View style={[styles.window, { width: gutter, height }]}>
        <MovingLayer style={rail}>
          <PinnedLabels pin={pin} labels={[...layout.labels, ...layout.timeLabels]} fontSize={fontSize} />
          <PinnedDots pin={pin} layout={layout} />
          <PinnedMarkers pin={pin} layout={layout} onMarker={onMarker} />
        </MovingLayer>
      </View>
    </>
  );
};

/** All that moves with time: one drawing, which a pinch stretches, and labels, dots and markers, which it only moves. */
export const CurveLayers = (props: CurveLayersProps) => {
  const live = use(LensContext);
  return <SceneLayers key={live.scene} live={live} {...props} />;
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  axis: { position: 'absolute', bottom: 0 },
  fill: { flex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
});
