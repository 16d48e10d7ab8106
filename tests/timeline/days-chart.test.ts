import * as fc from 'fast-check';
import { columnIndexAt } from '@/features/timeline/plot/hit-test';
import { DAY } from '@/lib/time/span';
import { repeated, sample, series, untidySamples } from '../glucose/support';
import { daysChart, PHONE, readPeriod, SMALL_PHONE, textsOf } from './support/charts';
import { shapeCount } from './support/paths';

const on = (date, values) => series(Date.parse(date), values);
const monthOf = (samples, date = '2024-01-01') => daysChart(readPeriod(samples, 'month', date));
const endsOf = ({ top, height }) => [top, top + height];
const near = (...numbers) => numbers.map((number) => expect.closeTo(number));

afterEach(() => setTimeZone('UTC'));

describe('the month', () => {
  test('Acceptance 3: three days of data are three bars, each in its own slot', () => {
    const dates = ['2024-01-01', '2024-01-15', '2024-01-31'];
    const samples = ['2023-12-31T23:45Z', ...dates, '2024-02-01'].flatMap((date) => on(date, [72, 120, 179]));
    const { ranges: bars, slots, frame } = monthOf(samples);
    expect(bars.map(({ date }) => date)).toEqual(dates);
    expect(bars.map(({ left, width }) => left + width / 2)).toEqual(near(slots[0].x, slots[14].x, slots[30].x));
    expect(bars.map(endsOf)).toEqual(repeated(3, near(frame.y(179), frame.y(72))));
  });

  test("every bar's ends are within a point of its day's low and high", () => {
    fc.assert(
      fc.property(untidySamples(Date.parse('2024-01-10T20:00Z')), (samples) => {
        const month = readPeriod(samples, 'month', '2024-01-01');
        const { ranges: bars, frame } = daysChart(month);
        expect(bars).toHaveLength(month.summaries.length);
        month.summaries.forEach(({ stats: { min, max } }, index) => {
          const [top, foot] = endsOf(bars[index]);
          expect(Math.max(Math.abs(top - frame.y(max)), Math.abs(foot - frame.y(min)))).toBeLessThan(1.001);
        });
      }),
    );
  });

  test.each([
    [[69], 'below'],
    [repeated(288, 70), 'in'],
    [[181, 181], 'above'],
  ])('a single reading or a flat day is a dash in its own colour, case %#', (values, side) => {
    const { ranges: bars, frame } = monthOf(on('2024-01-05', values));
    expect(endsOf(bars[0])).toEqual(near(frame.y(values[0]) - 1, frame.y(values[0]) + 1));
    expect(bars[0].side).toBe(side);
  });

  test.each([
    ['2023-02-01', 28, 'month', PHONE],
    ['2024-02-01', 29, 'month', PHONE],
    ['2024-04-01', 30, 'month', PHONE],
    ['2026-03-01', 31, 'month', PHONE],
    ['2026-10-01', 31, 'month', PHONE],
    ['2026-09-01', 90, 90, PHONE],
    ['2026-09-01', 90, 90, { ...SMALL_PHONE, fontSize: 24 }],
  ])('from %s in London it has %s separate bars, and a touch snaps to each', (date, length, unit, look) => {
    setTimeZone('Europe/London');
    const month = readPeriod(series(Date.parse(date) - DAY, repeated(93 * 24, 100), { minutes: 60 }), unit, date);
    const { ranges: bars, frame } = daysChart(month, { look });
    const edges = [frame.left, ...bars.flatMap(({ left, width }) => [left - 0.49, left + width + 0.49]), frame.right];
    const dateAt = (x) => month.period.days[columnIndexAt(frame, length, x)].date;
    expect(bars).toHaveLength(length);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    expect(bars.map(({ left }) => dateAt(left))).toEqual(bars.map((bar) => bar.date));
    expect([dateAt(-50), dateAt(9999)]).toEqual([date, bars.at(-1).date]);
  });

  test('the middle half and the average are drawn at their values', () => {
    const { middlesPath, averagesPath, frame } = monthOf(
      on('2024-01-05', repeated(72, [80, 100, 100, 140, 140, 220]).flat()),
    );
    const boxEnds = (path) => {
      const [, top, , height] = path.match(/-?[\d.]+/g).map(Number);
      return [top, top + height];
    };
    expect(boxEnds(middlesPath)).toEqual([frame.y(140), frame.y(100)].map((y) => expect.closeTo(y, 1)));
    expect((boxEnds(averagesPath)[0] + boxEnds(averagesPath)[1]) / 2).toBeCloseTo(frame.y(130), 1);
  });
});

test.each(['week', 'month'])('the %s marks lows, far lows and partial days', (unit) => {
  const samples = [
    ...on('2024-01-01', [69, ...repeated(287, 100)]),
    ...on('2024-01-02', [53, ...repeated(287, 100)]),
    ...on('2024-01-04', repeated(24, 100)),
    sample(Date.parse('2024-01-06T09:00Z'), 70, 'Meter'),
  ];
  const { lowsPath, partialRingsPath, slots, ranges } = daysChart(readPeriod(samples, unit, '2024-01-01'));
  const datesUnder = (path) =>
    path.match(/M[\d.]+/g).map((move) => slots.find(({ x }) => Math.abs(x - move.slice(1)) < 4).day.date);
  expect(datesUnder(lowsPath)).toEqual(['2024-01-01', '2024-01-02', '2024-01-02']);
  expect(datesUnder(partialRingsPath)).toEqual(['2024-01-04']);
  expect(ranges.map(({ partial }) => partial)).toEqual([false, false, true, false]);
});

test.each([
  [120, 300],
  [300, 300],
  [301, 350],
  [490, 500],
])('with a high of %s, the scale of many days is linear from 0 to %s', (high, ceiling) => {
  const { y, top, bottom } = monthOf(on('2024-01-05', [high])).frame;
  expect([y(0), y(ceiling / 2), y(ceiling)]).toEqual(near(bottom, (top + bottom) / 2, top));
});

describe('a week across New Year', () => {
  const dates = ['2024-12-30', '2024-12-31', '2025-01-02', '2025-01-03'];
  const samples = dates.flatMap((date, index) => on(date, [60 + index, 100, 200 + index]));
  const week = daysChart(readPeriod(samples, 'week', '2025-01-01'), { today: '2025-01-03' });

  test('has a whisker for each day with readings, with its low and high printed', () => {
    const { ranges: whiskers, frame, labels } = week;
    expect(whiskers.map(({ date }) => date)).toEqual(dates);
    expect(whiskers.map(endsOf)).toEqual(dates.map((_, index) => near(frame.y(200 + index), frame.y(60 + index))));
    expect(textsOf(labels).join(' ')).toBe('200 60 201 61 202 62 203 63 Mon 30 Tue 31 Wed 1 Thu 2 Fri 3 Sat 4 Sun 5');
  });

  test('breaks the average line at the empty day', () => {
    expect(week.averageLinePath.replace(/[^A-Z]/g, '')).toBe('MLML');
    expect(Number(/,([\d.]+)/.exec(week.averageLinePath)[1])).toBeCloseTo(week.frame.y(120));
    expect(shapeCount(week.averagePointsPath)).toBe(4);
  });

  test('has a below, in and above bar for each sensor day', () => {
    expect(Object.fromEntries(week.shares.map(({ zone, path }) => [zone, shapeCount(path)]))).toEqual({
      farBelow: 0,
      below: 4,
      in: 4,
      above: 4,
      farAbove: 0,
    });
  });
});
