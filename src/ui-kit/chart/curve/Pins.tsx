import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated from 'react-native-reanimated';
import { actionProps } from '@/components/actions/action-props';
import { Glyph } from '@/components/Glyph';
import { corners, metrics, palette, textSizes, typefaces } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import type { ChartLabel } from '../chart.types';
import { labelStyle } from '../ChartLabels';
import { usePin, type PinScale } from '../ruler';
import { DOT_SIZE, MARKER_SIZE, type CurveLayout, type Marker, type Pinned } from './curve.types';

const RIM = (metrics.touch - MARKER_SIZE) / 2;

type PinnedLabelProps = { label: Pinned<ChartLabel>; fontSize: number; scale: PinScale };

export const PinnedLabel = ({ label, fontSize, scale }: PinnedLabelProps) => (
  <Animated.Text
    aria-hidden
    allowFontScaling={false}
    style={[labelStyle({ ...label, left: label.left - label.x }, fontSize), usePin(label.time, scale)]}
  >
    {label.text}
  </Animated.Text>
);

type PinnedDotProps = { dot: CurveLayout['dots'][number]; isInView: boolean; scale: PinScale };

export const PinnedDot = ({ dot: { time, y, side, kind }, isInView, scale }: PinnedDotProps) => (
  <Animated.View
    testID={useHandle()(`${kind}-dot`, isInView)}
    style={[
      styles[kind],
      { top: y - DOT_SIZE / 2, [kind === 'meter' ? 'backgroundColor' : 'borderColor']: SIDE_INKS[side] },
      usePin(time, scale),
    ]}
  />
);

type PinnedMarkerProps = { marker: Marker; isInView: boolean; scale: PinScale; onActivate: () => void };

/** A finger's tap is found from geometry. Only a screen reader or a keyboard activates the view itself. */
export const PinnedMarker = ({ marker, isInView, scale, onActivate }: PinnedMarkerProps) => {
  const { kind, glyph, count, description, left, top, time, x } = marker;
  const isReachable = use(OnScreenContext) && isInView;
  return (
    <Animated.View
      testID={useHandle()(`${kind}-marker`, isInView)}
      aria-label={description}
      aria-hidden={!isReachable}
      {...actionProps(
        'button',
        isReachable ? [{ name: 'activate', label: 'Open', key: 'Enter', run: onActivate }] : [],
      )}
      style={[styles.target, { left: left - x - RIM, top: top - RIM }, usePin(time, scale)]}
    >
      {count > 1 ? (
        <Text allowFontScaling={false} style={[styles[kind], styles.count]}>
          {count}
        </Text>
      ) : (
        <Glyph name={glyph} size={14} color={palette.onDark} style={styles[kind]} />
      )}
    </Animated.View>
  );
};

const dot = {
  position: 'absolute',
  left: -DOT_SIZE / 2,
  width: DOT_SIZE,
  height: DOT_SIZE,
  borderRadius: DOT_SIZE / 2,
} as const;
const badge = { width: MARKER_SIZE, lineHeight: MARKER_SIZE, textAlign: 'center', overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  meter: { ...dot, borderWidth: 1, borderColor: palette.card },
  latest: { ...dot, borderWidth: 2, backgroundColor: palette.card },
  target: { position: 'absolute', padding: RIM },
  meal: { ...badge, borderRadius: MARKER_SIZE / 2, backgroundColor: palette.meal },
  workout: { ...badge, borderRadius: corners.sm - 2, backgroundColor: palette.workout },
  count: { color: palette.onDark, fontFamily: typefaces.bold, fontSize: textSizes.caption },
});
