import { Component, type ReactNode } from 'react';
import { messageOf } from '@/lib/errors';
import { ActionButton } from './ActionButton';
import { Page } from './Page';
import { MessageView } from './StateViews';

type CrashGuardProps = { onRestart?: () => void; children: ReactNode };
type CrashGuardState = { message: string | null };

/** Shows an unexpected error with a way back, in place of a blank screen. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  override state: CrashGuardState = { message: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { message: messageOf(error) };
  }

  restart = () => {
    this.props.onRestart?.();
    this.setState({ message: null });
  };

  override render() {
    if (this.state.message === null) return this.props.children;
    return (
      <Page title="Glucose Timeline">
        <MessageView testID="app-error" title="The app could not continue" detail={this.state.message}>
          <ActionButton label="Try again" onPress={this.restart} />
        </MessageView>
      </Page>
    );
  }
}
