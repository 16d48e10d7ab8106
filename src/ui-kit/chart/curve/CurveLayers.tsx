import { use, type ContextType } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { spanHolds } from '@/lib/time/span';
import { useHandle } from '../../handles';
import type { PlotFrame } from '../chart.types';
import { LensContext, useRuler } from '../ruler';
import { DOT_SIZE, type CurveLayout } from './curve.types';
import { CurveMarks } from './CurveMarks';
import { PinnedDot, PinnedLabel, PinnedMarker } from './Pins';

type CurveLayersProps = { frame: PlotFrame; layout: CurveLayout; onMarker: (index: number) => void };

const SceneLayers = ({
  frame,
  layout,
  onMarker,
  live,
}: CurveLayersProps & { live: ContextType<typeof LensContext> }) => {
  const { height, left, right, bottom, fontSize } = frame;
  const { span } = layout;
  const { onScreen, onRuler, pinRail, pinScale: scale } = useRuler(span, right - left, live?.scene, live?.lens);
  const handle = useHandle();
  const labels = (pinned: CurveLayout['labels']) =>
    pinned.map((label) => <PinnedLabel key={label.key} {...{ label, fontSize, scale }} />);
  return (
    <>
      <View style={[styles.window, { left, width: right - left, height: bottom }]}>
        <Animated.View style={[styles.fill, onScreen]}>
          <View style={[styles.fill, onRuler]}>
            <CurveMarks frame={frame} layout={layout} />
          </View>
        </Animated.View>
      </View>
      <View style={[styles.window, styles.seeThrough, { width: right + DOT_SIZE / 2, height: bottom }]}>
        <Animated.View style={[styles.fill, styles.seeThrough, { left }, pinRail]}>
          {labels(layout.labels)}
          {layout.dots.map((dot) => (
            <PinnedDot key={dot.key} dot={dot} isInView={spanHolds(span, dot.time)} scale={scale} />
          ))}
          {layout.markers.map((marker, index) => (
            <PinnedMarker
              key={marker.key}
              marker={marker}
              isInView={spanHolds(span, marker.time)}
              scale={scale}
              onActivate={() => onMarker(index)}
            />
          ))}
        </Animated.View>
      </View>
      <View
        testID={handle('time-axis')}
        style={[styles.axis, { left, top: bottom, width: right - left, height: height - bottom }]}
      >
        <Animated.View style={[styles.fill, pinRail]}>{labels(layout.timeLabels)}</Animated.View>
      </View>
    </>
  );
};

/** All that moves with time: one drawing, which a pinch stretches, and labels, dots and markers, which it only moves. */
export const CurveLayers = (props: CurveLayersProps) => {
  const live = use(LensContext);
  return <SceneLayers key={live?.scene ?? props.layout.span.from} live={live} {...props} />;
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  axis: { position: 'absolute' },
  fill: { flex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
});
