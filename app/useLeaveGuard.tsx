import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';

/** Asks before a screen with unsaved work is left in any way. Render `question`; `leave` goes back without asking. */
export const useLeaveGuard = (unsaved: boolean, wording: { title: string; detail: string }) => {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    finished.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    question: held && (
      <ConfirmDialog
        {...wording}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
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
