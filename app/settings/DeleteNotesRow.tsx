import { useState } from 'react';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Glyph } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { CarbsNotice } from '@/features/meals/CarbsNotice';
import { useDeleteAllNotes, useMealCount } from '@/features/settings/delete-notes.vm';
import { useConflicts } from '@/features/sync/conflicts.vm';
import { messageOf } from '@/lib/errors';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { palette } from '@/styles/tokens';

export const DeleteNotesRow = () => {
  const locale = usePhoneLocale();
  const { data: mealCount } = useMealCount();
  const keptCount = useConflicts().data?.length;
  const deletion = useDeleteAllNotes();
  const [asking, setAsking] = useState(false);

  const meals = countOf(mealCount ?? 0, 'meal', locale);
  const everything = keptCount ? `${meals} and ${countOf(keptCount, 'kept edit', locale)}` : meals;
  const canDelete = Boolean(mealCount || keptCount) && !deletion.isPending;
  const subtitle = canDelete ? everything : mealCount === 0 ? 'There are no notes' : undefined;
  const confirm = () => {
    setAsking(false);
    deletion.mutate();
  };

  return (
    <>
      <PanelRow
        testID="delete-all-notes"
        title="Delete all app notes"
        subtitle={deletion.isPending ? 'Deleting…' : subtitle}
        titleColor={canDelete ? palette.danger : palette.quiet}
        trailing={canDelete && <Glyph name="trash-outline" color={palette.danger} />}
        onPress={canDelete ? () => setAsking(true) : undefined}
      />
      {deletion.isError && <AmberNotice message={`The notes could not be deleted. ${messageOf(deletion.error)}`} />}
      {deletion.isSuccess && <CarbsNotice />}
      {asking && (
        <ConfirmDialog
          destructive
          title={`Delete ${everything}?`}
          detail="Every meal is deleted, here and on all synced devices, with the carbs that this app wrote to the health store. Your photos and glucose readings stay. This cannot be undone."
          confirmLabel="Delete all"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
