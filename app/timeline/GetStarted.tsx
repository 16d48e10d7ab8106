import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Panel } from '@/components/Panel';
import { noteFailure } from '@/components/PassingNote';
import { Words } from '@/components/Words';
import { useSampleData } from '@/features/health/sample.vm';
import { useGlucoseExtent } from '@/features/timeline/reads/reads.vm';
import { timeline } from '@/features/timeline/timeline.store';
import { useClock } from '@/lib/time/clock.store';
import { gaps, palette } from '@/styles/tokens';

/** The ways to fill a health store that holds no glucose at any date. */
export const GetStarted = ({ onImport }: { onImport: () => void }) => {
  const { show } = useSampleData();
  const isEmpty = useGlucoseExtent(true).data === null;
  if (!isEmpty) return null;

  const trySample = () => show?.().then(() => timeline().showDay(useClock.getState().today), noteFailure);
  return (
    <Panel>
      <Words color={palette.quiet}>There are no glucose readings here yet.</Words>
      <View style={styles.buttons}>
        <ActionButton testID="start-import" label="Import CSV" onPress={onImport} style={styles.button} />
        {show && (
          <ActionButton
            testID="try-sample"
            kind="outline"
            label="Try sample data"
            onPress={trySample}
            style={styles.button}
          />
        )}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
