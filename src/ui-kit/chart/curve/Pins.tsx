import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { actionProps } from '@/components/actions/action-props';
import { GLYPH_FONT, glyphCharacter } from '@/components/Glyph';
import { spanHolds } from '@/lib/time/span';
import { corners, metrics, palette, textSizes, typefaces } from '@/styles/tokens';
import { OnScreenContext, useHandle } from '../../handles';
import { SIDE_INKS } from '../../inks';
import { labelProps } from '../ChartLabels';
import { DOT_SIZE, MARKER_SIZE, type CurveLayout } from './curve.types';
import { usePins } from './PinRail';

const RIM = (metrics.touch - MARKER_SIZE) / 2;

export const PinnedLabels = ({ labels, fontSize }: Pick<CurveLayout, 'labels'> & { fontSize: number }) => {
  const pins = usePins();
  return labels.map((label) => pins.text(label, (origin) => labelProps(label, fontSize, origin)));
};

export const PinnedDots = ({ layout: { dots, span } }: { layout: CurveLayout }) => {
  const [pins, handle] = [usePins(), useHandle()];
  return dots.map((dot) =>
    pins.view(dot, (origin) => ({
      testID: handle(`${dot.kind}-dot`, spanHolds(span, dot.time)),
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

/** A finger's tap is found from geometry. Only a screen reader or a keyboard activates a marker itself. */
export const PinnedMarkers = ({ layout, onMarker }: { layout: CurveLayout; onMarker: (index: number) => void }) => {
  const [pins, handle] = [usePins(), useHandle()];
  const isOnScreen = use(OnScreenContext);
  return layout.markers.map((marker, index) => {
    const { kind, glyph, count, left, top } = marker;
    const isReachable = isOnScreen && spanHolds(layout.span, marker.time);
    const activate = { name: 'activate', label: 'Open', key: 'Enter', run: () => onMarker(index) };
    return pins.view(marker, (origin) => ({
      ...(isReachable ? actionProps('button', [activate]) : { 'aria-hidden': true }),
      testID: handle(`${kind}-marker`, isReachable),
      'aria-label': marker.description,
      style: [styles.target, { left: left - origin - RIM, top: top - RIM }],
      children: (
        <Text allowFontScaling={false} style={[styles[kind], count > 1 && styles.count]}>
          {count > 1 ? count : glyphCharacter(glyph)}
        </Text>
      ),
    }));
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
