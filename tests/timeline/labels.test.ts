import { cross } from 'd3-array';
import * as fc from 'fast-check';
import { resolveSteps } from '@/features/activity/steps';
import { distinctWorkouts } from '@/features/activity/workouts';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { buildTrace } from '@/features/glucose/rules/trace';
import { layoutFocus } from '@/features/timeline/views/day/layout/focus-layout';
import { dateKeyAt, firstDateOf, shiftDate } from '@/lib/time/calendar';
import { within } from '@/lib/time/search';
import { MINUTE } from '@/lib/time/span';
import { AMERICAN, at, series, traceOf, untidySamples, WHOLE_DAY } from '../glucose/support';
import { dayChart, daysChart, meal, PHONE, profileChart, readPeriod, SMALL_PHONE, workout } from './support/charts';
import { dayLabelFaults, daysLabelFaults, inView, isInside, unlabelledExtremes } from './support/label-faults';
import { loadTrace, testWithTraces, TRACES } from './traces';

const SMALLEST = { ...SMALL_PHONE, height: 216 };
const TABLET = { ...PHONE, width: 694, height: 720 };
const withLargestText = (look) => ({ ...look, fontSize: 24, height: Math.max(540, look.height) });
const inBothForms = (look) => [look, { ...look, unit: 'mmol/L', locale: AMERICAN }];

const LOOKS = [SMALLEST, PHONE, TABLET].flatMap((look) => [look, withLargestText(look)]).flatMap(inBothForms);
// Each run lays out every look, so shrinking a failure would take minutes.
const QUICK = { numRuns: 100, endOnFailure: true };

const inEveryLook = (faultsIn) =>
  LOOKS.flatMap((look) =>
    faultsIn(look).map((fault) => `${fault} at width ${look.width}, size ${look.fontSize}, in ${look.unit}`),
  );

const anyTime = fc.nat(1439).map((minute) => WHOLE_DAY.from + minute * MINUTE);
const anySpan = fc.oneof(
  fc.constant(WHOLE_DAY),
  fc
    .tuple(anyTime, fc.integer({ min: 15, max: 720 }))
    .map(([from, minutes]) => ({ from, to: from + minutes * MINUTE })),
);

test('no label is covered, crossed or cut on an untidy day, at any zoom, and every readout fits', () => {
  const steps = resolveSteps([{ start: WHOLE_DAY.from, end: WHOLE_DAY.to, count: 99_999, source: 'Ring' }], Infinity);
  fc.assert(
    fc.property(untidySamples(at('00:00'), 150), anySpan, anyTime, fc.array(anyTime), (samples, span, now, times) => {
      const trace = buildTrace(within(samples, WHOLE_DAY), Infinity);
      const meals = times.toSorted().map((time) => meal(time, '', 125));
      const workouts = times.map((time) => workout(time, time + 30 * MINUTE));
      const stretches = stretchesIn(trace, span, Infinity);
      const focuses = [
        { kind: 'steps', span },
        { kind: 'workouts', workouts: [workout(span.from, span.from + 95 * MINUTE)] },
        ...stretches.slice(0, 1).flatMap((stretch) => [
          { kind: 'stretch', stretch },
          { kind: 'reading', reading: stretch.extreme },
        ]),
      ];
      const faults = inEveryLook((look) => {
        const chart = dayChart(trace, { span, now, meals, workouts, look });
        const readoutOf = (focus) => layoutFocus(chart, { ...chart.content, steps, stretches }, focus).readout;
        const cut = focuses.map(readoutOf).filter((readout) => !isInside(readout, chart.frame));
        return [...dayLabelFaults(chart), ...cut.map(({ lines }) => `${lines} leaves the chart`)];
      });
      expect(faults).toEqual([]);
    }),
    QUICK,
  );
});

test('the time axis has three labels or more, at any zoom and by time of day', () => {
  const tooFew = (labels) => (labels.length < 3 ? [`${labels.length} times`] : []);
  fc.assert(
    fc.property(anySpan, (span) => {
      expect(inEveryLook((look) => tooFew(inView({ span }, dayChart(traceOf(), { span, look }).timeLabels)))).toEqual(
        [],
      );
    }),
    QUICK,
  );
  const byTime = (look) => profileChart({ summaries: [] }, look);
  expect(inEveryLook((look) => [...tooFew(byTime(look).labels), ...daysLabelFaults(byTime(look))])).toEqual([]);
});

test.each(['week', 14, 'month', 90])('no label is covered, crossed or cut in a period of extremes: %s', (unit) => {
  const anyMgdl = fc.oneof(fc.constantFrom(10, 69, 75, 170, 181, 200, 444, 700), fc.integer({ min: 10, max: 700 }));
  const anyDays = fc.array(fc.array(anyMgdl, { maxLength: 3 }), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(anyDays, fc.nat(30), (days, today) => {
      const dateOf = (index) => shiftDate('2024-01-01', index, 'day');
      const samples = days.flatMap((values, index) => series(Date.parse(dateOf(index)), values));
      const read = readPeriod(samples, unit, dateOf(0));
      expect(inEveryLook((look) => daysLabelFaults(daysChart(read, { look, today: dateOf(today) })))).toEqual([]);
    }),
    { ...QUICK, numRuns: 50 },
  );
});

testWithTraces.each(cross(['day', 'week', 'month'], Object.values(TRACES)))(
  'in every %s of %s, the low and high are labelled, and no label is covered, crossed or cut',
  (unit, name) => {
    const { samples, workouts: stored } = loadTrace(name);
    const workouts = distinctWorkouts(stored);
    const dates = new Set(
      [...new Set(samples.map(({ time }) => dateKeyAt(time)))].map((date) => firstDateOf(unit, date, 1)),
    );
    const faults = [...dates].flatMap((date) => {
      const read = readPeriod(samples, unit, date);
      return inEveryLook((look) => {
        const isDay = unit === 'day';
        const chart = isDay ? dayChart(read.trace, { day: read.period, workouts, look }) : daysChart(read, { look });
        return [...(isDay ? dayLabelFaults : daysLabelFaults)(chart), ...unlabelledExtremes(chart)];
      }).map((fault) => `${date}: ${fault}`);
    });
    expect(dates.size).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  },
);
