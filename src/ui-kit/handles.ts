import { createContext, use } from 'react';

/** False inside a preloaded neighbour or the shared picture, which nobody can touch. */
export const OnScreenContext = createContext(true);

/** Names a part for tests. Only the period on screen carries handles. */
export const useHandle = () => {
  const isOnScreen = use(OnScreenContext);
  return (name: string, isInView = true) => (isOnScreen && isInView ? name : undefined);
};
