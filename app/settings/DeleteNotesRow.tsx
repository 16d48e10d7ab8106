import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Glyph } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { CarbsNotice } from '@/features/meals/CarbsNotice';
import { describeDeletion, heldLabel } from '@/features/settings/delete-notes-words';
import { useDeleteAllNotes } from '@/features/settings/delete-notes.vm';
import { explain } from '@/lib/errors';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { palette } from '@/styles/tokens';

export const DeleteNotesRow = () => {
  const locale = usePhoneLocale();
  const { held, planning, deletion } = useDeleteAllNotes();
  const plan = planning.data;
  const error = planning.error ?? deletion.error;
  const everything = held && heldLabel(held, locale);
  const canDelete = Boolean(everything) && !planning.isPending && !deletion.isPending;

  const describe = () => {
    if (planning.isPending) return 'Checking what can be reached…';
    if (deletion.isPending) return 'Deleting…';
    return everything === '' ? 'There are no notes' : everything;
  };

  return (
    <>
      <PanelRow
        testID="delete-all-notes"
        title="Delete all app notes"
        subtitle={describe()}
        titleColor={canDelete ? palette.danger : palette.quiet}
        trailing={canDelete && <Glyph name="trash-outline" color={palette.danger} />}
        onPress={canDelete ? () => planning.mutate() : undefined}
      />
      {error && <AmberNotice message={`The deletion did not finish. ${explain(error)}`} />}
      {deletion.isSuccess && <CarbsNotice />}
      {plan && (
        <ConfirmDialog
          destructive
          title={`Delete ${heldLabel(plan.held, locale) || 'all notes'}?`}
          detail={describeDeletion(plan)}
          confirmLabel="Delete all"
          onConfirm={() => {
            planning.reset();
            deletion.mutate();
          }}
          onCancel={planning.reset}
        />
      )}
    </>
  );
};
