import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Panel } from '@/components/Panel';
import type { Conflict } from '@/features/sync/conflicts.service';
import { useConflictChoice } from '@/features/sync/conflicts.vm';
import { explain } from '@/lib/errors';
import { gaps } from '@/styles/tokens';
import { MealVersionView } from './MealVersionView';

const QUESTIONS = {
  restore: {
    title: 'Restore this edit?',
    detail: 'It becomes the version in use, on all synced devices. The one that it replaces is kept here.',
    confirmLabel: 'Restore',
  },
  drop: { title: 'Drop this edit?', detail: 'This cannot be undone.', confirmLabel: 'Drop', destructive: true },
};

type ConflictCardProps = { conflict: Conflict };

export const ConflictCard = ({ conflict }: ConflictCardProps) => {
  const choosing = useConflictChoice();
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null);
  const button = { disabled: choosing.isPending, style: styles.button };
  return (
    <Panel testID="conflict">
      <MealVersionView heading="Kept edit" meal={conflict.entry} />
      <MealVersionView heading="In use" meal={conflict.current} />
      {choosing.isError && <AmberNotice message={`Nothing was changed. ${explain(choosing.error)}`} />}
      <View style={styles.buttons}>
        <ActionButton label="Restore" onPress={() => setAsking('restore')} {...button} />
        <ActionButton label="Drop" kind="danger" onPress={() => setAsking('drop')} {...button} />
      </View>
      {asking && (
        <ConfirmDialog
          {...QUESTIONS[asking]}
          onConfirm={() => {
            setAsking(null);
            choosing.mutate({ edit: conflict, choice: asking });
          }}
          onCancel={() => setAsking(null)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.md },
  button: { flexGrow: 1 },
});
