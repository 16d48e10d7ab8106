import type { ViewProps } from 'react-native';

/**
 * When words are spoken: each time they `change`, or also as they first `appear`. An `alert` does not wait for them
 * to stop changing.
 */
export type Occasion = 'change' | 'appear' | 'alert';

/** Has a screen reader speak the words. Spread the result on the element that shows them. */
export type UseAnnouncement = (words: string, occasion?: Occasion) => Pick<ViewProps, 'role' | 'aria-live'>;
