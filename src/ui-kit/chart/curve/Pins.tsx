import { use } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { actionProps } from '@/components/actions/action-props';
import { GLYPH_FONT, glyphCharacter } from '@/components/Glyph';
import { spanHolds } from '@/lib/time/span';
import { corners, metrics, palette, textSizes, typefaces } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import { labelProps } from '../ChartLabels';
import { usePin, type Rail } from '../ruler';
import { DOT_SIZE, MARKER_SIZE, type CurveLayout } from './curve.types';

const RIM = (metrics.touch - MARKER_SIZE) / 2;

type OnRail = { time: number; rail: Rail };

const FollowingText = ({ time, rail, style, ...rest }: TextProps & OnRail) => (
  <Animated.Text {...rest} style={[style, usePin(time, rail)]} />
);

const FollowingView = ({ time, rail, style, ...rest }: ViewProps & OnRail) => (
  <Animated.View {...rest} style={[style, usePin(time, rail)]} />
);

// A pin is first a plain view, which is far quicker to draw. It stays so in a neighbour, a picture or a day paged past.
const TextPin = ({ time, rail, ...rest }: TextProps & OnRail) =>
  rail.isReady ? <FollowingText time={time} rail={rail} {...rest} /> : <Text {...rest} />;

const ViewPin = ({ time, rail, ...rest }: ViewProps & OnRail) =>
  rail.isReady ? <FollowingView time={time} rail={rail} {...rest} /> : <View {...rest} />;

/** Where the `left` of a pin at `x` is measured from. */
const originOf = (x: number, rail: Rail) => (rail.isReady ? x : rail.x);

type PinsProps = { rail: Rail; layout: CurveLayout };

export const PinnedLabels = ({
  rail,
  labels,
  fontSize,
}: Pick<CurveLayout, 'labels'> & { rail: Rail; fontSize: number }) =>
  labels.map((label) => (
    <TextPin key={label.key} time={label.time} rail={rail} {...labelProps(label, fontSize, originOf(label.x, rail))} />
  ));

export const PinnedDots = ({ rail, layout: { dots, span } }: PinsProps) => {
  const handle = useHandle();
  return dots.map(({ key, time, x, y, kind, side }) => (
    <ViewPin
      key={key}
      time={time}
      rail={rail}
      testID={handle(`${kind}-dot`, spanHolds(span, time))}
      style={[
        styles[kind],
        {
          left: x - originOf(x, rail) - DOT_SIZE / 2,
          top: y - DOT_SIZE / 2,
          [kind === 'meter' ? 'backgroundColor' : 'borderColor']: SIDE_INKS[side],
        },
      ]}
    />
  ));
};

/** A finger's tap is found from geometry. Only a screen reader or a keyboard activates a marker itself. */
export const PinnedMarkers = ({ rail, layout, onMarker }: PinsProps & { onMarker: (index: number) => void }) => {
  const handle = useHandle();
  const isOnScreen = use(OnScreenContext);
  return layout.markers.map(({ key, time, x, kind, glyph, count, left, top, description }, index) => {
    const isReachable = isOnScreen && spanHolds(layout.span, time);
    const activate = { name: 'activate', label: 'Open', key: 'Enter', run: () => onMarker(index) };
    return (
      <ViewPin
        key={key}
        time={time}
        rail={rail}
        testID={handle(`${kind}-marker`, isReachable)}
        aria-label={description}
        {...(isReachable ? actionProps('button', [activate]) : { 'aria-hidden': true })}
        style={[styles.target, { left: left - originOf(x, rail) - RIM, top: top - RIM }]}
      >
        <Text allowFontScaling={false} style={[styles[kind], count > 1 && styles.count]}>
          {count > 1 ? count : glyphCharacter(glyph)}
        </Text>
      </ViewPin>
    );
  });
};

const dot = { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 } as const;
const badge = {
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
  target: { position: 'absolute', padding: RIM },
  meal: { ...badge, borderRadius: MARKER_SIZE / 2, backgroundColor: palette.meal },
  workout: { ...badge, borderRadius: corners.sm - 2, backgroundColor: palette.workout },
  count: { fontFamily: typefaces.bold, fontSize: textSizes.caption },
});
