import { StyleSheet, View } from 'react-native';
import { palette } from '@/styles/tokens';
import type { PlotFrame } from '../chart/chart.types';
import { Readout } from '../chart/Readout';
import type { FocusLayout } from './day.types';

const POINT_RADIUS = 6;
/** The cursor stops short of its point, where a low or a high may be printed. */
const CURSOR_CLEARANCE = 24;

type FocusOverlayProps = { frame: PlotFrame; height: number; focus: FocusLayout; handles: boolean };

/** Plain views over the chart, so that following a finger never redraws the curve. */
export const FocusOverlay = ({ frame: { top, bottom }, height, focus, handles }: FocusOverlayProps) => {
  const { readout, cursorX, point, selection } = focus;
  const handle = selection ? 'steps-bubble' : 'chart-readout';
  const cursorParts = point
    ? [
        [top, point.y - CURSOR_CLEARANCE],
        [point.y + CURSOR_CLEARANCE, bottom],
      ]
    : [[top, bottom]];
  return (
    <>
      {selection && <View style={[styles.selection, selection, { top, height: height - top }]} />}
      {cursorX !== undefined &&
        cursorParts.map(([from, to], index) => (
          <View
            key={index}
            style={[styles.cursor, { left: cursorX - 0.5, top: from, height: Math.max(0, to - from) }]}
          />
        ))}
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
