import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { useTextScale, Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';
import { useHandle } from './handles';
import { TONE_INKS, ZONE_INKS, type Tone, type ZoneInk } from './inks';

const NARROWEST_STAT = 66;
const ASIDE_LINE = 15;
const MOST_ASIDES = 3;

/** A figure and the words that follow it. Its test handle holds the figure alone. */
export type Phrase = { figure: string; words: string; tone: Tone; handle?: string };

export type Stat = { label: string; figure: string; handle: string; onPress?: () => void };

export type FiguresCardProps = {
  width: number;
  /** The one large figure, and what it is of. */
  lead: Phrase & { caption: string; name: string };
  asides: Phrase[];
  zones: { zone: ZoneInk; share: number }[];
  /** How far the figures can be trusted. */
  note: string;
  stats: Stat[];
  unit: { name: string; action: string; onPress: () => void };
};

const ZoneBar = ({ zones }: Pick<FiguresCardProps, 'zones'>) => (
  <View style={[styles.bar, !zones.length && styles.emptyBar]}>
    {zones.map(({ zone, share }) => (
      <View key={zone} style={[styles.zone, { flexGrow: share, backgroundColor: ZONE_INKS[zone] }]} />
    ))}
  </View>
);

/** Its height depends on the width and the text size alone, so that the chart under it never shifts. */
export const FiguresCard = ({ width, lead, asides, zones, note, stats, unit }: FiguresCardProps) => {
  const handle = useHandle();
  const scale = useTextScale();
  const isStacked = width / stats.length < NARROWEST_STAT * scale;
  const columns = isStacked ? 2 : stats.length;
  const lineHeight = Math.ceil(ASIDE_LINE * scale);
  return (
    <Panel flush style={styles.card} testID={handle('figures-card')}>
      <View style={!isStacked && styles.row}>
        <Tappable
          testID={handle('unit-toggle')}
          accessibilityHint={unit.action}
          onPress={unit.onPress}
          style={styles.shrinks}
        >
          <View testID={handle(lead.name)} style={[styles.lead, isStacked && styles.wraps]}>
            <Words
              testID={lead.handle && handle(lead.handle)}
              size="heading"
              weight="bold"
              color={TONE_INKS[lead.tone]}
              fitWidth={width * (isStacked ? 0.5 : 0.27)}
            >
              {lead.figure}
            </Words>
            <Words size="heading" weight="bold" color={TONE_INKS[lead.tone]}>
              {`${lead.words} `}
            </Words>
            <Words size="caption" color={palette.quiet} style={isStacked ? styles.whole : styles.shrinks}>
              {lead.caption}
            </Words>
          </View>
        </Tappable>
        <View style={[styles.asides, !isStacked && styles.atEnd, { minHeight: MOST_ASIDES * lineHeight }]}>
          {asides.map(({ figure, words, tone, handle: name }) => {
            const look = {
              size: width < 340 ? 'axis' : 'caption',
              weight: 'medium',
              color: TONE_INKS[tone],
              style: { lineHeight },
            } as const;
            return (
              <Words key={tone} {...look}>
                <Words testID={name && handle(name)} {...look}>
                  {figure}
                </Words>
                {words}
              </Words>
            );
          })}
        </View>
      </View>
      <View style={[!isStacked && styles.row, { minHeight: lineHeight + (isStacked ? gaps.sm : 0) }]}>
        <ZoneBar zones={zones} />
        {note !== '' && (
          <Words size="axis" color={palette.quiet} style={{ lineHeight }}>
            {note}
          </Words>
        )}
      </View>
      <View style={styles.stats}>
        {stats.map(({ label, figure, handle: name, onPress }) => {
          const Cell = onPress ? Tappable : View;
          return (
            <Cell key={label} accessible onPress={onPress} style={[styles.stat, { width: `${100 / columns}%` }]}>
              <Words size="caption" color={palette.quiet}>
                {label}
              </Words>
              <Words testID={handle(name)} size="figure" weight="bold" fitWidth={width / columns - gaps.md}>
                {figure}
              </Words>
            </Cell>
          );
        })}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md, paddingTop: gaps.xs, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: gaps.sm },
  lead: { flexDirection: 'row', alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  wraps: { flexWrap: 'wrap' },
  whole: { width: '100%' },
  asides: { justifyContent: 'center' },
  atEnd: { marginLeft: 'auto', alignItems: 'flex-end' },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    height: gaps.sm,
    maxHeight: gaps.sm,
    gap: 1,
    borderRadius: gaps.xs,
    overflow: 'hidden',
  },
  emptyBar: { backgroundColor: palette.muted },
  zone: { flexBasis: 0, minWidth: 2 },
  stats: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { alignItems: 'center' },
});
