import { glucoseDisplay } from '@/features/glucose/display';
import { profileOf } from '@/features/glucose/rules/profile';
import { statsOf } from '@/features/glucose/rules/stats';
import { linearCeiling, linearFrame, steadyFrame, stripCeiling } from '@/features/timeline/plot/frame';
import { timeAxisHeight } from '@/features/timeline/plot/time-axis';
import { highestMark, layoutProfile } from '@/features/timeline/views/by-time/profile-layout';
import { daySlots } from '@/features/timeline/views/daily-ranges/day-slots';
import { drawnAround, layoutDay } from '@/features/timeline/views/day/layout/day-layout';
import { layoutMonth, monthFoot } from '@/features/timeline/views/month/month-layout';
import { layoutWeek, weekFoot } from '@/features/timeline/views/week/week-layout';
import { daysFrom, periodOf } from '@/lib/time/calendar';
import { unionOf } from '@/lib/time/span';
import { BRITISH, periodDataOf, WHOLE_DAY } from '../../glucose/support';

/** The chart on screens of 390 × 844 and 320 × 640. */
export const PHONE = { width: 364, height: 480, fontSize: 12, overscan: 1, unit: 'mg/dL', locale: BRITISH };
export const SMALL_PHONE = { ...PHONE, width: 294, height: 276 };

export const displayOf = ({ unit, locale } = PHONE) => glucoseDisplay(unit, locale);

export const dayContent = (trace, { day = WHOLE_DAY, look = PHONE, slots, workouts, meals, now } = {}) => ({
  day,
  trace,
  slots: slots ?? [],
  workouts: workouts ?? [],
  meals: meals ?? [],
  now: now ?? Infinity,
  locale: look.locale,
});

export const dayChart = (trace, options = {}) => {
  const content = dayContent(trace, options);
  const { span = content.day, look = PHONE } = options;
  const drawn = drawnAround(span, content.day, look.overscan);
  const ceiling = stripCeiling(statsOf(trace.readings, unionOf(content.day, drawn))?.max);
  const frame = steadyFrame(look, displayOf(look), timeAxisHeight(look), ceiling);
  return { content, ...layoutDay(frame, span, drawn, content) };
};

/** The calendar's day, week or month that holds a date, or a number of days from it on. */
export const readPeriod = (samples, unit, date, now) => {
  const period = typeof unit === 'number' ? daysFrom(date, unit) : periodOf(unit, date, 1);
  return { period, ...periodDataOf(samples, period, now) };
};

/** The Week or Month chart of a period from `readPeriod`. */
export const daysChart = ({ period, figures, summaries }, { look = PHONE, today = '2099-01-01' } = {}) => {
  const [layout, foot] = period.days.length > 14 ? [layoutMonth, monthFoot] : [layoutWeek, weekFoot];
  const frame = linearFrame(look, displayOf(look), foot(look.fontSize), linearCeiling(figures?.stats.max));
  const days = { frame, slots: daySlots(frame, period.days, summaries), stats: figures?.stats };
  return { ...days, ...layout({ ...days, today, locale: look.locale }) };
};

export const profileChart = ({ summaries }, look = PHONE) => {
  const profile = profileOf(summaries);
  const frame = linearFrame(look, displayOf(look), timeAxisHeight(look), linearCeiling(highestMark(profile)));
  return { frame, profile, ...layoutProfile(frame, profile, look.locale) };
};

export const workout = (start, end, id = 'walk') => ({
  id,
  type: 'walking',
  start,
  end,
  energyKcal: 140,
  source: 'Watch',
});

export const meal = (time, note = '', carbsG = null) => ({ id: `meal-${time}`, time, note, carbsG });

export const textsOf = (labels) => labels.map(({ text }) => text);

/** Text as it reads, wherever it may break. */
export const plainly = (text) => text.replaceAll('\u00a0', ' ').replaceAll('\u2060', '');
