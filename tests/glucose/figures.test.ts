import * as fc from 'fast-check';
import { glucoseDisplay } from '@/features/glucose/display';
import { zoneOf } from '@/features/glucose/rules/band';
import { summariseDay } from '@/features/glucose/rules/day-summary';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { statsOf } from '@/features/glucose/rules/stats';
import { bandShares, coveragePercent, timeInBand } from '@/features/glucose/rules/time-in-band';
import { buildTrace, TRACE_MARGIN, within } from '@/features/glucose/rules/trace';
import { preparePeriod } from '@/features/timeline/period-data';
import { describeLastReading } from '@/features/timeline/wording/day-wording';
import { rangeLabel } from '@/features/timeline/wording/period-wording';
import { dayOf, periodOf } from '@/lib/time/calendar';
import { DAY, MINUTE, widenSpan } from '@/lib/time/span';
import { at, between, BRITISH, repeated, sample, series, traceOf, untidySamples, WHOLE_DAY } from './support';

const MIDNIGHT = WHOLE_DAY.from;

afterEach(() => setTimeZone('UTC'));

describe('average, low, high and count', () => {
  test.each([
    ['2026-10-25', 300],
    ['2026-03-29', 276],
  ])('in London, %s holds %s five-minute readings', (date, count) => {
    setTimeZone('Europe/London');
    const trace = traceOf(series(Date.parse(date) - DAY, repeated(3 * 288, 100)));
    expect(summariseDay(trace, dayOf(date), Infinity)).toMatchObject({ count, band: { coverage: 1 } });
  });

  test('they cover the span on screen, sensor and meter alike', () => {
    const { readings } = traceOf(sample(at('03:00'), 60, 'Meter'), series(at('13:00'), [200, 190, 150]));
    expect(statsOf(readings, between('00:00', '06:00'))).toMatchObject({ max: 60, count: 1 });
    expect(statsOf(readings, WHOLE_DAY)).toMatchObject({ avg: 150, min: 60, max: 200, count: 4 });
    expect(statsOf(readings, between('04:00', '13:00'))).toBeNull();
  });

  test("a week's average is over readings, not over days", () => {
    const samples = [...series(MIDNIGHT, [100, 100, 100]), sample(MIDNIGHT + DAY, 200)];
    const { stats, summaries } = preparePeriod(samples, periodOf('week', '2024-01-22', 1), Infinity);
    expect(stats.avg).toBe(125);
    expect(summaries.map(({ avg }) => avg)).toEqual([100, 200]);
  });
});

describe('the band', () => {
  test('a value is rounded, then compared, and both edges are inside', () => {
    expect([69, 69.49].map(zoneOf)).toEqual(repeated(2, 'below'));
    expect([69.5, 70, 180, 180.49, 3.9 * MGDL_PER_MMOL, 10 * MGDL_PER_MMOL].map(zoneOf)).toEqual(repeated(6, 'in'));
    expect([180.5, 181].map(zoneOf)).toEqual(repeated(2, 'above'));
  });

  test("it reads 3.9–10.0 in mmol/L, with the phone's decimal mark", () => {
    expect(rangeLabel(70, 180, glucoseDisplay('mg/dL', BRITISH))).toBe('70–180');
    expect(rangeLabel(70, 180, glucoseDisplay('mmol/L', BRITISH))).toBe('3.9–10.0');
    expect(rangeLabel(70, 180, glucoseDisplay('mmol/L', { ...BRITISH, decimalMark: ',' }))).toBe('3,9–10,0');
  });

  test('a value recorded in mmol/L is shown as recorded', () => {
    const { figure } = glucoseDisplay('mmol/L', BRITISH);
    const recorded = Array.from({ length: 383 }, (_, index) => ((index + 6) / 10).toFixed(1));
    expect(recorded.map((mmol) => figure(mmol * MGDL_PER_MMOL))).toEqual(recorded);
  });
});

