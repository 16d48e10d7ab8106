import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseDisplay } from '@/features/glucose/display';
import { aroundMeal, aroundWorkout } from '@/features/glucose/rules/around';
import { sideOf } from '@/features/glucose/rules/band';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { stretchesIn, type Stretch } from '@/features/glucose/rules/stretches';
import { firstWords } from '@/features/meals/meal-words';
import type { MealEntry } from '@/features/meals/meal.types';
import { clockLabel, endClockLabel } from '@/lib/time/labels';
import { within } from '@/lib/time/search';
import { clippedTo, spanLength, spanMeets, type Span } from '@/lib/time/span';
import type { EventWords } from '@/ui-kit/EventRow';
import { lengthLabel } from '../../../wording/figures-wording';
import { listed, MISSING, sideNames, spoken } from '../../../wording/period-wording';
import { gapsAround, workoutsIn, workoutSpan, type DayContent } from '../day-content';
import { describeStretch, energyLabel, gramsLabel, kindName, workoutTitle } from '../day-wording';
import { framingGap, framingMeals, framingReading, framingStretch, framingWorkouts, type Framing } from '../framing';
import { workoutGlyph } from '../layout/markers';

const SIDE_GLYPHS = { below: 'caret-down', in: 'ellipse', above: 'caret-up' } as const;

type Row = Omit<EventWords, 'time' | 'sentence'> & { at: number; framing: Framing };

export type DayEvent = EventWords & { framing: Framing };

/** What happened in a span, in time order. The facts stand side by side: none is said to cause another. */
export const dayEvents = (content: DayContent, span: Span, display: GlucoseDisplay): DayEvent[] => {
  const { trace, meals, workouts, now, locale } = content;
  const value = (reading: GlucoseReading | null, isSoFar = false) =>
    reading ? display.reading(reading) + (isSoFar ? ' so far' : '') : MISSING;
  const extent = (to: number, beganEarlier: boolean, goesOn: boolean) =>
    listed(
      goesOn ? `goes on at ${endClockLabel(to, locale)}` : `until ${endClockLabel(to, locale)}`,
      beganEarlier && 'began earlier',
    );

  const stretchRow = (stretch: Stretch): Row => ({
    at: stretch.from,
    kind: stretch.side,
    glyph: SIDE_GLYPHS[stretch.side],
    testID: `stretch-${stretch.side}`,
    title: describeStretch(stretch, display),
    detail: listed(
      `${stretch.side === 'below' ? 'Lowest' : 'Highest'} ${value(stretch.extreme)}`,
      extent(stretch.to, stretch.beganEarlier, stretch.goesOn),
    ),
    framing: framingStretch(stretch),
  });

  const dotRow = (reading: GlucoseReading): Row => ({
    at: reading.time,
    kind: sideOf(reading.mgdl),
    glyph: SIDE_GLYPHS[sideOf(reading.mgdl)],
    testID: 'reading-row',
    title: `${value(reading)} at ${clockLabel(reading.time, locale)}`,
    detail: listed(sideNames(display)[sideOf(reading.mgdl)], kindName(reading)),
    framing: framingReading(reading),
  });

  const mealRow = (meal: MealEntry): Row => {
    const { before, highest, atTwoHours, soFar } = aroundMeal(trace, meal.time, now);
    return {
      at: meal.time,
      kind: 'meal',
      glyph: 'restaurant',
      testID: 'meal-row',
      title: listed(firstWords(meal.note) || 'Meal', meal.carbsG !== null && gramsLabel(meal.carbsG, locale)),
      detail: listed(`${value(before)} before`, `highest ${value(highest, soFar)}`, `${value(atTwoHours)} at 2 h`),
      framing: framingMeals([meal]),
    };
  };

  const workoutRow = (workout: Workout): Row => {
    const { atStart, atEnd, lowest, soFar } = aroundWorkout(trace, workoutSpan(workout), now);
    return {
      at: Math.max(workout.start, span.from),
      kind: 'workout',
      glyph: workoutGlyph(workout),
      testID: 'workout-row',
      title: workoutTitle(workout),
      detail: listed(
        `${value(atStart)} at start`,
        `${value(atEnd)} at end`,
        `lowest ${value(lowest, soFar)}`,
        energyLabel(workout, locale),
        workout.start < span.from && 'began earlier',
      ),
      framing: framingWorkouts([workout]),
    };
  };

  const gapRow = (whole: Span): Row => {
    const gap = clippedTo(whole, span);
    return {
      at: gap.from,
      kind: 'quiet',
      glyph: 'ellipsis-horizontal',
      testID: 'gap-row',
      title: `No sensor data for ${lengthLabel(spanLength(gap))}`,
      detail: extent(gap.to, whole.from < gap.from, whole.to > gap.to || gap.to >= now),
      framing: framingGap(gap),
    };
  };

  return [
    ...stretchesIn(trace, span, now).map(stretchRow),
    ...within(trace.dots, span).map(dotRow),
    ...within(meals, span).map(mealRow),
    ...workoutsIn(workouts, span).map(workoutRow),
    ...gapsAround(content, span)
      .filter((gap) => spanMeets(span, gap))
      .map(gapRow),
  ]
    .sort((a, b) => a.at - b.at)
    .map(({ at, ...row }) => {
      const clock = clockLabel(at, locale);
      const time = row.title.endsWith(clock) ? '' : clock;
      return { ...row, time, sentence: `${spoken(time, row.title, row.detail)}.` };
    });
};
