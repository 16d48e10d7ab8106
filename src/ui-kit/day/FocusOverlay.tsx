import { StyleSheet, View } from 'react-native';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart/chart.types';
import { Readout } from '../chart/Readout';
import type { FocusLayout } from './day.types';

const POINT_RADIUS = 6;

type FocusOverlayProps = { frame: PlotFrame; height: number; focus: FocusLayout; handles: boolean };

/** Plain views over the chart, so that following a finger never redraws the curve. */
export const FocusOverlay = ({ frame: { top, bottom }, height, focus, handles }: FocusOverlayProps) => {
  const { readout, cursorX, point, selection } = focus;
  const handle = selection ? 'steps-bubble' : 'chart-readout';
  return (
    <>
      {selection && <View style={[styles.selection, selection, { top, height: height - top }]} />}
      {cursorX !== undefined && <View style={[styles.cursor, { left: cursorX - 0.5, top, height: bottom - top }]} />}
      {point && (
        <View
          style={[
            styles.point,
            { left: point.x - POINT_RADIUS, top: point.y - POINT_RADIUS, borderColor: point.color },
          ]}
        />
      )}
      <Readout {...readout} testID={handles ? handle : undefined} />
    </>
  );
};

const overlay = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  selection: { ...overlay, backgroundColor: palette.ink, opacity: 0.1 },
  cursor: { ...overlay, width: 1, backgroundColor: palette.quiet, opacity: 0.6 },
  point: {
    ...overlay,
    width: 2 * POINT_RADIUS,
    height: 2 * POINT_RADIUS,
    borderRadius: POINT_RADIUS,
    borderWidth: 2.5,
    backgroundColor: palette.card,
  },
});
