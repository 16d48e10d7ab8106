import { Component, type ReactNode } from 'react';
import { explain } from '@/lib/errors';
import { ActionButton } from './ActionButton';
import { Page } from './Page';
import { MessageView } from './StateViews';

type CrashGuardProps = {
  /** What to show for an error that has a remedy of its own. */
  remedyFor?: (error: unknown, restart: () => void) => ReactNode;
  children: ReactNode;
};
type CrashGuardState = { crash: { error: unknown } | null };

/** Shows an unexpected error with a way back, in place of a blank screen. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  override state: CrashGuardState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { crash: { error } };
  }

  restart = () => this.setState({ crash: null });

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <Page title="Glucose Timeline">
        {this.props.remedyFor?.(crash.error, this.restart) || (
          <MessageView testID="app-error" title="The app could not continue" detail={explain(crash.error)}>
            <ActionButton label="Try again" onPress={this.restart} />
          </MessageView>
        )}
      </Page>
    );
  }
}
