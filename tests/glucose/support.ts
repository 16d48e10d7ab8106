import * as fc from 'fast-check';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { buildTrace, TRACE_MARGIN } from '@/features/glucose/rules/trace';
import { joinDays, prepareDay } from '@/features/timeline/reads/period-data';
import { within } from '@/lib/time/search';
import { MINUTE, widenSpan } from '@/lib/time/span';

export const BRITISH = {
  languageTag: 'en-GB',
  firstWeekday: 1,
  hour12: false,
  decimalMark: '.',
  groupMark: ',',
  zone: 'UTC',
  monthFirst: false,
};
export const AMERICAN = { ...BRITISH, languageTag: 'en-US', firstWeekday: 0, hour12: true, monthFirst: true };

/** A time of day on 22 Jan 2024, in UTC. */
export const at = (clock) => Date.parse(`2024-01-22T${clock}Z`);
export const between = (from, to) => ({ from: at(from), to: at(to) });
export const WHOLE_DAY = between('00:00', '24:00');

export const sample = (time, mgdl, source = 'Sensor', kindHint = null) => ({
  id: `${source}-${time}-${mgdl}`,
  time,
  mgdl,
  source,
  kindHint,
});

/** Evenly spaced samples. A null value leaves a hole. */
export const series = (start, values, { minutes = 5, source = 'Sensor' } = {}) =>
  values.flatMap((mgdl, index) => (mgdl === null ? [] : [sample(start + index * minutes * MINUTE, mgdl, source)]));

export const throughMmol = (mgdl) => Number((mgdl / MGDL_PER_MMOL).toFixed(1)) * MGDL_PER_MMOL;
export const repeated = (count, mgdl) => Array(count).fill(mgdl);
export const inTimeOrder = (...lists) => lists.flat().sort((a, b) => a.time - b.time);
export const traceOf = (...lists) => buildTrace(inTimeOrder(...lists), Infinity);
export const valuesOf = (readings) => readings.map(({ mgdl }) => mgdl);
export const linesOf = (trace) => trace.runs().map(valuesOf);

/** So many local days from a date on. */
export { daysFrom } from '@/lib/time/calendar';

/** What a read of the period gives, from samples in time order. */
export const periodDataOf = (samples, period, now = Infinity) => {
  const trace = buildTrace(within(samples, widenSpan(period, TRACE_MARGIN)), now);
  const days = period.days.map((day) => prepareDay(trace, day, now));
  return joinDays(days, period, now, () => trace);
};

/** Samples from `start` on, with equal times, jitter, gaps, flags and up to three sources that often agree. */
export const untidySamples = (start, maxLength = 300) =>
  fc
    .array(
      fc.record({
        minutes: fc.constantFrom(0, 0.5, 1, 5, 5, 5, 5, 15, 16, 17, 20, 21, 95),
        mgdl: fc.oneof(fc.constantFrom(10, 69, 70, 100, 180, 181, 700), fc.integer({ min: 10, max: 700 })),
        source: fc.constantFrom('A', 'A', 'A', 'B', 'C'),
        kindHint: fc.constantFrom(null, null, null, null, 'cgm', 'meter'),
      }),
      { minLength: 1, maxLength, size: 'max' },
    )
    .map((steps) => {
      let time = start;
      return steps.map(({ minutes, mgdl, source, kindHint }) =>
        sample((time += minutes * MINUTE), mgdl, source, kindHint),
      );
    });
