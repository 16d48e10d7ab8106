import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/GlyphButton';
import { Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, metrics, palette } from '@/styles/tokens';

const GRADIENT = [palette.bannerTop, palette.bannerFoot] as const;

/** A range of dates wraps between its two dates, never inside one. */
const breakingAtDash = (title: string) => (title.includes(' – ') ? title.replace(/([^–]) /g, '$1\u00a0') : title);

type PeriodBannerProps = {
  width: number;
  title: string;
  subtitle: string;
  /** Without these the banner is only a heading, as in the shared picture. */
  controls?: { unit: string; hasNext: boolean; onStep: (direction: number) => void; onCalendar: () => void };
  children?: ReactNode;
};

export const PeriodBanner = ({ width, title, subtitle, controls, children }: PeriodBannerProps) => {
  const room = width - 2 * gaps.sm - (controls ? 3 * metrics.touch : 0);
  return (
    <LinearGradient colors={GRADIENT} style={styles.banner}>
      <View style={styles.row}>
        {controls && (
          <GlyphButton
            testID="period-previous"
            glyph="chevron-back"
            label={`Previous ${controls.unit}`}
            color={palette.onDark}
            onPress={() => controls.onStep(-1)}
          />
        )}
        <View style={styles.words} {...useAnnouncement(`${title}, ${subtitle}`)}>
          <Words
            testID={controls && 'period-title'}
            role="heading"
            size="figure"
            weight="bold"
            color={palette.onDark}
            maxScale={1.5}
            fitWidth={room}
            centered
          >
            {breakingAtDash(title)}
          </Words>
          <Words
            testID={controls && 'period-subtitle'}
            size="caption"
            color={palette.onDark}
            maxScale={1.5}
            fitWidth={room}
            centered
          >
            {subtitle}
          </Words>
        </View>
        {controls && (
          <>
            <GlyphButton
              testID="period-next"
              glyph="chevron-forward"
              label={`Next ${controls.unit}`}
              color={palette.onDark}
              disabled={!controls.hasNext}
              onPress={() => controls.onStep(1)}
            />
            <GlyphButton
              testID="open-calendar"
              glyph="calendar-outline"
              label="Calendar"
              color={palette.onDark}
              onPress={controls.onCalendar}
              style={styles.calendar}
            />
          </>
        )}
      </View>
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  banner: { padding: gaps.sm, gap: gaps.sm, borderRadius: corners.banner },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  calendar: { borderRadius: corners.card, backgroundColor: palette.bannerWell },
});
