import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AlertWords } from '@/components/AlertWords';
import { Words } from '@/components/Words';
import type { ExportResult } from '@/features/exchange/export.service';
import type { OutgoingFile } from '@/lib/files/files.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { FindingList } from './FindingList';

type ExportSummaryProps = { result: ExportResult; disabled: boolean; onShare: (file: OutgoingFile) => void };

export const ExportSummary = ({ result, disabled, onShare }: ExportSummaryProps) => {
  const { files, findings, rowsRefused, first, last } = result;
  const locale = usePhoneLocale();
  const rows = findings.reduce((sum, { count }) => sum + count, 0);
  const isSplit = files.length > 1;
  return (
    <View testID="export-result" style={styles.stack}>
      <AlertWords weight="medium">{`Exported ${countOf(rows, 'row', locale)}, from ${dateLabel(first, locale)} to ${dateLabel(last, locale)}.`}</AlertWords>
      <FindingList findings={findings} />
      <Words color={palette.quiet}>
        Meals are not in it.{' '}
        {rowsRefused
          ? `An import will refuse ${countOf(rowsRefused, 'row', locale)}, for a time or value outside its limits.`
          : 'An import will refuse none of its rows.'}
      </Words>
      {isSplit && (
        <Words color={palette.quiet}>
          That is over 50 MB, so it is in {files.length} files. Keep them all, and import each in turn.
        </Words>
      )}
      {files.map((file, index) => (
        <ActionButton
          key={file.name}
          kind="outline"
          label={isSplit ? `Share file ${index + 1} of ${files.length}` : 'Share again'}
          disabled={disabled}
          onPress={() => onShare(file)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ stack: { gap: gaps.md } });
