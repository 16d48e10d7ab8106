import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';

type Wording = { title: string; detail: string; confirmLabel?: string; cancelLabel?: string };

/** Asks before a screen with unsaved work is left in any way. Render `question`; `leave` goes back without asking. */
export const useLeaveGuard = (unsaved: boolean, wording: Wording) => {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    finished.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    question: held && (
      <ConfirmDialog
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        {...wording}
        onConfirm={() => {
          setHeld(undefined);
          navigation.dispatch(held);
        }}
        onCancel={() => setHeld(undefined)}
      />
    ),
    leave() {
      finished.current = true;
      navigation.goBack();
    },
  };
};
