import { glucoseDisplay } from '@/features/glucose/display';
import { statsOf } from '@/features/glucose/rules/stats';
import { layoutDay, topLaneHeight } from '@/features/timeline/geometry/day-layout';
import { daySlots } from '@/features/timeline/geometry/day-slots';
import { layoutFrame, scaleFor } from '@/features/timeline/geometry/frame';
import { layoutMonth } from '@/features/timeline/geometry/month-layout';
import { timeScale } from '@/features/timeline/geometry/time-scale';
import { layoutWeek } from '@/features/timeline/geometry/week-layout';
import { periodOf } from '@/lib/time/calendar';
import { BRITISH, periodDataOf, WHOLE_DAY } from '../glucose/support';

const PHONE = { width: 364, fontSize: 12, unit: 'mg/dL', locale: BRITISH };

/** A frame with the shortest plot that the app gives to that font size. */
export const frameFor = (extremes, look = PHONE, top = 0) => {
  const { width, fontSize, unit, locale } = look;
  const size = { width, fontSize, plotHeight: 21 * fontSize };
  return layoutFrame(size, top, scaleFor(extremes), glucoseDisplay(unit, locale));
};

export const dayChart = (trace, options = {}) => {
  const { day = WHOLE_DAY, span = day, look = PHONE, slots = [], workouts = [], now = Infinity } = options;
  const frame = frameFor(statsOf(trace.readings, day), look, topLaneHeight(look.fontSize));
  const scale = timeScale(frame, span);
  return { frame, scale, ...layoutDay(frame, scale, { day, trace, slots, workouts, now, locale: look.locale }) };
};

export const readPeriod = (samples, unit, date) => {
  const period = periodOf(unit, date, 1);
  const data = periodDataOf(samples, period);
  return { period, ...data, stats: data.figures?.stats ?? null };
};

/** The Week or Month chart of a period from `readPeriod`. */
export const daysChart = ({ period, stats, summaries }, { look = PHONE, today = '2099-01-01' } = {}) => {
  const frame = frameFor(stats, look);
  const slots = daySlots(frame, period.days, summaries);
  return { frame, slots, ...(period.unit === 'week' ? layoutWeek : layoutMonth)(frame, slots, today) };
};

export const workout = (start, end, id = 'walk') => ({
  id,
  type: 'walking',
  start,
  end,
  energyKcal: 140,
  source: 'Watch',
});

export const shapeCount = (path) => path.split('M').length - 1;
export const textsOf = (labels) => labels.map(({ text }) => text);
