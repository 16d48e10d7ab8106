import { cross } from 'd3-array';
import * as fc from 'fast-check';
import { resolveSteps } from '@/features/activity/steps';
import { buildTrace, within } from '@/features/glucose/rules/trace';
import { layoutFocus } from '@/features/timeline/geometry/focus-layout';
import { mealMarkers, workoutMarkers } from '@/features/timeline/geometry/markers';
import { dateKeyAt, firstDateOf, shiftDate } from '@/lib/time/calendar';
import { MINUTE } from '@/lib/time/span';
import { gaps, metrics } from '@/styles/tokens';
import { MARKER_SIZE } from '@/ui-kit/day/MarkerLane';
import { AMERICAN, at, BRITISH, series, untidySamples, WHOLE_DAY } from '../glucose/support';
import { dayChart, daysChart, readPeriod, textsOf, workout } from './support';
import { loadTrace, testWithTraces, TRACES } from './traces';

// A small phone, a usual one and a tablet, with usual and largest text.
const LOOKS = cross([294, 364, 694], [12, 18], ['mg/dL', 'mmol/L'], [BRITISH, AMERICAN]).map(
  ([width, fontSize, unit, locale]) => ({ width, fontSize, unit, locale }),
);
const SLACK = 0.01;
// Each run lays out every look, so shrinking a failure would take minutes.
const QUICK = { numRuns: 100, endOnFailure: true };

const overlap = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top) > SLACK;

const square = (text, x, top, side) => ({ text, left: x - side / 2, top, width: side, height: side });

/** In words, each box that leaves the chart, covers another or covers a dot. */
const faultsOf = ({ frame, height, labels }, look, extras = [], dots = []) => {
  const boxes = [...frame.valueLabels, ...labels, ...extras];
  const isInside = (box) =>
    box.left > -SLACK &&
    box.top > -SLACK &&
    box.left + box.width < look.width + SLACK &&
    box.top + box.height <= height;
  const edges = [70, 180].map(frame.display.figure);
  return [
    ...edges.filter((edge) => !textsOf(frame.valueLabels).includes(edge)).map((edge) => `${edge} is missing`),
    ...boxes.filter((box) => !isInside(box)).map(({ text }) => `${text} leaves the chart`),
    ...boxes.flatMap((box, index) =>
      [...boxes.slice(index + 1), ...dots]
        .filter((other) => overlap(box, other))
        .map(({ text }) => `${box.text} covers ${text}`),
    ),
  ].map((fault) => `${fault} at width ${look.width}, size ${look.fontSize}, ${look.locale.languageTag}`);
};

const dayFaults = (trace, { meals = [], focus, ...options }) =>
  LOOKS.flatMap((look) => {
    const chart = dayChart(trace, { ...options, look });
    const { frame, scale } = chart;
    const mealsTop = frame.bottom - gaps.xs + (metrics.touch - MARKER_SIZE) / 2;
    const steps = resolveSteps([{ start: WHOLE_DAY.from, end: WHOLE_DAY.to, count: 99_999, source: 'Ring' }], Infinity);
    const topLane = focus
      ? [layoutFocus(frame, scale, focus, steps, look.locale).readout]
      : workoutMarkers(options.workouts, scale, look.locale).map(({ x }) => square('a workout', x, 0, MARKER_SIZE));
    const mealLane = mealMarkers(meals, scale, look.locale).map(({ x }) => square('a meal', x, mealsTop, MARKER_SIZE));
    const dots = chart.meterDots.map(({ x, y }) => square('a dot', x, y - 5, 10));
    return faultsOf(chart, look, [...topLane, ...mealLane], dots);
  });

const daysFaults = (read, today) => LOOKS.flatMap((look) => faultsOf(daysChart(read, { look, today }), look));

test('no label is covered or cut on an untidy day, at any zoom', () => {
  const anyTime = fc.nat(1439).map((minute) => WHOLE_DAY.from + minute * MINUTE);
  const anySpan = fc.oneof(
    fc.constant(WHOLE_DAY),
    fc.tuple(anyTime, fc.integer({ min: 15, max: 720 })).map(([from, minutes]) => ({
      from,
      to: Math.min(WHOLE_DAY.to + 15 * MINUTE, from + minutes * MINUTE),
    })),
  );
  const anyFocus = fc.constantFrom(null, null, 'reading', 'steps', 'workout');
  fc.assert(
    fc.property(
      untidySamples(at('00:00'), 150),
      anySpan,
      anyTime,
      fc.array(anyTime),
      anyFocus,
      (samples, span, now, times, kind) => {
        const trace = buildTrace(within(samples, WHOLE_DAY), Infinity);
        const meals = times.toSorted().map((time) => ({ id: time, time, carbsG: null }));
        const workouts = times.map((time) => workout(time, time + 30 * MINUTE));
        const reading = trace.readings.at(-1);
        const focus = kind && { kind, span, reading, workout: workout(span.from, span.from + 95 * MINUTE) };
        expect(dayFaults(trace, { span, now, meals, workouts, focus })).toEqual([]);
      },
    ),
    QUICK,
  );
});

test.each(['week', 'month'])('no label is covered or cut in a %s of extremes', (unit) => {
  const anyMgdl = fc.oneof(fc.constantFrom(10, 69, 75, 170, 181, 200, 444, 700), fc.integer({ min: 10, max: 700 }));
  const anyDays = fc.array(fc.array(anyMgdl, { maxLength: 3 }), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(anyDays, fc.nat(30), (days, today) => {
      const dateOf = (index) => shiftDate('2024-01-01', index, 'day');
      const samples = days.flatMap((values, index) => series(Date.parse(dateOf(index)), values));
      expect(daysFaults(readPeriod(samples, unit, dateOf(0)), dateOf(today))).toEqual([]);
    }),
    QUICK,
  );
});

testWithTraces.each(cross(['day', 'week', 'month'], Object.values(TRACES)))(
  'no label is covered or cut in any %s of %s',
  (unit, name) => {
    const { samples, workouts } = loadTrace(name);
    const dates = new Set(
      [...new Set(samples.map(({ time }) => dateKeyAt(time)))].map((date) => firstDateOf(unit, date, 1)),
    );
    const faults = [...dates].flatMap((date) => {
      const read = readPeriod(samples, unit, date);
      const found = unit === 'day' ? dayFaults(read.trace, { day: read.period, workouts }) : daysFaults(read, date);
      return found.map((fault) => `${date}: ${fault}`);
    });
    expect(dates.size).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  },
);
