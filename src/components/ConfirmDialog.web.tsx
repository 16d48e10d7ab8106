import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { gaps, palette } from '@/styles/tokens';
import { ActionButton } from './ActionButton';
import { DEAF_MS, type ConfirmDialogProps } from './confirm-dialog';
import { Panel } from './Panel';
import { Words } from './Words';

/** Asks before an action. It shows for as long as it is mounted. */
export const ConfirmDialog = ({
  title,
  detail,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const [listening, setListening] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setListening(true), DEAF_MS.browser);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal transparent onRequestClose={onCancel} aria-label={title}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <Panel style={styles.dialog}>
          <Words role="heading" size="title" weight="bold">
            {title}
          </Words>
          <Words color={palette.quiet}>{detail}</Words>
          <ActionButton
            testID="dialog-confirm"
            kind={destructive ? 'danger' : 'solid'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <ActionButton testID="dialog-cancel" kind="outline" label={cancelLabel} onPress={onCancel} />
        </Panel>
      </ScrollView>
      {!listening && <View style={StyleSheet.absoluteFill} />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gaps.xl },
  dialog: { width: '100%', maxWidth: 400 },
});