describe('time in band', () => {
  const minutesCovered = (trace, span = WHOLE_DAY, now = Infinity) =>
    timeInBand(trace.sensor, span, now).covered / MINUTE;

  test('readings weigh by time: an hour at 200 and an hour at 100 is 50%, with an average of 183', () => {
    const trace = traceOf(series(MIDNIGHT, repeated(60, 200), { minutes: 1 }), series(at('01:00'), repeated(12, 100)));
    expect(Math.round(statsOf(trace.readings, WHOLE_DAY).avg)).toBe(183);
    expect(bandShares(timeInBand(trace.sensor, WHOLE_DAY, Infinity))).toEqual({ below: '0', in: '50', above: '50' });
  });

  test('96 readings 15 minutes apart cover the whole day', () => {
    const { sensor } = traceOf(series(MIDNIGHT, repeated(96, 100), { minutes: 15 }));
    expect(timeInBand(sensor, WHOLE_DAY, Infinity).coverage).toBe(1);
  });

  test('a lone sensor reading lasts 5 minutes, and a meter reading none', () => {
    expect(minutesCovered(traceOf(sample(at('10:00'), 100, 'Sensor', 'cgm')))).toBe(5);
    expect(timeInBand(traceOf(sample(at('10:00'), 100)).sensor, WHOLE_DAY, Infinity)).toBeNull();
  });

  test('it is clipped to the span and to now', () => {
    const trace = traceOf(series(MIDNIGHT, repeated(8, 100), { minutes: 15 }));
    expect(minutesCovered(trace, between('00:20', '00:40'))).toBe(20);
    expect(timeInBand(trace.sensor, WHOLE_DAY, at('01:50'))).toMatchObject({ covered: 110 * MINUTE, coverage: 1 });
  });

  test('a share that is not zero never shows as 0', () => {
    expect(bandShares({ below: 1, in: 999, above: 0, covered: 1000 })).toEqual({ below: '<1', in: '>99', above: '0' });
    expect(coveragePercent(0.001)).toBe('<1');
  });

  test('the shares sum to 100, each within a point of its exact value', () => {
    const time = fc.oneof(fc.constant(0), fc.nat(20), fc.nat(DAY));
    fc.assert(
      fc.property(time, time, time, (below, inside, above) => {
        const covered = below + inside + above;
        fc.pre(covered > 0);
        const shown = Object.values(bandShares({ below, in: inside, above, covered }));
        const whole = shown.map((share) => ({ '<1': 0, '>99': 100 })[share] ?? Number(share));
        expect(whole[0] + whole[1] + whole[2]).toBe(100);
        [below, inside, above].forEach((spent, index) => {
          expect(Math.abs(whole[index] - (100 * spent) / covered)).toBeLessThan(1);
          expect([shown[index] === '0', shown[index] === '100']).toEqual([spent === 0, spent === covered]);
        });
      }),
      { numRuns: 1000 },
    );
  });

  test('time adds across a split, and never exceeds the span', () => {
    fc.assert(
      fc.property(untidySamples(MIDNIGHT), fc.integer({ min: 1, max: DAY - 1 }), (samples, offset) => {
        const { sensor } = buildTrace(samples);
        const covered = (from, to) => timeInBand(sensor, { from, to }, Infinity)?.covered ?? 0;
        const split = MIDNIGHT + offset;
        expect(covered(MIDNIGHT, split)).toBeLessThanOrEqual(offset);
        expect(covered(MIDNIGHT, split) + covered(split, WHOLE_DAY.to)).toBe(covered(MIDNIGHT, WHOLE_DAY.to));
      }),
    );
  });
});

describe("a day's summary", () => {
  const summaryOf = (values) => summariseDay(traceOf(series(MIDNIGHT, values)), dayOf('2024-01-22'), Infinity);

  test('the middle half tells a brief spike from a day spent high', () => {
    expect(summaryOf([...repeated(11, 100), 300]).middleHalf).toEqual([100, 100]);
    expect(summaryOf([100, ...repeated(11, 300)]).middleHalf).toEqual([300, 300]);
    expect(summaryOf([150, 110, 130, 120, 140]).middleHalf).toEqual([120, 140]);
    expect(summaryOf([99.6]).middleHalf).toEqual([100, 100]);
  });

  test('a low is marked below 70, and doubly below 54', () => {
    expect([69.5, 69.4, 53.5, 53.4].map((low) => summaryOf([low]).lowMarks)).toEqual([0, 1, 1, 2]);
  });

  test('a sensor day under 70% coverage is partial, and a meter day never is', () => {
    expect([201, 202, 2].map((count) => summaryOf(repeated(count, 100)).partial)).toEqual([true, false, false]);
  });

  test("a meter day takes no coverage from the end of yesterday's sensor", () => {
    const trace = traceOf([...series(MIDNIGHT - 11 * 60_000, [100, 100, 100]), ...series(MIDNIGHT + 36e6, [140])]);
    expect(summariseDay(trace, dayOf('2024-01-22'), Infinity)).toMatchObject({ count: 1, band: null, partial: false });
  });

  test('it is the same in the month as in its own Day view', () => {
    const read = (samples, period) =>
      preparePeriod(within(samples, widenSpan(period, TRACE_MARGIN)), period, Infinity).summaries;
    const month = periodOf('month', '2024-01-22', 1);
    fc.assert(
      fc.property(untidySamples(at('18:00'), 500), (samples) => {
        const inMonth = read(samples, month);
        expect(inMonth.flatMap(({ date }) => read(samples, periodOf('day', date, 1)))).toEqual(inMonth);
        expect(inMonth.reduce((sum, { count }) => sum + count, 0)).toBe(buildTrace(samples).readings.length);
      }),
    );
  });
});

test.each([
  [at('04:05:30'), 'Last reading 04:05, just now'],
  [at('05:10'), 'Last reading 04:05, 1 h 5 min ago'],
  [at('07:30'), 'Last reading 04:05, 3 h ago'],
  [at('04:05') + DAY, 'Last reading Mon 22 Jan 2024, 04:05'],
])("the last reading's age, case %#", (now, words) => {
  expect(describeLastReading(at('04:05'), now, BRITISH)).toBe(words);
});
