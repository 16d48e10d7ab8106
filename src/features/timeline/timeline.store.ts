import { create } from 'zustand';
import type { Workout } from '@/features/activity/activity.types';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import {
  dateKeyAt,
  dayOf,
  dayOfMonth,
  shiftDate,
  withDayOfMonth,
  type DateKey,
  type PeriodUnit,
} from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { spanLength, spanMiddle, type Span } from '@/lib/time/span';
import { setFocus } from './focus.store';
import { CLOSE_UP, toWholeMinutes, windowAround, workoutWindow } from './zoom';

export type Place = { unit: PeriodUnit; date: DateKey };

type TimelineState = Place & {
  /** The day of the month to come back to after passing through a shorter month. */
  anchorDay: number;
  /** The part of the Day view on screen, or null for the whole day. */
  zoom: Span | null;
  /** The week or month from which the day on screen was opened. */
  origin: Place | null;

  showPlace: (place: Place) => void;
  showDay: (date: DateKey) => void;
  /** Opens the Day view close up on a moment. */
  showMoment: (time: number) => void;
  showReading: (reading: GlucoseReading) => void;
  showWorkout: (workout: Workout) => void;
  /** Opens a day from the week or month, which `goBack` then restores. */
  openDay: (date: DateKey) => void;
  goBack: () => void;
  step: (direction: number) => void;
  /** A span as long as its day is the whole day. */
  zoomTo: (span: Span | null) => void;
};

const upToToday = (date: DateKey) => {
  const { today } = useClock.getState();
  return date > today ? today : date;
};

const chosen = (date: DateKey) => ({ date: upToToday(date), anchorDay: dayOfMonth(upToToday(date)) });

export const useTimelineStore = create<TimelineState>((set, get) => {
  const move = (change: Partial<TimelineState>) => {
    setFocus(null);
    set({ zoom: null, ...change });
  };
  return {
    unit: 'day',
    ...chosen(useClock.getState().today),
    zoom: null,
    origin: null,

    showPlace: ({ unit, date }) => move({ unit, ...(date !== get().date && chosen(date)), origin: null }),
    showDay: (date) => get().showPlace({ unit: 'day', date }),
    showMoment(time) {
      const date = dateKeyAt(time);
      get().openDay(date);
      get().zoomTo(windowAround(time, CLOSE_UP, dayOf(date)));
    },
    showReading(reading) {
      get().showMoment(reading.time);
      setFocus({ kind: 'reading', reading });
    },
    showWorkout(workout) {
      get().zoomTo(workoutWindow(workout));
      setFocus({ kind: 'workout', workout });
    },
    openDay(date) {
      const { unit, origin } = get();
      move({ unit: 'day', ...chosen(date), origin: unit === 'day' ? origin : { unit, date } });
    },
    goBack() {
      const { origin, showPlace } = get();
      if (origin) showPlace(origin);
    },
    step(direction) {
      const { unit, date, anchorDay } = get();
      const next = shiftDate(date, direction, unit);
      move(unit === 'month' ? { date: upToToday(withDayOfMonth(next, anchorDay)) } : chosen(next));
    },
    zoomTo(span) {
      if (!span) return move({});
      const place = chosen(dateKeyAt(spanMiddle(span)));
      const zoom = toWholeMinutes(span);
      move({ ...place, zoom: spanLength(zoom) < spanLength(dayOf(place.date)) ? zoom : null });
    },
  };
});

// A view of today goes on to the new today, and a change of zone can make the chosen date tomorrow.
useClock.subscribe(({ today }, before) => {
  if (today === before.today) return;
  const { date, zoom } = useTimelineStore.getState();
  if (date > today || (date === before.today && !zoom)) {
    setFocus(null);
    useTimelineStore.setState({ ...chosen(today), zoom: null });
  }
});
