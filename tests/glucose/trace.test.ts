import * as fc from 'fast-check';
import { longGaps } from '@/features/glucose/rules/gaps';
import { statsOf } from '@/features/glucose/rules/stats';
import { buildTrace } from '@/features/glucose/rules/trace';
import { HOUR, MINUTE, SECOND } from '@/lib/time/span';
import { at, between, linesOf, repeated, sample, series, traceOf, valuesOf, WHOLE_DAY } from './support';

const TEN = at('10:00');
const kindsOf = ({ readings }) => readings.map(({ kind }) => kind);

describe('what is left out', () => {
  const hourly = (values) => traceOf(series(TEN, values, { minutes: 60 }));

  test('of 100, 4.7, 126 and 2800, two are: the average is 113 and the low 100', () => {
    const trace = hourly([100, 4.7, 126, 2800]);
    expect(statsOf(trace.readings, WHOLE_DAY)).toMatchObject({ avg: 113, min: 100, max: 126, count: 2 });
    expect(trace.leftOut).toEqual([sample(at('11:00'), 4.7), sample(at('13:00'), 2800)]);
  });

  test('10 and 700 count, and nothing beyond them or that is not a number', () => {
    const trace = hourly([9.9, 10, 700, 700.1, NaN, Infinity, -100, undefined]);
    expect([valuesOf(trace.readings), trace.leftOut.length]).toEqual([[10, 700], 6]);
  });

  test('a reading counts up to 5 minutes ahead of now', () => {
    const trace = buildTrace([sample(at('10:05'), 100), sample(at('10:05:01'), 110)], TEN);
    expect([valuesOf(trace.readings), valuesOf(trace.leftOut)]).toEqual([[100], [110]]);
  });

  test('it takes no part in a line', () => {
    expect(linesOf(traceOf(series(TEN, [100, 101, 102, 0, 104])))).toEqual([[100, 101, 102, 104]]);
  });
});

describe('repeats within a source', () => {
  const countOf = (seconds, mgdl) => traceOf(sample(TEN, 120), sample(TEN + seconds * SECOND, mgdl)).readings.length;

  test('an equal value within 30 s counts once', () => {
    expect([0, 12, 30, 31].map((seconds) => countOf(seconds, 120))).toEqual([1, 1, 1, 2]);
    expect(countOf(12, 121)).toBe(2);
  });

  test('a flat 1-minute sensor that stores each reading again after 30 s keeps its minutes', () => {
    const flat = (start) => series(start, repeated(10, 100), { minutes: 1 });
    expect(traceOf(flat(TEN), flat(TEN + 30 * SECOND)).readings).toEqual(traceOf(flat(TEN)).readings);
  });

  test('of two equal samples, the flagged one counts, whichever is stored first', () => {
    const both = [sample(TEN, 120), sample(TEN, 120, 'Sensor', 'cgm')];
    expect([both, both.toReversed()].map((samples) => kindsOf(traceOf(samples)))).toEqual([['cgm'], ['cgm']]);
  });

  test('repeats make no run', () => {
    const pricks = series(TEN, [55, 68, 95], { minutes: 15 });
    expect(kindsOf(traceOf(pricks, pricks, pricks))).toEqual(repeated(3, 'meter'));
  });
});

