import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { actionProps } from '@/components/actions/action-props';
import { GLYPH_FONT, glyphCharacter } from '@/components/Glyph';
import { spanHolds } from '@/lib/time/span';
import { corners, palette, textSizes, typefaces } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import { labelProps } from '../ChartLabels';
import { usePin, type Rail } from '../ruler';
import { DOT_SIZE, MARKER_SIZE, type CurveLayout, type Pinned } from './curve.types';

const FollowingPin = ({ time, rail, style, ...text }: TextProps & { time: number; rail: Rail }) => (
  <Animated.Text {...text} style={[style, usePin(time, rail)]} />
);

/** Until a pinch needs it to move by itself, a pin is plain text, which is far quicker to draw. */
const pin = ({ key, time, x }: Pinned<object>, rail: Rail, measuredFrom: (origin: number) => TextProps) =>
  rail.isPinched ? (
    <FollowingPin key={key} time={time} rail={rail} {...measuredFrom(x)} />
  ) : (
    <Text key={key} {...measuredFrom(rail.x)} />
  );

type PinsProps = { rail: Rail; layout: CurveLayout };

export const PinnedLabels = ({
  rail,
  labels,
  fontSize,
}: {
  rail: Rail;
  labels: CurveLayout['labels'];
  fontSize: number;
}) => labels.map((label) => pin(label, rail, (origin) => labelProps(label, fontSize, origin)));

export const PinnedDots = ({ rail, layout: { dots, span } }: PinsProps) => {
  const handle = useHandle();
  return dots.map((dot) =>
    pin(dot, rail, (origin) => ({
      testID: handle(`${dot.kind}-dot`, spanHolds(span, dot.time)),
      'aria-hidden': true,
      style: [
        styles[dot.kind],
        {
          left: dot.x - origin - DOT_SIZE / 2,
          top: dot.y - DOT_SIZE / 2,
          [dot.kind === 'meter' ? 'backgroundColor' : 'borderColor']: SIDE_INKS[dot.side],
        },
      ],
    })),
  );
};

type PinnedMarkersProps = PinsProps & { onMarker: (index: number) => void };

/** A finger's tap is found from geometry. Only a screen reader or a keyboard activates a marker itself. */
export const PinnedMarkers = ({ layout: { markers, span }, onMarker, rail }: PinnedMarkersProps) => {
  const handle = useHandle();
  const isOnScreen = use(OnScreenContext);
  return markers.map((marker, index) => {
    const { kind, glyph, count, left, top } = marker;
    const isReachable = isOnScreen && spanHolds(span, marker.time);
    const activate = { name: 'activate', label: 'Open', key: 'Enter', run: () => onMarker(index) };
    return pin(marker, rail, (origin) => ({
      ...(isReachable ? actionProps('button', [activate]) : { 'aria-hidden': true }),
      testID: handle(`${kind}-marker`, isReachable),
      'aria-label': marker.description,
      allowFontScaling: false,
      style: [styles[kind], count > 1 && styles.count, { left: left - origin, top }],
      children: count > 1 ? count : glyphCharacter(glyph),
    }));
  });
};

const dot = { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 } as const;
const badge = {
  position: 'absolute',
  width: MARKER_SIZE,
  lineHeight: MARKER_SIZE,
  textAlign: 'center',
  color: palette.onDark,
  fontFamily: GLYPH_FONT,
  fontSize: 14,
} as const;

const styles = StyleSheet.create({
  meter: { ...dot, borderWidth: 1, borderColor: palette.card },
  latest: { ...dot, borderWidth: 2, backgroundColor: palette.card },
  meal: { ...badge, borderRadius: MARKER_SIZE / 2, backgroundColor: palette.meal },
  workout: { ...badge, borderRadius: corners.sm - 2, backgroundColor: palette.workout },
  count: { fontFamily: typefaces.bold, fontSize: textSizes.caption },
});
