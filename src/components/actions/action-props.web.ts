import type { KeyboardEvent } from 'react';
import type { NamedAction } from './actions.types';

/** A browser has no screen-reader actions, so each is a key. */
export const actionProps = (role: 'img' | 'button', actions: NamedAction[]) => ({
  role,
  tabIndex: actions.length ? 0 : -1,
  'aria-keyshortcuts': actions.map(({ key }) => key.replace('+', 'Plus')).join(' ') || undefined,
  onKeyDown(event: KeyboardEvent) {
    const action = actions.find(({ key }) => key === event.key);
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action.run();
  },
});
