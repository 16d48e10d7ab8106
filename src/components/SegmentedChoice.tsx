import { StyleSheet, View } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

type SegmentedChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedChoice = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.well}>
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={chosen}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View style={[styles.pill, chosen && styles.chosen]}>
            <Words weight="medium" color={chosen ? palette.teal : palette.onDark} centered>
              {option.label}
            </Words>
          </View>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  well: { flexDirection: 'row', borderRadius: corners.card, backgroundColor: palette.bannerWell },
  segment: { flexGrow: 1, padding: gaps.xs },
  // Equal, until large text makes one label need more.
  pill: { flexGrow: 1, minWidth: 64, justifyContent: 'center', borderRadius: corners.md },
  chosen: { backgroundColor: palette.card },
});
