import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '@/components/Glyph';
import { GlyphButton } from '@/components/GlyphButton';
import { useTextScale, Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, metrics, palette } from '@/styles/tokens';
import { useHandle } from './handles';

const GRADIENT = [palette.bannerTop, palette.bannerFoot] as const;
/** With less room than this between the buttons, at the normal text size, the title takes a row of its own. */
const NARROWEST_TITLE = 130;
/** The title may reach this far over the bare edge of each button beside it. */
const BUTTON_RIM = 12;

/** A range of dates wraps between its two dates, never inside one. */
const breakingAtDash = (title: string) => (title.includes(' – ') ? title.replace(/([^–]) /g, '$1\u00a0') : title);

export type BannerButton = { glyph: GlyphName; label: string; testID: string; disabled?: boolean; onPress: () => void };

type PeriodBannerProps = {
  width: number;
  title: string;
  subtitle: string;
  /** The first stands before the title, and the rest after it. */
  buttons?: BannerButton[];
  children?: ReactNode;
};

export const PeriodBanner = ({ width, title, subtitle, buttons = [], children }: PeriodBannerProps) => {
  const handle = useHandle();
  const scale = useTextScale();
  const fullRoom = width - 2 * gaps.lg;
  const roomBetween = Math.min(fullRoom, width - buttons.length * metrics.touch + 2 * (BUTTON_RIM - gaps.xs));
  const isStacked = !buttons.length || roomBetween < NARROWEST_TITLE * scale;
  const look = { color: palette.onDark, centered: true, fitWidth: isStacked ? fullRoom : roomBetween };
  const [first, ...rest] = buttons.map((button) => (
    <GlyphButton key={button.testID} color={palette.onDark} {...button} />
  ));
  const heading = (
    <View
      style={[styles.heading, { minHeight: metrics.touch * scale }]}
      {...useAnnouncement(`${title} ${subtitle}`.trim())}
    >
      <Words testID={handle('period-title')} role="heading" size="title" weight="bold" {...look}>
        {breakingAtDash(title)}
      </Words>
      {subtitle !== '' && (
        <Words testID={handle('period-subtitle')} size="caption" {...look}>
          {subtitle}
        </Words>
      )}
    </View>
  );
  return (
    <LinearGradient colors={GRADIENT} style={styles.banner}>
      {isStacked && <View style={styles.alone}>{heading}</View>}
      <View style={styles.row}>
        {first}
        <View style={styles.between}>{!isStacked && heading}</View>
        {rest}
      </View>
      {children && <View style={styles.under}>{children}</View>}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: gaps.xs, paddingVertical: 2, borderRadius: corners.banner },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { justifyContent: 'center' },
  alone: { paddingHorizontal: gaps.md },
  between: { flex: 1, marginHorizontal: -BUTTON_RIM, pointerEvents: 'none' },
  under: { paddingHorizontal: 2, paddingBottom: gaps.xs },
});
