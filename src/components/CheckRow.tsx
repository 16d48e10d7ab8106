import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

type CheckRowProps = { label: string; checked: boolean; onChange: (checked: boolean) => void; testID?: string };

export const CheckRow = ({ label, checked, onChange, testID }: CheckRowProps) => (
  <Tappable
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    testID={testID}
    style={styles.row}
  >
    <Glyph name={checked ? 'checkbox' : 'square-outline'} size={24} />
    <Words style={styles.label}>{label}</Words>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: gaps.sm },
  label: { flexShrink: 1 },
});