describe('sensor or meter', () => {
  const atTimes = (...clocks) => traceOf(clocks.map((clock, index) => sample(at(clock), 100 + index)));
  const withGaps = (gaps) => {
    let time = TEN;
    return [0, ...gaps].map((minutes, index) => sample((time += minutes * MINUTE), 100 + index));
  };

  test('gaps of 15:02, 16:00 and 14:58 are one line', () => {
    expect(linesOf(atTimes('10:00', '10:15:02', '10:31:02', '10:46'))).toEqual([[100, 101, 102, 103]]);
  });

  test('a low and its two rechecks, 15 minutes apart, are three single readings', () => {
    const trace = traceOf(series(TEN, [55, 68, 95], { minutes: 15 }));
    expect(trace.readings).toMatchObject(repeated(3, { kind: 'meter', flagged: false }));
    expect(linesOf(trace)).toEqual([]);
  });

  test.each([
    [[4, 6], 'cgm'],
    [[5], 'meter'],
    [[3.9, 5], 'meter'],
    [[5, 6.1], 'meter'],
    [[10, 11, 9], 'cgm'],
    [[10, 11.1, 10], 'meter'],
    [[16, 16.1, 16], 'meter'],
    [[1, 16, 2, 9, 1, 14, 3], 'cgm'],
    [[1, 16, 2, 9, 1, 14], 'meter'],
    [[1, 16.1, 2, 9, 1, 14, 3], 'meter'],
  ])('gaps of %j minutes make every reading %s', (gaps, kind) => {
    expect(kindsOf(traceOf(withGaps(gaps)))).toEqual(repeated(gaps.length + 1, kind));
  });

  test('two readings after a 2-hour gap are a line', () => {
    expect(linesOf(atTimes('10:00', '10:05', '10:10', '12:10', '12:15'))[1]).toEqual([103, 104]);
  });

  test('a run vouches for its source for 6 hours on each side', () => {
    const trace = atTimes('03:59', '04:00', '10:00', '10:05', '10:10', '16:10', '16:11');
    expect(kindsOf(trace)).toEqual(['meter', ...repeated(5, 'cgm'), 'meter']);
  });

  test("a prick of 118, 20 s after the sensor's 118, is still a dot, also from the sensor's own app", () => {
    for (const prick of [sample(at('10:05:20'), 118, 'Meter'), sample(at('10:05:20'), 118, 'Sensor', 'meter')]) {
      const trace = traceOf(series(TEN, [110, 118, 120]), prick);
      expect([linesOf(trace), valuesOf(trace.dots)]).toEqual([[[110, 118, 120]], [118]]);
    }
  });

  test("the store's own flag decides", () => {
    const flagged = (start, values, kindHint) => series(start, values).map((reading) => ({ ...reading, kindHint }));
    const trace = traceOf(flagged(TEN, [100, 110, 120], 'meter'), flagged(at('20:00'), [90], 'cgm'));
    expect(trace.dots).toMatchObject(repeated(3, { kind: 'meter', flagged: true }));
    expect(linesOf(trace)).toEqual([[90]]);
  });

  test('on any gaps, kinds follow the rule as it is worded', () => {
    const isRun = (gaps) =>
      ({
        2: gaps.every((gap) => gap >= 4 && gap <= 6),
        3: gaps.every((gap) => gap >= 4 && gap <= 16 && Math.abs(gap - gaps[0]) <= 1),
        7: gaps.every((gap) => gap <= 16),
      })[gaps.length];
    const anyGaps = fc.array(fc.constantFrom(1, 4, 5, 6, 15, 16, 17, 120, 355, 360), { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(anyGaps, (gaps) => {
        const samples = withGaps(gaps);
        const runs = samples.flatMap((first, start) =>
          samples.filter((_, end) => isRun(gaps.slice(start, end))).map((last) => [first.time, last.time]),
        );
        const isNearRun = ({ time }) => runs.some(([from, to]) => time >= from - 6 * HOUR && time <= to + 6 * HOUR);
        expect(kindsOf(traceOf(samples))).toEqual(samples.map((one) => (isNearRun(one) ? 'cgm' : 'meter')));
      }),
      { numRuns: 300 },
    );
  });
});

describe('lines', () => {
  const resumingAt = (clock, ...more) =>
    linesOf(traceOf(series(TEN, [100, 101, 102]), series(at(clock), [103, 104, 105]), more));

  test('exactly 20 minutes joins, and a second more breaks', () => {
    expect(resumingAt('10:30')).toHaveLength(1);
    expect(resumingAt('10:30:01')).toHaveLength(2);
  });

  test('a dot never bridges a gap', () => {
    expect(resumingAt('10:40', sample(at('10:25'), 150, 'Meter'))).toEqual([
      [100, 101, 102],
      [103, 104, 105],
    ]);
  });

  test('equal timestamps do not break a line', () => {
    expect(resumingAt('10:10')).toEqual([[100, 101, 102, 103, 104, 105]]);
  });

  test('a long gap is over an hour, ends at now, and needs a sensor in the span', () => {
    const sensor = ['00:00', '01:10', '04:00'].flatMap((clock) => series(at(clock), [100, 101, 102]));
    const trace = traceOf(sensor, sample(at('02:30'), 90, 'Meter'), sample(at('09:00'), 90, 'Meter'));
    expect(longGaps(trace, WHOLE_DAY, at('05:00'))).toEqual([between('01:20', '04:00')]);
    expect(longGaps(trace, WHOLE_DAY, at('06:00'))).toEqual([between('01:20', '04:00'), between('04:10', '06:00')]);
    expect(longGaps(trace, between('06:00', '24:00'), Infinity)).toEqual([]);
  });
});
