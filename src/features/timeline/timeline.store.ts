import { createContext, use } from 'react';
import { create, useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateKeyAt, dayOf, daysBetween, shiftDate, type DateKey, type PeriodUnit } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { spanLength, spanMeets, spanMiddle, type Span } from '@/lib/time/span';
import type { Focus } from './focus.types';
import { isLastPeriod, onDate, stepped, type Place } from './place';
import { CLOSE_UP, endingBy, windowAround, windowBeside } from './zoom';

/** All that Back restores. */
type Position = Place & {
  /** In a rolling period, how far before its end the chosen day lies. */
  daysBack: number;
  /** Which of the unit's charts shows. Null is its first. */
  chart: string | null;
  /** The part of a day on screen, or null for all of it. */
  zoom: Span | null;
  /** The chosen time of day, in minutes since midnight. */
  minute: number | null;
};

export type TimelineState = Position & {
  /** Counts the moves that no gesture made. */
  scene: number;
  focus: Focus | null;
  lowDaysOnly: boolean;
  /** Where Back leads, the nearest last. */
  trail: { position: Position; scrolled: number }[];
  /** Where the page should be after the last move: at an offset, or showing the chart, or the card under it too. */
  scroll: { to: number | 'chart' | 'under-chart' };

  showPeriod: (unit: PeriodUnit, days?: number | null, date?: DateKey) => void;
  showChart: (chart: string) => void;
  /** Goes to a date, in the same kind of period. */
  showDate: (date: DateKey) => void;
  showDay: (date: DateKey) => void;
  /** Opens a day so that Back returns to the week or month. */
  openDay: (date: DateKey) => void;
  /** Opens the Day view close up on a moment. */
  showMoment: (time: number, focus?: Focus) => void;
  /** Chooses one of the days on screen. */
  chooseDay: (date: DateKey) => void;
  chooseMinute: (minute: number | null) => void;
  goBack: () => void;
  step: (direction: number) => void;
  /** A span as long as its day is the whole day. */
  zoomTo: (span: Span | null, focus?: Focus) => void;
  /** Zooms so that Back returns, and brings the chart into view. */
  frame: (span: Span, focus: Focus) => void;
  /** Takes the span at which a pinch or a pan has come to rest. */
  followGesture: (span: Span) => void;
  setFocus: (focus: Focus | null) => void;
};

/** How far the page is scrolled. It changes on every frame, and nothing is drawn from it. */
export const page = {
  scrolled: 0,
  scrolledTo(offset: number) {
    page.scrolled = Math.max(0, offset);
  },
};

export const chosenDate = ({ date, daysBack }: Position) => (daysBack ? shiftDate(date, -daysBack, 'day') : date);

const today = () => useClock.getState().today;

/** A window belongs to the day that holds its middle, or to the day that it `keeps` while any of that is in view. */
const zoomedTo = (wanted: Span, keeps?: DateKey) => {
  const span = endingBy(wanted, dayOf(today()).to);
  const place = onDate(keeps && spanMeets(dayOf(keeps), span) ? keeps : dateKeyAt(spanMiddle(span)), today());
  return { ...place, zoom: spanLength(span) < spanLength(dayOf(place.date)) ? span : null };
};

const scrollToShow = (focus?: Focus): TimelineState['scroll'] => ({
  to: focus?.kind === 'meals' ? 'under-chart' : 'chart',
});

const FRESH_VIEW = { days: null, daysBack: 0, chart: null, zoom: null, minute: null };

export const useTimelineStore = create<TimelineState>((set, get) => {
  const move = (change: Partial<TimelineState>) =>
    set({ scene: get().scene + 1, focus: null, zoom: null, scroll: { to: page.scrolled }, ...change });
  const trailFromHere = () => {
    const { unit, days, date, route, daysBack, chart, zoom, minute, trail } = get();
    return [
      ...trail,
      { position: { unit, days, date, route, daysBack, chart, zoom, minute }, scrolled: page.scrolled },
    ];
  };
  // A place in one day's list means nothing once the person has moved on by themselves.
  const trailToOverview = () => get().trail.filter(({ position }) => position.unit !== 'day');

  return {
    unit: 'day',
    ...FRESH_VIEW,
    ...onDate(today(), today()),
    scene: 0,
    focus: null,
    lowDaysOnly: false,
    trail: [],
    scroll: { to: 0 },

    showPeriod(unit, days = null, date = chosenDate(get())) {
      move({ ...(unit !== get().unit && FRESH_VIEW), unit, days, daysBack: 0, ...onDate(date, today()), trail: [] });
    },
    showChart: (chart) => move({ chart, minute: null }),
    showDate: (date) => move({ ...onDate(date, today()), daysBack: 0, trail: trailToOverview() }),
    showDay: (date) => move({ unit: 'day', ...FRESH_VIEW, ...onDate(date, today()), trail: [], scroll: { to: 0 } }),
    openDay(date) {
      const trail = get().unit === 'day' ? trailToOverview() : trailFromHere();
      get().showDay(date);
      set({ trail });
    },
    showMoment(time, focus) {
      get().openDay(dateKeyAt(time));
      get().zoomTo(windowAround(time, CLOSE_UP), focus);
      set({ scroll: scrollToShow(focus) });
    },
    chooseDay(date) {
      if (date > today() || date === chosenDate(get())) return;
      set(get().days ? { daysBack: daysBetween(date, get().date) } : onDate(date, today()));
    },
    chooseMinute: (minute) => set({ minute, focus: minute === null ? null : { kind: 'time-of-day', minute } }),
    goBack() {
      const { trail } = get();
      const last = trail.at(-1);
      if (last) move({ ...last.position, trail: trail.slice(0, -1), scroll: { to: last.scrolled } });
    },
    step(direction) {
      const { zoom, date } = get();
      if (zoom) return move(zoomedTo(windowBeside(zoom, date, direction)));
      if (direction > 0 && isLastPeriod(get(), today(), usePhoneLocale.getState().firstWeekday)) return;
      move({ ...stepped(get(), direction, today()), trail: trailToOverview() });
    },
    zoomTo(span, focus) {
      move({ ...(span ? zoomedTo(span, get().date) : { trail: trailToOverview() }), focus: focus ?? null });
    },
    frame(span, focus) {
      const trail = trailFromHere();
      get().zoomTo(span, focus);
      set({ trail, scroll: scrollToShow(focus) });
    },
    followGesture: (span) => set({ ...zoomedTo(span), focus: null }),
    setFocus(focus) {
      if (!shallow(focus, get().focus)) set({ focus });
    },
  };
});

/** The shared picture is drawn from a copy, frozen at the tap. */
export const TimelineContext = createContext<StoreApi<TimelineState>>(useTimelineStore);

export const useTimeline = <Part>(select: (state: TimelineState) => Part) => useStore(use(TimelineContext), select);

export const timeline = useTimelineStore.getState;

// A view of today goes on to the new today, and a change of zone can make the chosen date tomorrow.
useClock.subscribe(({ today }, before) => {
  const { date, zoom, showDate } = timeline();
  if (today !== before.today && (date > today || (date === before.today && !zoom))) showDate(today);
});

// Midnight has moved, so the chart must be placed afresh.
usePhoneLocale.subscribe(({ zone }, before) => {
  if (zone !== before.zone) timeline().showDate(timeline().date);
});
