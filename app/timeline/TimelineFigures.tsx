import { use } from 'react';
import { useFigures } from '@/features/timeline/figures.vm';
import type { PartProps } from '@/features/timeline/view.types';
import { FiguresCard } from '@/ui-kit/FiguresCard';
import { OnScreenContext } from '@/ui-kit/handles';

// "4 min ago" would be untrue by the time that anyone reads a picture.
export const TimelineFigures = ({ shown, width }: PartProps) => (
  <FiguresCard width={width} {...useFigures(shown, use(OnScreenContext))} />
);
