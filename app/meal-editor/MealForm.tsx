import { useState } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Page } from '@/components/Page';
import { useMealEditor, type OpenedMeal } from '@/features/meals/editor/editor.vm';
import { MealFormFields } from '@/features/meals/editor/MealFormFields';
import { MealPhotoField } from '@/features/meals/editor/MealPhotoField';
import { ReadingSummary } from '@/features/meals/editor/ReadingSummary';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { useLeaveGuard } from '../useLeaveGuard';

type MealFormProps = {
  opened: OpenedMeal;
  /** The value of the reading that was tapped. */ mgdl?: number;
  onClose: () => void;
};

export const MealForm = ({ opened, mgdl, onClose }: MealFormProps) => {
  const editor = useMealEditor(opened);
  const [askingToDelete, setAskingToDelete] = useState(false);
  const { question, leave } = useLeaveGuard(editor.changed, {
    title: 'Discard your changes?',
    detail: 'What you entered has not been saved.',
  });

  const save = () =>
    editor.save((time) => {
      // A meal that was moved may now be off the chart.
      if (time !== opened.time) useTimelineStore.getState().showMoment(time);
      leave();
    });

  const remove = () => {
    setAskingToDelete(false);
    editor.remove(leave);
  };

  const footer = (
    <>
      {editor.failure && <AmberNotice testID="meal-failure" message={editor.failure} />}
      <ActionButton testID="meal-save" label="Save" disabled={editor.busy} onPress={save} />
    </>
  );

  return (
    <Page title={opened.id ? 'Edit meal' : 'Add meal'} modal onBack={onClose} footer={footer}>
      <ReadingSummary
        time={editor.fields.time}
        readingId={editor.readingId}
        knownMgdl={editor.readingId ? mgdl : undefined}
      />
      <MealFormFields editor={editor} />
      <MealPhotoField editor={editor} />
      {opened.id && (
        <ActionButton
          testID="meal-delete"
          kind="danger"
          label="Delete"
          disabled={editor.busy}
          onPress={() => setAskingToDelete(true)}
        />
      )}
      {askingToDelete && (
        <ConfirmDialog
          title="Delete this meal?"
          detail="Its note goes from all synced devices, and its carbs from Health. The photo stays in your library."
          confirmLabel="Delete"
          destructive
          onConfirm={remove}
          onCancel={() => setAskingToDelete(false)}
        />
      )}
      {question}
    </Page>
  );
};
