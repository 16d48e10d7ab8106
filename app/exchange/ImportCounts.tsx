import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import type { ImportJob } from '@/features/exchange/import.store';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf } from '@/lib/locale/numbers';
import { corners, gaps, palette } from '@/styles/tokens';

/** How a file's rows divide, and what is wrong with the first invalid ones. */
export const ImportCounts = ({ job }: { job: ImportJob }) => {
  const locale = usePhoneLocale();
  const unlisted = job.rowsInvalid - job.problems.length;
  const counts = [
    { testID: 'import-new', label: job.state === 'done' ? 'Added' : 'New', count: job.rowsNew },
    { testID: 'import-skipped', label: 'Skipped as existing', count: job.rowsSkipped },
    { testID: 'import-invalid', label: 'Invalid', count: job.rowsInvalid },
  ];
  return (
    <>
      <View style={styles.well}>
        {counts.map(({ testID, label, count }) => (
          <View key={testID} accessible style={styles.row}>
            <Words style={styles.label}>{label}</Words>
            <Words testID={testID} size="title" weight="bold">
              {countLabel(count, locale)}
            </Words>
          </View>
        ))}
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
  label: { flex: 1 },
  problems: { gap: gaps.xs },
});
