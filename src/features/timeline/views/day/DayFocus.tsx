import { use, useMemo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { clamp } from '@/lib/clamp';
import type { Point } from '@/ui-kit/chart/chart.types';
import type { FocusLayout } from '@/ui-kit/chart/focus/focus.types';
import { FocusMarks } from '@/ui-kit/chart/focus/FocusMarks';
import { HeldMarks, type Spot } from '@/ui-kit/chart/focus/HeldMarks';
import { useOwnPart } from '../../own-part.vm';
import { HeldFingerContext } from '../../viewport/held-finger';
import type { useDay } from './day.vm';
import type { DayLayout } from './layout/day-layout';
import { layoutFocus } from './layout/focus-layout';
import { stopUnder } from './layout/stops';

type UnderFingerProps = { finger: SharedValue<Point>; layout: DayLayout; marks: FocusLayout };

const UnderFinger = ({ finger, layout, marks }: UnderFingerProps) => {
  const stops = layout.stops();
  const spot = useDerivedValue((): Spot => {
    const reading = stopUnder(stops, finger.get());
    return { reading, x: reading?.x ?? clamp(finger.get().x, stops.left, stops.right) };
  });
  return <HeldMarks spot={spot} chartWidth={layout.frame.width} marks={marks} />;
};

type DayFocusProps = { layout: DayLayout; day: ReturnType<typeof useDay> };

/** The only part of the chart that is drawn again as a finger reads along it. */
export const DayFocus = ({ layout, day: { content, steps, reach } }: DayFocusProps) => {
  const focus = useOwnPart((state) => state.focus);
  const finger = use(HeldFingerContext);
  const { trace, now } = content;
  const isReading = focus?.kind === 'reading';
  const stretches = useMemo(() => (isReading ? stretchesIn(trace, reach, now) : []), [isReading, trace, reach, now]);
  const marks = layoutFocus(layout, { ...content, steps, stretches }, focus);
  return (
    <FocusMarks {...marks} name={focus?.kind === 'steps' ? 'steps-bubble' : undefined}>
      {finger && <UnderFinger finger={finger} layout={layout} marks={marks} />}
    </FocusMarks>
  );
};
