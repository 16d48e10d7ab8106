import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { within } from '@/lib/time/search';
import { spanHolds, spanMeets } from '@/lib/time/span';
import { ChartKey } from '@/ui-kit/chart/ChartKey';
import { STEADY_TOP } from '../../plot/frame';
import type { PartProps } from '../../view.types';
import { bandMeaning } from '../../wording/zone-names';
import { gapsAround, workoutsIn } from './day-content';
import { useDay } from './day.vm';

/** Explains each kind of mark in the span on screen. */
export const DayKey = ({ shown: { period, span } }: PartProps) => {
  const { content } = useDay(period);
  const { trace, slots, workouts, meals, now } = content;
  const display = useGlucoseDisplay();
  const sensor = within(trace.readings, span).filter(({ kind }) => kind === 'cgm');
  return (
    <ChartKey
      entries={{
        band: bandMeaning(display),
        curve: sensor.length > 0 && 'Sensor readings',
        dot: within(trace.dots, span).length > 0 && 'Meter or single reading',
        latest:
          spanHolds(period, now) && sensor.length > 0 && sensor.at(-1) === trace.readings.at(-1) && 'Latest reading',
        gap: gapsAround(content, span).some((gap) => spanMeets(span, gap)) && 'No sensor data',
        walking: slots.some((slot) => spanMeets(span, slot)) && 'Walking',
        workout: workoutsIn(workouts, span).length > 0 && 'Workout',
        meal: within(meals, span).length > 0 && 'Meal, with any carbs. A number counts several.',
        strip: `Scale squeezed over ${display.figure(STEADY_TOP)}`,
      }}
    />
  );
};
