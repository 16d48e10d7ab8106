import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';
import { ZONE_BAR_COLORS } from './chart/zone-paint';

const ZONES = ['below', 'in', 'above'] as const;

type ByZone<Value> = Record<(typeof ZONES)[number], Value>;

export type BandCardProps = {
  /** `70–180`. */
  band: string;
  /** Null where there is no sensor data to weigh. */
  time: { percents: ByZone<string>; weights: ByZone<number> } | null;
  note: string;
  handles: boolean;
};

export const BandCard = ({ band, time, note, handles }: BandCardProps) => (
  <Panel flush style={styles.card} testID={handles ? 'band-card' : undefined}>
    {time && (
      <>
        <View style={styles.figures}>
          <Words weight="bold">
            <Words weight="bold" testID={handles ? 'stat-in-band' : undefined}>
              {time.percents.in}
            </Words>
            % in {band}
          </Words>
          <Words size="caption" color={palette.quiet}>
            {time.percents.below}% below · {time.percents.above}% above
          </Words>
        </View>
        <View style={styles.bar}>
          {ZONES.filter((zone) => time.weights[zone] > 0).map((zone) => (
            <View
              key={zone}
              style={[styles.share, { flexGrow: time.weights[zone], backgroundColor: ZONE_BAR_COLORS[zone] }]}
            />
          ))}
        </View>
      </>
    )}
    <Words size="caption" color={palette.quiet}>
      {note}
    </Words>
  </Panel>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md, paddingVertical: gaps.sm, gap: gaps.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gaps.sm,
  },
  bar: { flexDirection: 'row', height: gaps.sm, gap: 1, borderRadius: gaps.xs, overflow: 'hidden' },
  share: { flexBasis: 0, minWidth: 2 },
});
