import { StyleSheet, View } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type Chip = { label: string; testID: string; chosen: boolean; onPress: () => void };

/** In a row narrower than this, chips give up their padding so that five fit. */
const NARROW_ROW = 345;

type ChipChoiceProps = { label: string; chips: Chip[]; room: number };

export const ChipFace = ({ label, chosen, narrow }: { label: string; chosen: boolean; narrow?: boolean }) => (
  <View style={[styles.face, narrow && styles.narrow, chosen && styles.chosen]}>
    <Words
      size={narrow ? 'axis' : 'caption'}
      weight={narrow ? 'regular' : 'medium'}
      color={chosen ? palette.teal : palette.quiet}
    >
      {label}
    </Words>
  </View>
);

export const ChipChoice = ({ label, chips, room }: ChipChoiceProps) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {chips.map(({ label, chosen, ...button }) => (
      <Tappable key={label} role="radio" aria-checked={chosen} {...button}>
        <ChipFace label={label} chosen={chosen} narrow={room < NARROW_ROW} />
      </Tappable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  face: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: corners.banner,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.muted,
  },
  narrow: { paddingHorizontal: gaps.xs },
  chosen: { borderColor: palette.teal, backgroundColor: palette.tealTint },
});
