import type { NamedAction } from '@/components/actions/actions.types';

/** What holding and sliding does, one mark at a time. */
export const steppingActions = (mark: string, step: (direction: number) => void): NamedAction[] => [
  { name: 'increment', label: `Next ${mark}`, key: 'ArrowRight', run: () => step(1) },
  { name: 'decrement', label: `Previous ${mark}`, key: 'ArrowLeft', run: () => step(-1) },
];

/** The item before or after one, going round at the ends. With none chosen, an index of -1, the last or the first. */
export const itemBeside = <Item>(items: Item[], index: number, direction: number) =>
  items.at(index < 0 ? Math.min(0, direction) : (index + direction) % items.length);
