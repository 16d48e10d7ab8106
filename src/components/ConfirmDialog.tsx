import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';
import { DEAF_MS, type ConfirmDialogProps } from './confirm-dialog';

/**
 * Asks before an action, once, in the words that it is mounted with. It uses the system's alert, because React
 * Native's `Modal` can freeze iOS over a native modal or when it closes along with a screen.
 */
export const ConfirmDialog = (props: ConfirmDialogProps) => {
  const { title, detail, confirmLabel, cancelLabel = 'Cancel', destructive, onConfirm, onCancel } = props;
  const answer = useEffectEvent((confirmed: boolean) => (confirmed ? onConfirm() : onCancel()));
  const ask = useEffectEvent((hear: (confirmed: boolean) => void) =>
    Alert.alert(
      title,
      detail,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => hear(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => hear(true) },
      ],
      { cancelable: true, onDismiss: () => hear(false) },
    ),
  );
  useEffect(() => {
    // An alert cannot be taken back, so one that outlives its question does nothing.
    let stillAsked = true;
    const timer = setTimeout(() => ask((confirmed) => stillAsked && answer(confirmed)), DEAF_MS.phone);
    return () => {
      clearTimeout(timer);
      stillAsked = false;
    };
  }, []);
  return null;
};
