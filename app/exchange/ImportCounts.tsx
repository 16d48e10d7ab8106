import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import type { ImportJob } from '@/features/exchange/import-job';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { corners, gaps, palette } from '@/styles/tokens';

type CountProps = { label: string; count: number; testID: string; /** Of the count above it. */ isPart?: boolean };

const Count = ({ label, count, testID, isPart }: CountProps) => (
  <View accessible style={[styles.row, isPart && styles.part]}>
    <Words color={isPart ? palette.quiet : undefined} style={styles.label}>
      {label}
    </Words>
    <Words testID={testID} {...(isPart ? { color: palette.quiet } : { size: 'title', weight: 'bold' })}>
      {countLabel(count, usePhoneLocale())}
    </Words>
  </View>
);

/** How a file's rows divide, and what is wrong with the first invalid ones. */
export const ImportCounts = ({ job }: { job: ImportJob }) => {
  const locale = usePhoneLocale();
  const unlisted = job.rowsInvalid - job.problems.length;
  const { existing, repeats, zeroSteps } = job.skips;
  return (
    <>
      <View style={styles.well}>
        <Count testID="import-new" label={job.state === 'done' ? 'Added' : 'New'} count={job.rowsNew} />
        <Count testID="import-skipped" label="Skipped" count={job.rowsSkipped} />
        {existing > 0 && (
          <Count isPart testID="import-existing" label="Existing in the health store" count={existing} />
        )}
        {repeats > 0 && <Count isPart testID="import-repeats" label="Repeats within the file" count={repeats} />}
        {zeroSteps > 0 && <Count isPart testID="import-zero-steps" label="Zero steps" count={zeroSteps} />}
        {job.format?.isVendors && <Count testID="import-not-glucose" label="Not glucose" count={job.rowsNotGlucose} />}
        <Count testID="import-invalid" label="Invalid" count={job.rowsInvalid} />
      </View>
      {job.problems.length > 0 && (
        <View testID="import-problems" style={styles.problems}>
          {job.problems.map(({ line, reason }) => (
            <Words key={line} size="caption">
              <Words size="caption" weight="bold" color={palette.danger}>
                Line {line}:
              </Words>{' '}
              {reason}.
            </Words>
          ))}
          {unlisted > 0 && <Words size="caption">And {countOf(unlisted, 'more invalid row', locale)}.</Words>}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  well: { padding: gaps.md, gap: gaps.sm, borderRadius: corners.md, backgroundColor: palette.muted },
  row: { flexDirection: 'row', alignItems: 'baseline', columnGap: gaps.md },
  part: { paddingLeft: gaps.lg },
  label: { flex: 1 },
  problems: { gap: gaps.xs },
});
