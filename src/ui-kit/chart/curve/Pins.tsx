import { use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { actionProps } from '@/components/actions/action-props';
import { GLYPH_FONT, glyphCharacter } from '@/components/Glyph';
import { spanHolds } from '@/lib/time/span';
import { corners, metrics, palette, textSizes, typefaces } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import { labelProps } from '../ChartLabels';
import type { Pin } from '../ruler';
import { DOT_SIZE, MARKER_SIZE, type CurveLayout } from './curve.types';

const RIM = (metrics.touch - MARKER_SIZE) / 2;

type PinsProps = { pin: Pin; layout: CurveLayout };

export const PinnedLabels = ({ pin, labels, fontSize }: Pick<CurveLayout, 'labels'> & { pin: Pin; fontSize: number }) =>
  labels.map((label) => (
    <Text key={label.key} {...labelProps(label, fontSize, pin(label.time, label.left - label.x))} />
  ));

export const PinnedDots = ({ pin, layout: { dots, span } }: PinsProps) => {
  const handle = useHandle();
  return dots.map(({ key, kind, time, y, side }) => (
    <View
      key={key}
      testID={handle(`${kind}-dot`, spanHolds(span, time))}
      style={[
        styles[kind],
        {
          ...pin(time, -DOT_SIZE / 2),
          top: y - DOT_SIZE / 2,
          [kind === 'meter' ? 'backgroundColor' : 'borderColor']: SIDE_INKS[side],
        },
      ]}
    />
  ));
};

/** A finger's tap is found from geometry. Only a screen reader or a keyboard activates a marker itself. */
export const PinnedMarkers = ({ pin, layout, onMarker }: PinsProps & { onMarker: (index: number) => void }) => {
  const handle = useHandle();
  const isOnScreen = use(OnScreenContext);
  return layout.markers.map(({ key, kind, glyph, count, time, top, description }, index) => {
    const isReachable = isOnScreen && spanHolds(layout.span, time);
    const activate = { name: 'activate', label: 'Open', key: 'Enter', run: () => onMarker(index) };
    return (
      <View
        key={key}
        {...(isReachable ? actionProps('button', [activate]) : { 'aria-hidden': true })}
        testID={handle(`${kind}-marker`, isReachable)}
        aria-label={description}
        style={[styles.target, { ...pin(time, -metrics.touch / 2), top: top - RIM }]}
      >
        <Text allowFontScaling={false} style={[styles[kind], count > 1 && styles.count]}>
          {count > 1 ? count : glyphCharacter(glyph)}
        </Text>
      </View>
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
