import { useMemo } from 'react';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { FocusMarks } from '@/ui-kit/chart/FocusMarks';
import { useOwnPart } from '../../own-part.vm';
import type { useDay } from './day.vm';
import type { DayLayout } from './layout/day-layout';
import { layoutFocus } from './layout/focus-layout';

/** The only part of the chart that is drawn again as a finger reads along it. */
export const DayFocus = ({
  layout,
  day: { content, steps, reach },
}: {
  layout: DayLayout;
  day: ReturnType<typeof useDay>;
}) => {
  const focus = useOwnPart((state) => state.focus);
  const { trace, now } = content;
  const isReading = focus?.kind === 'reading';
  const stretches = useMemo(() => (isReading ? stretchesIn(trace, reach, now) : []), [isReading, trace, reach, now]);
  return (
    <FocusMarks
      {...layoutFocus(layout, { ...content, steps, stretches }, focus)}
      name={focus?.kind === 'steps' ? 'steps-bubble' : undefined}
    />
  );
};
