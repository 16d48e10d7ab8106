import { useState } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MessageView } from '@/components/StateViews';
import { findPersonalCloud } from '@/features/sync/cloud/cloud.platform';
import type { PersonalCloud } from '@/features/sync/cloud/cloud.types';
import { useDatabase } from '@/lib/database/database';
import { explain } from '@/lib/errors';
import { startAfresh } from './start-afresh.service';

const whatComesBack = (cloud: PersonalCloud | null) => {
  if (!cloud) return 'There is no cloud copy to bring back.';
  const synced = `meals that were synced come back from ${cloud.name}.`;
  return cloud.signIn ? `If sync was connected, ${synced}` : `Sync is turned on, and ${synced}`;
};

// It also runs where no provider could open, so it uses none.
const useFreshStart = () => {
  const [cloud] = useState(findPersonalCloud);
  const [state, setState] = useState<{ busy: boolean; failure?: string }>({ busy: false });
  return {
    ...state,
    detail: `Starting afresh keeps the damaged file on this device, and begins a new, empty one. ${whatComesBack(cloud)}`,
    start() {
      setState({ busy: true });
      startAfresh(cloud).catch((error) =>
        setState({ busy: false, failure: `The app could not start afresh. ${explain(error)}` }),
      );
    },
  };
};

const TITLE = 'The app’s data file is damaged';

/** Stands in for the app when its database is too damaged to open. */
export const DamageView = ({ onRetry }: { onRetry: () => void }) => {
  const { busy, failure, detail, start } = useFreshStart();
  return (
    <MessageView testID="app-error" title={TITLE} detail={detail}>
      {failure && <AmberNotice message={failure} />}
      <ActionButton label="Start afresh" disabled={busy} onPress={start} />
      <ActionButton kind="link" label="Try again" disabled={busy} onPress={onRetry} />
    </MessageView>
  );
};

/** Shows once damage is met in a database that did open. What can still be read stays in use meanwhile. */
export const DamageNotice = () => {
  const damaged = useStore(useDatabase().damaged);
  const { busy, failure, detail, start } = useFreshStart();
  const [asking, setAsking] = useState(false);
  if (!damaged || busy) return null;
  return (
    <>
      <AmberNotice
        compact
        message={failure ?? TITLE}
        action={{ label: 'Start afresh', onPress: () => setAsking(true) }}
      />
      {asking && (
        <ConfirmDialog
          title="Start afresh?"
          detail={detail}
          confirmLabel="Start afresh"
          destructive
          onConfirm={() => {
            setAsking(false);
            start();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
