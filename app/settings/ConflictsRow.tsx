import { PanelRow } from '@/components/PanelRow';
import { useConflicts } from '@/features/sync/conflicts.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';

type ConflictsRowProps = { onPress: () => void };

export const ConflictsRow = ({ onPress }: ConflictsRowProps) => {
  const count = useConflicts().data?.length;
  const locale = usePhoneLocale();
  if (!count) return null;
  return (
    <PanelRow
      testID="open-conflicts"
      title="Conflicting edits"
      subtitle={`${countOf(count, 'edit', locale)} kept for you to restore or drop`}
      onPress={onPress}
    />
  );
};
