import { figuresOf } from '@/features/glucose/rules/figures';
import { percentages } from '@/features/glucose/rules/shares';
import { statsOf } from '@/features/glucose/rules/stats';
import { DAY, MINUTE, SECOND } from '@/lib/time/span';
import { at, linesOf, repeated, sample, series, throughMmol, traceOf, valuesOf, WHOLE_DAY } from './support';

const VALUES = [100, 110, 120, 130, 140, 150, 160, 170, 180, 190, 200, 210];

const from = (source, seconds, values, minutes = 5) =>
  series(at('10:00') + seconds * SECOND, values, { source, minutes });
const without = (...holes) => VALUES.map((mgdl, index) => (holes.includes(index) ? null : mgdl));
const sourcesOf = ({ readings }) => [...new Set(readings.map(({ source }) => source))];

describe('a sensor and its copy', () => {
  const FOUR = [100, 110, 120, 130];

  test.each([
    ['2 minutes late', 120, FOUR],
    ['rounded to 0.1 mmol/L', 0, FOUR.map(throughMmol)],
    ['both', 120, FOUR.map(throughMmol)],
  ])('%s: the original stays, whatever the apps are called, with count 4 and average 115', (_, seconds, values) => {
    for (const name of ['A', 'Z']) {
      const trace = traceOf(from('Original', 0, FOUR), from(name, seconds, values));
      expect([linesOf(trace), sourcesOf(trace)]).toEqual([[FOUR], ['Original']]);
      expect(statsOf(trace.readings, WHOLE_DAY)).toMatchObject({ count: 4, avg: 115 });
    }
  });

  test('partners are within 150 s and 1 mg/dL', () => {
    const linesWith = (seconds, more) => {
      const copy = VALUES.map((mgdl) => mgdl + more);
      return traceOf(from('A', 0, VALUES), from('B', seconds, copy)).runs().length;
    };
    expect([linesWith(150, 1), linesWith(-150, -1), linesWith(151, 0), linesWith(0, 1.1)]).toEqual([1, 1, 2, 2]);
  });

  test('the same source stays throughout, whichever comes first', () => {
    const jittered = from('B', 0, VALUES).map((copy, index) => ({
      ...copy,
      time: copy.time + (index % 2 ? 20 : -20) * SECOND,
    }));
    expect(sourcesOf(traceOf(from('A', 0, VALUES), jittered))).toEqual(['A']);
  });

  test.each([0, 20, 60, 150])('a flat 1-minute sensor copied %s s later pairs off one to one', (seconds) => {
    const trace = traceOf(from('A', 0, repeated(30, 100), 1), from('B', seconds, repeated(30, 100), 1));
    expect([linesOf(trace), sourcesOf(trace)]).toEqual([[repeated(30, 100)], ['A']]);
  });

  test.each([
    ['two sources with holes', [without(3, 4, 5, 6), without(0, 9)]],
    ['seven sources', repeated(7, VALUES)],
    ['three sources with holes', [without(3, 4, 5), without(4, 5, 9), without(0, 1)]],
  ])('%s make one whole line', (_, copies) => {
    const trace = traceOf(...copies.map((values, index) => from('ABCDEFG'[index], 20 * index, values)));
    expect([linesOf(trace), valuesOf(trace.readings)]).toEqual([[VALUES], VALUES]);
  });

  test('two copies that never meet, of a source that covers both, make one whole line', () => {
    const trace = traceOf(
      from('A', 20, VALUES.slice(0, 4)),
      from('B', 40, without(0, 1, 2, 3, 4, 5)),
      from('C', 0, VALUES),
    );
    expect([linesOf(trace), sourcesOf(trace)]).toEqual([[VALUES], ['C']]);
  });

  test('the line runs on over midnight when the original stops, and a copy made after midnight counts once', () => {
    const night = (source, start, count) => series(at(start), VALUES.slice(0, count), { source });
    expect(linesOf(traceOf(night('A', '23:39', 5), night('B', '23:41', 12)))).toEqual([VALUES]);
    expect(linesOf(traceOf(night('A', '23:36', 5), night('B', '23:38', 12)))).toEqual([VALUES]);
  });

  test('each day is judged by itself', () => {
    const nextDay = (samples) => samples.map((one) => ({ ...one, time: one.time + DAY }));
    const other = VALUES.map((mgdl) => mgdl + 25);
    const original = from('A', 0, VALUES);
    const trace = traceOf(original, from('B', 20, VALUES), nextDay(original), nextDay(from('B', 20, other)));
    expect(linesOf(trace)).toEqual([VALUES, VALUES, other]);
  });
});

describe('two sensors worn together', () => {
  test('are two whole lines, unless most readings agree', () => {
    const agreeing = (count) => VALUES.map((mgdl, index) => (index < count ? mgdl : mgdl + 5));
    const trace = traceOf(from('A', 0, VALUES), from('B', 30, agreeing(6)));
    expect([linesOf(trace), trace.readings.length]).toEqual([[VALUES, agreeing(6)], 24]);
    expect(traceOf(from('A', 0, VALUES), from('B', 30, agreeing(7))).runs()).toHaveLength(1);
  });

  test.each([0, 20, 150, 280])('at 100 and at 200, %s s apart, are 50%% in band', (seconds) => {
    const trace = traceOf(from('A', 0, repeated(72, 100)), from('B', seconds, repeated(360, 200), 1));
    const { shares } = figuresOf(trace, WHOLE_DAY, Infinity);
    expect(percentages(shares).sides).toEqual({ below: '0', in: '50', above: '50' });
    expect(shares.total).toBe(360 * MINUTE + seconds * SECOND);
  });

  test('share only the time in which they overlap', () => {
    const trace = traceOf(from('A', 0, repeated(24, 100)), from('B', 0, repeated(12, 200)));
    expect(figuresOf(trace, WHOLE_DAY, Infinity).shares.sides).toEqual({
      below: 0,
      in: 90 * MINUTE,
      above: 30 * MINUTE,
    });
  });
});

describe('meter readings from two apps', () => {
  const prick = (source, clock, mgdl) => sample(at(clock), mgdl, source);

  test('pair one by one, however few do', () => {
    const own = [prick('B', '07:00', 90), prick('B', '12:00', 140), prick('B', '18:00', 200)];
    const other = [prick('A', '09:00', 95), prick('A', '12:02', throughMmol(140)), prick('A', '18:03', 200)];
    expect(valuesOf(traceOf(own, other).readings)).toEqual([90, 95, 140, 200, 200]);
  });

  test('a recheck with the same value keeps both, though each has a copy', () => {
    const twice = (source) => [prick(source, '07:00', 62), prick(source, '07:01', 62)];
    expect(traceOf(twice('A'), twice('B'), twice('C')).readings).toHaveLength(2);
  });
});
