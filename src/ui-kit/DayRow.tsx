import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { gaps, palette, typefaces } from '@/styles/tokens';
import type { ZonePath } from './chart/chart.types';
import { ZoneShapes } from './chart/ZoneShapes';
import { TONE_INKS, type Tone } from './inks';

export const STRIP_HEIGHT = 15;

type DayRowProps = {
  testID: string;
  title: string;
  /** The day's low and high. */
  range: { text: string; tone: Tone }[];
  detail: string;
  /** The whole row, as a screen reader says it. */
  sentence: string;
  width: number;
  strip: ZonePath[];
  onPress: () => void;
};

export const DayRow = ({ title, range, detail, sentence, width, strip, ...button }: DayRowProps) => (
  <Tappable aria-label={sentence} style={styles.row} {...button}>
    <View style={styles.line}>
      <Words weight="medium">{title}</Words>
      <Words size="caption" color={palette.quiet} style={styles.detail}>
        {range.map(({ text, tone }, index) => (
          <Text key={index} style={[styles.end, { color: TONE_INKS[tone] }]}>
            {index ? `–${text}` : text}
          </Text>
        ))}
        {` · ${detail}`}
      </Words>
    </View>
    <Svg width={width} height={STRIP_HEIGHT} style={styles.strip}>
      <ZoneShapes paths={strip} />
    </Svg>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 6, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gaps.sm,
  },
  detail: { flexShrink: 1 },
  end: { fontFamily: typefaces.medium },
  strip: { backgroundColor: palette.muted },
});
