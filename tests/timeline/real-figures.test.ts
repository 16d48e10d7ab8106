import { resolveSteps, stepTotal } from '@/features/activity/steps';
import { aroundMeal, aroundWorkout } from '@/features/glucose/rules/around';
import { SIDES, ZONES } from '@/features/glucose/rules/band';
import { gmi, longStretchesBelow, variation } from '@/features/glucose/rules/many-days';
import { profileOf } from '@/features/glucose/rules/profile';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { MINUTE, spanHolds } from '@/lib/time/span';
import { at, daysFrom, periodDataOf, traceOf, WHOLE_DAY } from '../glucose/support';
import { loadTrace, testWithTraces, TRACES } from './traces';

// Every expected figure here was computed apart from the app.

const read = (name, period) => periodDataOf(loadTrace(name).samples, period);
const toTenths = (value) => Math.round(10 * value) / 10;
const percentsOf = (amounts, names, total) => names.map((name) => toTenths((100 * amounts[name]) / total));
const wholeValues = (...readings) => readings.map(({ mgdl }) => Math.round(mgdl));

// Average, low, high, readings and days; then below, in, above and coverage in percent.
testWithTraces.each([
  [TRACES.fiveMinute, 1, '2024-01-22', [135, 50, 279, 288, 1], [5.9, 71.8, 22.3, 100]],
  [TRACES.fiveMinute, 7, '2024-01-22', [127, 50, 317, 1986, 7], [4.2, 81.2, 14.6, 98.5]],
  [TRACES.fiveMinute, 31, '2024-01-01', [124, 50, 341, 8749, 31], [5.1, 82.4, 12.5, 98]],
  [TRACES.fiveMinute, 30, '2023-11-01', [119, 65, 281, 633, 3], [0.5, 89.4, 10.1, 7.3]],
  [TRACES.fifteenMinute, 31, '2023-12-01', [193, 47, 490, 3402, 31], [2.9, 45.4, 51.7, 98.3]],
  [TRACES.dexcom, 31, '2016-10-01', [112, 49, 261, 2036, 8], [1.7, 93.7, 4.6, 22.8]],
])('%s has the known figures for %s days from %s', (name, days, date, known, percents) => {
  const { figures, summaries } = read(name, daysFrom(date, days));
  const { stats, shares } = figures;
  expect([stats.avg, stats.min, stats.max, stats.count, summaries.length].map(Math.round)).toEqual(known);
  expect([...percentsOf(shares.sides, SIDES, shares.total), toTenths(100 * shares.coverage)]).toEqual(percents);
});

// Readings; the five zones; variation, GMI and long stretches below; the percentiles at 03:00–03:30.
testWithTraces.each([
  [TRACES.fiveMinute, 14, '2024-01-15', 3966, [1.3, 6.2, 81, 9.7, 1.8], [38.4, 6.2, 31], [63, 91, 122, 144, 157]],
  [TRACES.fiveMinute, 14, '2024-01-01', 3919, [0.1, 2.9, 84.2, 10.4, 2.4], [38.1, 6.3, 20], [72, 90, 95, 112, 172]],
  [TRACES.fiveMinute, 31, '2024-01-01', 8749, [0.7, 4.4, 82.4, 10.1, 2.4], [38.5, 6.3, 55], [64, 88, 99, 135, 168]],
  [TRACES.fifteenMinute, 31, '2023-12-01', 3402, [0.6, 2.4, 45.4, 29.9, 21.8], [40, 7.9, 25], [68, 124, 191, 236, 310]],
])('%s has the known patterns for %s days from %s', (name, days, date, count, zones, overall, percentiles) => {
  const period = daysFrom(date, days);
  const { figures, summaries } = read(name, period);
  const { stats, shares } = figures;
  expect(stats.count).toBe(count);
  expect(percentsOf(shares.zones, ZONES, shares.total)).toEqual(zones);
  expect([
    toTenths(variation(summaries)),
    toTenths(gmi(summaries, period, shares.coverage, Infinity)),
    longStretchesBelow(summaries, period),
  ]).toEqual(overall);
  expect(Object.values(profileOf(summaries).halfHours[6].percentiles).map(Math.round)).toEqual(percentiles);
});

testWithTraces('22 Jan 2024 of the 5-minute trace has the known stretches, workout and meal', () => {
  const { trace } = read(TRACES.fiveMinute, daysFrom('2024-01-22', 1));
  const clock = (time) => new Date(time).toISOString().slice(11, 16);
  const rows = stretchesIn(trace, WHOLE_DAY, Infinity).map(({ side, from, to, duration, extreme, beganEarlier }) =>
    [side, clock(from), clock(to), duration / MINUTE, wholeValues(extreme), beganEarlier].join(' '),
  );
  expect(rows).toEqual([
    'above 00:00 02:01 111 232 true',
    'below 07:46 07:51 5 68 false',
    'above 11:01 14:31 210 279 false',
    'below 15:46 16:31 45 50 false',
    'below 18:46 19:21 35 56 false',
  ]);

  const { start, end } = loadTrace(TRACES.fiveMinute).workouts.find(({ start }) => spanHolds(WHOLE_DAY, start));
  const { atStart, atEnd, lowest } = aroundWorkout(trace, { from: start, to: end }, Infinity);
  expect(wholeValues(atStart, atEnd, lowest)).toEqual([119, 63, 56]);
  const { before, highest, atTwoHours } = aroundMeal(trace, at('09:54'), Infinity);
  expect(wholeValues(before, highest, atTwoHours)).toEqual([141, 279, 252]);
});

testWithTraces.each([TRACES.fiveMinute, TRACES.fifteenMinute, TRACES.dexcom])("all of %s is a sensor's", (name) => {
  expect(traceOf(loadTrace(name).samples)).toMatchObject({ dots: [], leftOut: [] });
});

testWithTraces("the meter file's 35 readings, of which 7 are another app's copies, are 28 dots", () => {
  const trace = traceOf(loadTrace(TRACES.meters).samples);
  expect([trace.dots.length, trace.runs().length]).toEqual([28, 0]);
});

testWithTraces('a real day that phone and watch both recorded has 11,905 steps', () => {
  const record = resolveSteps(loadTrace(TRACES.meters).steps, Infinity);
  expect(stepTotal(record, daysFrom('2017-10-23', 1)).count).toBe(11_905);
});
