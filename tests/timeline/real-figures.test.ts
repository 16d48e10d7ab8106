import { timeInBand } from '@/features/glucose/rules/time-in-band';
import { readPeriod } from './support';
import { loadTrace, testWithTraces, TRACES } from './traces';

// Computed apart from the app: average, low, high, readings and days, then below, in, above and coverage in percent.
testWithTraces.each([
  [TRACES.fiveMinute, 'day', '2024-01-22', [135, 50, 279, 288, 1], [5.9, 71.8, 22.3, 100]],
  [TRACES.fiveMinute, 'week', '2024-01-22', [127, 50, 317, 1986, 7], [4.2, 81.2, 14.6, 98.5]],
  [TRACES.fiveMinute, 'month', '2024-01-01', [124, 50, 341, 8749, 31], [5.1, 82.4, 12.5, 98]],
  [TRACES.fiveMinute, 'month', '2023-11-01', [119, 65, 281, 633, 3], [0.5, 89.4, 10.1, 7.3]],
  [TRACES.fifteenMinute, 'month', '2023-12-01', [193, 47, 490, 3402, 31], [2.9, 45.4, 51.7, 98.3]],
  [TRACES.dexcom, 'month', '2016-10-01', [112, 49, 261, 2036, 8], [1.7, 93.7, 4.6, 22.8]],
])('%s has the known figures for the %s of %s', (name, unit, date, figures, percents) => {
  const { stats, summaries, trace, period } = readPeriod(loadTrace(name).samples, unit, date);
  const band = timeInBand(trace.sensor, period, Infinity);
  const shares = [band.below, band.in, band.above].map((time) => time / band.covered);
  expect([stats.avg, stats.min, stats.max, stats.count, summaries.length].map(Math.round)).toEqual(figures);
  expect([...shares, band.coverage].map((share) => 100 * share)).toEqual(
    percents.map((percent) => expect.closeTo(percent, 0)),
  );
});
