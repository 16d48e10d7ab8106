import { ActionButton } from '@/components/ActionButton';
import { MessageView } from '@/components/StateViews';
import { useAccessRequest, type AccessProblem } from './access.vm';
import { CouldNotOpen, OpenStoreSettings } from './OpenStoreSettings';
import { STORE_WORDS } from './store-words';

const { name, directions } = STORE_WORDS;

const WORDING: Record<AccessProblem, { title: string; detail: string; button?: string }> = {
  denied: {
    title: 'No access to your glucose',
    detail: `This app is not allowed to read glucose from ${name}. ${directions}`,
    button: 'Open settings',
  },
  'nothing-readable': {
    title: 'No glucose to show',
    detail: `Either ${name} holds no glucose yet, or this app is not allowed to read it. ${directions} Check too that your sensor or meter app shares with ${name}.`,
    button: 'Open settings',
  },
  'needs-install': {
    title: `Install or update ${name}`,
    detail: `Your readings come from ${name}, which is missing or out of date on this phone.`,
    button: `Get ${name}`,
  },
  unavailable: {
    title: 'No health store on this device',
    detail: `Your readings come from ${name}, which this device or profile does not offer. Meals and notes still work.`,
  },
};

type AccessStateProps = { problem: AccessProblem };

/** Stands in for the chart when no glucose can be read, and leads to where that is changed. */
export const AccessState = ({ problem }: AccessStateProps) => {
  const request = useAccessRequest();
  const { title, detail, button } = WORDING[problem];
  return (
    <MessageView testID="access-state" title={title} detail={detail}>
      {button && <OpenStoreSettings testID="access-settings" label={button} />}
      {/* A store that was never asked does not list the app. One that was refused twice asks no more. */}
      {problem === 'denied' && !request.isSuccess && (
        <ActionButton kind="link" label="Ask again" disabled={request.isPending} onPress={() => request.mutate()} />
      )}
      {request.isError && <CouldNotOpen />}
    </MessageView>
  );
};
