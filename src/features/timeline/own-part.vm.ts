import { createContext, use } from 'react';
import { useTimeline, type TimelineState } from './timeline.store';

/** True inside a page that waits beside the one on screen. */
export const NeighbourContext = createContext(false);

/** What the person has picked out on this chart. A neighbour has nothing. */
export const useOwnPart = <Part>(select: (state: TimelineState) => Part) => {
  const isNeighbour = use(NeighbourContext);
  return useTimeline((state) => (isNeighbour ? null : select(state)));
};
