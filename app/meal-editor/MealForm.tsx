import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Page } from '@/components/Page';
import { STORE_WORDS } from '@/features/health/store-words';
import { useMealEditor, type OpenedMeal } from '@/features/meals/editor/editor.vm';
import { MealFormFields } from '@/features/meals/editor/MealFormFields';
import { MealPhotoField } from '@/features/meals/editor/MealPhotoField';
import { ReadingSummary } from '@/features/meals/editor/ReadingSummary';
import { useTwinMeal } from '@/features/meals/editor/twin.vm';
import { TwinNotice } from '@/features/meals/editor/TwinNotice';
import { LostEditNotice } from '@/features/sync/LostEditNotice';
import { timeline } from '@/features/timeline/timeline.store';
import type { PageProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';

export const MealForm = ({ opened }: { opened: OpenedMeal }) => {
  const navigation = useNavigation<PageProps<'MealEditor'>['navigation']>();
  const editor = useMealEditor(opened);
  const twin = useTwinMeal(editor, !opened.id);
  const [askingToDelete, setAskingToDelete] = useState(false);
  const { question, leave } = useLeaveGuard(editor.changed, {
    title: 'Discard your changes?',
    detail: 'What you entered has not been saved.',
  });

  const save = () =>
    editor.save((time) => {
      // A meal that was moved may now be off the chart.
      if (time !== opened.time) timeline().showMoment(time);
      leave();
    });

  const remove = () => {
    setAskingToDelete(false);
    editor.remove(leave);
  };

  const saveLabel = twin ? 'Save as another meal' : 'Save';
  const notices = (editor.failure || twin) && (
    <>
      {editor.failure && <AmberNotice testID="meal-failure" message={editor.failure} />}
      {twin && <TwinNotice twin={twin} onOpen={(mealId) => navigation.replace('MealEditor', { mealId })} />}
    </>
  );
  const footer = (
    <ActionButton
      testID="meal-save"
      label={editor.isSaving ? 'Saving…' : saveLabel}
      disabled={editor.busy}
      onPress={save}
    />
  );

  return (
    <Page
      title={opened.id ? 'Edit meal' : 'Add meal'}
      modal
      onBack={navigation.goBack}
      notices={notices}
      footer={footer}
    >
      {opened.id && <LostEditNotice mealId={opened.id} onReview={() => navigation.replace('Conflicts')} />}
      <ReadingSummary time={editor.fields.time} readingId={editor.readingId} />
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
          detail={`Its note goes from all synced devices, and its carbs from ${STORE_WORDS.name}. The photo stays in your library.`}
          confirmLabel="Delete"
          destructive
          onConfirm={remove}
          onCancel={() => setAskingToDelete(false)}
        />
      )}
      {/* What is being stored can no longer be discarded, so the question waits for the outcome. */}
      {!editor.busy && question}
    </Page>
  );
};
