import { StyleSheet, View } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';
import { Words } from './Words';

type ProgressBarProps = { label: string; /** From 0 to 1. */ share: number };

export const ProgressBar = ({ label, share }: ProgressBarProps) => {
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.stack}
    >
      <View style={styles.captions}>
        <Words color={palette.quiet} style={styles.label}>
          {label}
        </Words>
        <Words weight="bold">{percent}%</Words>
      </View>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: gaps.sm },
  captions: { flexDirection: 'row', gap: gaps.sm },
  label: { flex: 1 },
  track: { height: gaps.sm, borderRadius: corners.sm, backgroundColor: palette.edge, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: palette.tealBright },
});
