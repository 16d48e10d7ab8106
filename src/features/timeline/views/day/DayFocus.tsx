import { useMemo } from 'react';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { useOwnPart } from '../../own-part.vm';
import { FollowedFocus } from '../../viewport/FollowedFocus';
import type { useDay } from './day.vm';
import type { DayLayout } from './layout/day-layout';
import { axisStops } from './layout/day-stops';
import { layoutFocus } from './layout/focus-layout';

type DayFocusProps = { layout: DayLayout; day: ReturnType<typeof useDay> };

/** The only part of the chart that is drawn again as a finger reads along it. */
export const DayFocus = ({ layout, day: { content, steps, reach } }: DayFocusProps) => {
  const focus = useOwnPart((state) => state.focus);
  const { frame, scale, stops } = layout;
  const { trace, now } = content;
  const isReading = focus?.kind === 'reading';
  const stretches = useMemo(() => (isReading ? stretchesIn(trace, reach, now) : []), [isReading, trace, reach, now]);
  return (
    <FollowedFocus
      {...layoutFocus(layout, { ...content, steps, stretches }, focus)}
      name={focus?.kind === 'steps' ? 'steps-bubble' : undefined}
      frame={frame}
      stopsFor={(touch) => (touch === 'hold' ? stops() : axisStops(frame, scale))}
    />
  );
};
