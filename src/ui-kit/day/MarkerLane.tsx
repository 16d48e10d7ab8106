import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { corners, metrics, palette } from '@/styles/tokens';
import type { LaneMarker } from './day.types';

export const MARKER_SIZE = 24;

const INKS = { meal: palette.ink, workout: palette.onDark };

type MarkerLaneProps<Marker> = {
  kind: keyof typeof INKS;
  /** The top of the markers' 44 pt targets. */
  top: number;
  markers: Marker[];
  handles: boolean;
  onPress: (marker: Marker) => void;
};

type BadgeProps = Pick<LaneMarker, 'glyph' | 'count'> & { kind: keyof typeof INKS };

const Badge = memo(function Badge({ kind, glyph, count }: BadgeProps) {
  return (
    <View style={[styles.badge, styles[kind]]}>
      {count > 1 ? (
        <Words size="caption" weight="bold" color={INKS[kind]} maxScale={1}>
          {count}
        </Words>
      ) : (
        <Glyph name={glyph} size={15} color={INKS[kind]} />
      )}
    </View>
  );
});

/** A row of meal or workout markers. One that stands for several shows their number. */
export const MarkerLane = <Marker extends LaneMarker>({
  kind,
  top,
  markers,
  handles,
  onPress,
}: MarkerLaneProps<Marker>) =>
  markers.map((marker) => (
    <Tappable
      key={marker.key}
      testID={handles ? `${kind}-marker` : undefined}
      aria-label={marker.label}
      onPress={() => onPress(marker)}
      style={[styles.target, kind === 'workout' && styles.atTop, { left: marker.x - metrics.touch / 2, top }]}
    >
      <Badge kind={kind} glyph={marker.glyph} count={marker.count} />
    </Tappable>
  ));

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', backgroundColor: palette.touchStop },
  atTop: { justifyContent: 'flex-start' },
  badge: { minWidth: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  meal: { borderRadius: MARKER_SIZE / 2, backgroundColor: palette.amber },
  workout: { borderRadius: corners.sm, backgroundColor: palette.workout },
});
