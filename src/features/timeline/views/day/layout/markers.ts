import { mean, range, sum } from 'd3-array';
import type { GlyphName } from '@/components/Glyph';
import type { Workout } from '@/features/activity/activity.types';
import type { MealEntry } from '@/features/meals/meal.types';
import { clamp } from '@/lib/clamp';
import { spanHolds, type Span } from '@/lib/time/span';
import type { Box } from '@/ui-kit/chart/chart.types';
import { MARKER_SIZE, type Marker } from '@/ui-kit/chart/curve/curve.types';
import type { Frame } from '../../../plot/frame';
import { lineHeightOf } from '../../../plot/labels';
import type { TimeScale } from '../../../plot/time-scale';
import { workoutsIn, workoutSpan, type DayContent } from '../day-content';
import { describeMeal, describeWorkout, gramsLabel } from '../day-wording';

/** Sensors read no lower. Whatever sits at the plot's foot stays under it, so that it never hides a low. */
const LOWEST_SENSOR_VALUE = 39;
const INSET = 3;

const WORKOUT_GLYPHS: Partial<Record<Workout['type'], GlyphName>> = {
  walking: 'walk',
  hiking: 'walk',
  running: 'walk',
  cycling: 'bicycle',
  swimming: 'water',
};

export const workoutGlyph = ({ type }: Workout) => WORKOUT_GLYPHS[type] ?? 'barbell';

export type DayMarker = Marker & { caption?: string } & (
    { kind: 'meal'; members: MealEntry[] } | { kind: 'workout'; members: Workout[] }
  );

/** A place for each item, shared only by those whose markers would overlap. */
const placesOf = <Item extends { id: string }>(
  items: Item[],
  xOf: (item: Item) => number,
  scale: TimeScale,
  drawn: Span,
) => {
  const [first, last] = [scale.x(drawn.from) + MARKER_SIZE / 2, scale.x(drawn.to) - MARKER_SIZE / 2];
  const middleOf = (members: Item[]) => clamp(mean(members, xOf) ?? first, first, last);
  const groups: Item[][] = [];
  for (const item of [...items].sort((a, b) => xOf(a) - xOf(b))) {
    let members = [item];
    while (groups.length && middleOf(members) - middleOf(groups[groups.length - 1]) < MARKER_SIZE) {
      members = [...groups.splice(-1)[0], ...members];
    }
    groups.push(members);
  }
  return groups.map((members) => {
    const x = middleOf(members);
    const time = Math.round(drawn.from + (x - scale.x(drawn.from)) * scale.perPoint);
    const box = { left: x - MARKER_SIZE / 2, width: MARKER_SIZE, height: MARKER_SIZE };
    return { ...box, key: `${members[0].id} ${time}`, time, x, members, count: members.length };
  });
};

/** At the plot's foot, with their carbs under them where there is room. */
export const mealMarkers = (
  frame: Frame,
  scale: TimeScale,
  drawn: Span,
  { meals, locale }: DayContent,
): DayMarker[] => {
  const underLows = frame.y(LOWEST_SENSOR_VALUE) + 1;
  const bareTop = Math.max(underLows, frame.bottom - INSET - MARKER_SIZE);
  const raisedTop = bareTop - lineHeightOf(frame.fontSize);
  const hasCaptions = raisedTop > underLows;
  const inSpan = meals.filter(({ time }) => spanHolds(drawn, time));
  return placesOf(inSpan, ({ time }) => scale.x(time), scale, drawn).map((place) => {
    const carbs = place.members.flatMap(({ carbsG }) => carbsG ?? []);
    return {
      ...place,
      kind: 'meal',
      glyph: 'restaurant',
      top: hasCaptions ? raisedTop : bareTop,
      caption: hasCaptions && carbs.length ? gramsLabel(sum(carbs), locale, carbs.length < place.count) : undefined,
      description: place.members.map((meal) => describeMeal(meal, locale)).join('; '),
    };
  });
};

/** At the top of their bands, or as far under it as leaves the readings clear. */
export const workoutMarkers = (
  frame: Frame,
  scale: TimeScale,
  drawn: Span,
  { workouts, locale }: DayContent,
  hidesReading: (box: Box) => boolean,
): DayMarker[] => {
  const xOf = (workout: Workout) => {
    const { left, width } = scale.column(workoutSpan(workout), 0, drawn);
    return left + width / 2;
  };
  const tops = range(frame.top + INSET + 1, frame.bandTop, MARKER_SIZE / 2);
  return placesOf(workoutsIn(workouts, drawn), xOf, scale, drawn).map((place) => ({
    ...place,
    kind: 'workout',
    glyph: workoutGlyph(place.members[0]),
    top: tops.find((top) => !hidesReading({ ...place, top })) ?? tops[0],
    description: place.members.map((workout) => describeWorkout(workout, locale)).join('; '),
  }));
};
