import { useMutation } from '@tanstack/react-query';
import { StyleSheet, Switch, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { PanelRow } from '@/components/PanelRow';
import { useSyncService } from '@/features/sync/sync.service';
import { useSyncStatus } from '@/features/sync/sync.vm';
import { explain } from '@/lib/errors';
import { gaps, palette } from '@/styles/tokens';

type SyncSectionProps = { onOpenMeal: (mealId: string) => void };

export const SyncSection = ({ onOpenMeal }: SyncSectionProps) => {
  const { cloud, syncNow, turnOn, turnOff, acceptAccount } = useSyncService();
  const { enabled, running, outcome, title, detail, warnings } = useSyncStatus();
  const change = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  const button = (label: string, kind: 'solid' | 'outline', action: () => Promise<void>) => (
    <ActionButton
      label={label}
      kind={kind}
      disabled={change.isPending}
      onPress={() => change.mutate(action)}
      style={styles.button}
    />
  );

  const toggle = cloud && !cloud.signIn && (
    <Switch
      aria-label={`Sync with ${cloud.name}`}
      value={enabled}
      trackColor={{ true: palette.teal }}
      onValueChange={(on) => change.mutate(on ? turnOn : turnOff)}
    />
  );
  const needsConnecting = cloud?.signIn && (!enabled || outcome?.result === 'access-lost');
  const canSync = enabled && !needsConnecting && outcome?.result !== 'other-account';
  const damagedMeal = outcome?.result === 'synced' && outcome.setAside.here.at(0);

  return (
    <>
      <PanelRow testID="sync-status" title={title} subtitle={detail} trailing={toggle} />
      {warnings.map((warning) => (
        <AmberNotice key={warning} message={warning} />
      ))}
      {damagedMeal && (
        <ActionButton kind="outline" label="Open the damaged meal" onPress={() => onOpenMeal(damagedMeal.id)} />
      )}
      {change.isError && <AmberNotice message={`That did not work. ${explain(change.error)}`} />}
      {(enabled || needsConnecting) && (
        <View style={styles.buttons}>
          {needsConnecting && button(`Connect ${cloud.name}`, 'solid', turnOn)}
          {outcome?.result === 'other-account' &&
            button('Use this account', 'solid', () => acceptAccount(outcome.account))}
          {canSync && (
            <ActionButton label="Sync now" kind="outline" disabled={running} onPress={syncNow} style={styles.button} />
          )}
          {enabled && cloud?.signIn && button('Disconnect', 'outline', turnOff)}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
