import type { Workout } from '@/features/activity/activity.types';
import type { MealEntry } from '@/features/meals/meal.types';
import type { GlyphName } from '@/components/Glyph';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { spanHolds } from '@/lib/time/span';
import { metrics } from '@/styles/tokens';
import type { LaneMarker } from '@/ui-kit/day/day.types';
import { MARKER_SIZE } from '@/ui-kit/day/MarkerLane';
import { describeMeal, describeWorkout } from '../wording/day-wording';
import { workoutsIn } from './day-layout';
import { clamp } from './shapes';
import type { TimeScale } from './time-scale';

const WORKOUT_GLYPHS: Partial<Record<Workout['type'], GlyphName>> = {
  walking: 'walk',
  hiking: 'walk',
  running: 'walk',
  cycling: 'bicycle',
  swimming: 'water',
};

export type Marker<Item> = LaneMarker & { items: Item[] };

/** Groups items, in order, until the groups' middles are a full touch target apart. */
const groupClose = <Item>(items: Item[], xOf: (item: Item) => number, { span, x }: TimeScale) => {
  const groups: { x: number; items: Item[] }[] = [];
  const middleOf = (group: Item[]) =>
    clamp((xOf(group[0]) + xOf(group[group.length - 1])) / 2, MARKER_SIZE / 2 + 2, x(span.to));
  for (const item of items) {
    const last = groups[groups.length - 1];
    if (last && middleOf([item]) - last.x < metrics.touch) {
      last.items.push(item);
      last.x = middleOf(last.items);
    } else groups.push({ x: middleOf([item]), items: [item] });
  }
  return groups;
};

export const mealMarkers = (meals: MealEntry[], scale: TimeScale, locale: PhoneLocale): Marker<MealEntry>[] =>
  groupClose(
    meals.filter(({ time }) => spanHolds(scale.span, time)),
    ({ time }) => scale.x(time),
    scale,
  ).map(({ x, items }) => ({
    key: items[0].id,
    x,
    items,
    count: items.length,
    glyph: 'restaurant',
    label: items.map((meal) => describeMeal(meal, locale)).join('; '),
  }));

export const workoutMarkers = (workouts: Workout[], scale: TimeScale, locale: PhoneLocale): Marker<Workout>[] => {
  const xOf = ({ start, end }: Workout) => {
    const { left, width } = scale.stretch(start, end);
    return left + width / 2;
  };
  const inOrder = workoutsIn(workouts, scale.span).sort((a, b) => xOf(a) - xOf(b));
  return groupClose(inOrder, xOf, scale).map(({ x, items }) => ({
    key: items[0].id,
    x,
    items,
    count: items.length,
    glyph: WORKOUT_GLYPHS[items[0].type] ?? 'barbell',
    label: items.map((workout) => describeWorkout(workout, locale)).join('; '),
  }));
};
