import type { NamedAction } from '@/components/actions/actions.types';
import { within } from '@/lib/time/search';
import { spanLength, type Span } from '@/lib/time/span';
import type { MealToEdit } from '../../edit-meal.context';
import { timeline } from '../../timeline.store';
import { NARROWEST_ZOOM } from '../../viewport/lens-moves';
import { itemBeside, steppingActions } from '../../viewport/stepping';
import type { Touches } from '../../viewport/touches';
import { CLOSE_UP, windowAround } from '../../zoom';
import { mealAtReading, type DayContent, type DayGlucose } from './day-content';
import { framingMeals, framingWorkouts, windowOfLength } from './framing';
import type { DayLayout } from './layout/day-layout';
import { axisGrain } from './layout/day-stops';
import { readingUnder, tapTarget } from './layout/hit-test';
import type { DayMarker } from './layout/markers';

export const focusedReading = () => {
  const { focus } = timeline();
  return focus?.kind === 'reading' ? focus.reading : undefined;
};

/** Zooms by a button. A reading that is in focus stays so. */
export const zoomToLength = (length: number, span: Span, glucose: DayGlucose) => {
  const reading = focusedReading();
  if (reading) timeline().zoomTo(windowAround(reading.time, length), { kind: 'reading', reading });
  else timeline().zoomTo(windowOfLength(length, span, glucose));
};

/** What touches do on the Day chart, and the actions that do the same for a screen reader or a keyboard. */
export const dayActions = (layout: DayLayout, content: DayContent, editMeal: (meal: MealToEdit) => void) => {
  const { span, scale } = layout;
  const { zoomTo, frame, setFocus } = timeline();

  const openMarker = (marker: DayMarker) => {
    if (marker.kind === 'workout') zoomTo(...framingWorkouts(marker.members));
    else if (marker.count > 1) frame(...framingMeals(marker.members));
    else editMeal({ mealId: marker.members[0].id });
  };

  const touches: Touches = {
    tap(point) {
      const { marker, workout, reading } = tapTarget(layout, content, point);
      if (marker) return openMarker(marker);
      if (workout) return zoomTo(...framingWorkouts([workout]));
      setFocus(null);
      if (reading) editMeal(mealAtReading(reading));
    },
    doubleTap: ({ x }) => zoomTo(timeline().zoom ? null : windowAround(scale.timeAt(x), CLOSE_UP)),
    hold(point) {
      const reading = readingUnder(content.trace, layout, point);
      setFocus(reading ? { kind: 'reading', reading } : { kind: 'gap', time: scale.timeAt(point.x) });
    },
    slide({ x, startX }) {
      const grain = axisGrain(span);
      const ends = [startX, x].map((end) => Math.round(scale.timeAt(end) / grain) * grain);
      setFocus({ kind: 'steps', span: { from: Math.min(...ends), to: Math.max(...ends) } });
    },
  };

  const stepReading = (direction: number) => {
    const readings = within(content.trace.readings, span);
    const index = readings.findIndex(({ id }) => id === focusedReading()?.id);
    const reading = itemBeside(readings, index, direction);
    if (reading) setFocus({ kind: 'reading', reading });
  };
  const magnify = (factor: number) => zoomToLength(Math.max(NARROWEST_ZOOM, spanLength(span) / factor), span, content);
  const addMeal = () => {
    const reading = focusedReading();
    if (reading) editMeal(mealAtReading(reading));
  };

  const actions: NamedAction[] = [
    ...steppingActions('reading', stepReading),
    { name: 'activate', label: 'Add a meal at this reading', key: 'Enter', run: addMeal },
    { name: 'zoomIn', label: 'Zoom in', key: '+', run: () => magnify(2) },
    { name: 'zoomOut', label: 'Zoom out', key: '-', run: () => magnify(0.5) },
  ];
  return { touches, actions, openMarker };
};
