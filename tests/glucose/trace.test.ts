import * as fc from 'fast-check';
import { longGaps } from '@/features/glucose/rules/gaps';
import { statsOf } from '@/features/glucose/rules/stats';
import { buildTrace, TRACE_MARGIN, within } from '@/features/glucose/rules/trace';
import { HOUR, MINUTE, SECOND, widenSpan } from '@/lib/time/span';
import { at, between, linesOf, repeated, sample, series, traceOf, untidySamples, WHOLE_DAY } from './support';

const TEN = at('10:00');
const kindsOf = ({ readings }) => readings.map(({ kind }) => kind);

describe('sensor or meter', () => {
  const atTimes = (...clocks) => traceOf(clocks.map((clock, index) => sample(at(clock), 100 + index)));

  test('gaps of 15:02, 16:00 and 14:58 are one line', () => {
    expect(linesOf(atTimes('10:00', '10:15:02', '10:31:02', '10:46'))).toEqual([[100, 101, 102, 103]]);
  });

  test('three readings make a sensor, but not when over 16 minutes apart', () => {
    expect(kindsOf(atTimes('10:00', '10:16', '10:32'))).toEqual(repeated(3, 'cgm'));
    expect(kindsOf(atTimes('10:00', '10:16', '10:32:01'))).toEqual(repeated(3, 'meter'));
  });

  test('a prick and its recheck 10 minutes later are two dots', () => {
    const trace = atTimes('10:00', '10:10');
    expect(kindsOf(trace)).toEqual(['meter', 'meter']);
    expect(linesOf(trace)).toEqual([]);
  });

  test('a finger-prick between sensor readings is a dot', () => {
    const trace = traceOf(series(TEN, [100, 110, 120]), sample(at('10:07'), 150, 'Meter'));
    expect(kindsOf(trace)).toEqual(['cgm', 'cgm', 'meter', 'cgm']);
    expect(linesOf(trace)).toEqual([[100, 110, 120]]);
  });

  test("the store's own flag wins", () => {
    const trace = traceOf(series(TEN, [100, 110, 120]), [
      sample(at('10:07'), 150, 'Sensor', 'meter'),
      sample(at('15:00'), 90, 'Sensor', 'cgm'),
    ]);
    expect(kindsOf(trace)).toEqual(['cgm', 'cgm', 'meter', 'cgm', 'cgm']);
    expect(linesOf(trace)).toEqual([[100, 110, 120], [90]]);
  });

  test('a repeated prick does not make a run of three', () => {
    const prick = sample(TEN, 100);
    expect(kindsOf(traceOf([prick, prick, sample(at('10:10'), 105)]))).toEqual(['meter', 'meter']);
  });

  test('with the margin, no reading or kind depends on the span that was read', () => {
    fc.assert(
      fc.property(untidySamples(WHOLE_DAY.from), fc.nat(48), fc.integer({ min: 1, max: 48 }), (samples, a, b) => {
        const span = { from: WHOLE_DAY.from + (a * HOUR) / 2, to: WHOLE_DAY.from + ((a + b) * HOUR) / 2 };
        const seen = (read) => within(buildTrace(read).readings, span);
        expect(seen(within(samples, widenSpan(span, TRACE_MARGIN)))).toEqual(seen(samples));
      }),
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

  test('only stretches of over an hour are long gaps, and none where no sensor was worn', () => {
    const { sensor } = traceOf(['00:00', '01:10', '04:00'].flatMap((clock) => series(at(clock), [100, 101, 102])));
    expect(longGaps(sensor, between('00:00', '05:00'))).toEqual([between('01:20', '04:00')]);
    expect(longGaps(sensor, between('06:00', '24:00'))).toEqual([]);
  });
});

describe('mirrored readings', () => {
  const VALUES = [100, 110, 120, 130, 140, 150, 160, 170, 180, 190, 200, 210];
  const from = (source, seconds, values, minutes = 5) => series(TEN + seconds * SECOND, values, { source, minutes });
  const without = (...holes) => VALUES.map((mgdl, index) => (holes.includes(index) ? null : mgdl));
  const sourcesOf = ({ readings }) => [...new Set(readings.map(({ source }) => source))];

  test('the same four readings 20 s later are one line, count 4, average 115', () => {
    const trace = traceOf(from('A', 0, [100, 110, 120, 130]), from('B', 20, [100, 110, 120, 130]));
    expect(linesOf(trace)).toEqual([[100, 110, 120, 130]]);
    expect(statsOf(trace.readings, WHOLE_DAY)).toMatchObject({ count: 4, avg: 115 });
  });

  test('the same source is kept throughout, whichever comes first', () => {
    const jittered = from('B', 0, VALUES).map((copy, index) => ({
      ...copy,
      time: copy.time + (index % 2 ? 20 : -20) * SECOND,
    }));
    expect(sourcesOf(traceOf(from('A', 0, VALUES), jittered))).toEqual(['A']);
  });

  test('60 s apart is a mirror, and 61 s or another value is not', () => {
    const count = (seconds, mgdl) => traceOf(from('A', 0, [100]), from('B', seconds, [mgdl])).readings.length;
    expect([count(60, 100), count(60, 100.3), count(61, 100), count(0, 101)]).toEqual([1, 1, 2, 2]);
  });

  test('an exact repeat within a source counts once, and an equal value a minute later counts again', () => {
    const flat = from('A', 0, repeated(5, 100), 1);
    expect(traceOf(flat, flat).readings).toHaveLength(5);
  });

  test.each([0, 20, 60])('a flat 1-minute sensor mirrored %s s later pairs off one to one', (seconds) => {
    const trace = traceOf(from('A', 0, repeated(30, 100), 1), from('B', seconds, repeated(30, 100), 1));
    expect(linesOf(trace)).toEqual([repeated(30, 100)]);
    expect(trace.readings).toHaveLength(30);
  });

  test.each([
    ['two sources with holes', [without(3, 4, 5, 6), without(0, 9)]],
    ['a source with only stray copies', [without(1, 2, 3, 4, 6, 7, 8, 9, 10), VALUES]],
    ['three sources', [VALUES, VALUES, VALUES]],
    ['three sources with holes', [without(3, 4, 5), without(4, 5, 9), without(0, 1)]],
  ])('%s make one whole line', (_, copies) => {
    const trace = traceOf(...copies.map((values, index) => from('ABC'[index], 20 * index, values)));
    expect(linesOf(trace)).toEqual([VALUES]);
    expect(kindsOf(trace)).toEqual(repeated(VALUES.length, 'cgm'));
  });

  test('two sensors worn together stay two whole lines, though they agree once', () => {
    const other = VALUES.map((mgdl, index) => (index === 5 ? mgdl : mgdl + 7));
    const trace = traceOf(from('A', 0, VALUES), from('B', 30, other));
    expect(linesOf(trace)).toEqual([VALUES, other]);
    expect(trace.readings).toHaveLength(23);
  });

  test('every sensor reading is on a line, and no line spans over 20 minutes', () => {
    fc.assert(
      fc.property(untidySamples(WHOLE_DAY.from), (samples) => {
        const trace = buildTrace(samples);
        const drawn = new Set(trace.runs().flat());
        expect(trace.sensor.filter((reading) => !drawn.has(reading))).toEqual([]);
        const steps = trace.runs().flatMap((run) => run.slice(1).map(({ time }, index) => time - run[index].time));
        expect(steps.filter((step) => step < 0 || step > 20 * MINUTE)).toEqual([]);
      }),
    );
  });
});
