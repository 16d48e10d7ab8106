import { range } from 'd3-array';
import { stripOf } from '@/features/glucose/rules/day-strip';
import { gmi, longStretchesBelow, variation } from '@/features/glucose/rules/many-days';
import { profileOf } from '@/features/glucose/rules/profile';
import { DAY, MINUTE } from '@/lib/time/span';
import { at, daysFrom, inTimeOrder, periodDataOf, repeated, sample, series } from './support';

const WEEK = daysFrom('2024-01-22', 7);
const THREE = at('03:00');

const summariesOf = (...lists) => periodDataOf(inTimeOrder(...lists), WEEK).summaries;
/** One value for each day, held from 03:00 to 03:30. */
const nightsAt = (values) => values.flatMap((mgdl, day) => series(THREE + day * DAY, repeated(6, mgdl)));

afterEach(() => setTimeZone('UTC'));

describe('by time of day', () => {
  test('a half hour has five percentiles, and names its days below and above', () => {
    const { halfHours } = profileOf(summariesOf(nightsAt([60, 100, 120, 140, 200])));
    expect(halfHours.map(({ minute }) => minute)).toEqual(range(0, 1440, 30));
    expect(halfHours.filter(({ percentiles, dates }) => percentiles || dates.any.length)).toMatchObject([
      {
        minute: 180,
        sensorDays: 5,
        percentiles: { p5: 60, p25: 100, p50: 120, p75: 140, p95: 200 },
        dates: { below: ['2024-01-22'], above: ['2024-01-26'] },
      },
    ]);
  });

  test('with sensor data on under five days it is a break, and meter readings are dots at their clock time', () => {
    const prick = sample(THREE + 5 * DAY + 10 * MINUTE, 62, 'Meter');
    const { halfHours, dots } = profileOf(summariesOf(nightsAt(repeated(4, 100)), prick));
    expect(halfHours[6]).toMatchObject({ percentiles: null, sensorDays: 4, dates: { below: ['2024-01-27'] } });
    expect(dots).toMatchObject([{ minute: 190, zone: 'below', reading: { mgdl: 62 } }]);
  });

  test('a 1-minute sensor and a 15-minute one weigh as a 5-minute one does', () => {
    const dense = series(THREE + 3 * DAY, repeated(30, 140), { minutes: 1 });
    const sparse = series(THREE + 4 * DAY, repeated(4, 200), { minutes: 15 });
    const { percentiles } = profileOf(summariesOf(nightsAt([60, 100, 120]), dense, sparse)).halfHours[6];
    expect(percentiles).toEqual({ p5: 60, p25: 100, p50: 120, p75: 140, p95: 200 });
  });

  test('two sensors worn together weigh as one', () => {
    const second = series(THREE, repeated(6, 200), { source: 'Other' });
    const { percentiles } = profileOf(summariesOf(nightsAt([60, 100, 100, 100, 100]), second)).halfHours[6];
    expect(percentiles).toEqual({ p5: 60, p25: 100, p50: 100, p75: 100, p95: 200 });
    expect(variation(summariesOf(nightsAt([100]), second))).toBeCloseTo(36.5, 1);
  });

  describe.each([
    ['Europe/London', '2026-10-21', []],
    ['Europe/London', '2026-03-25', [60, 90]],
    ['America/Santiago', '2026-09-02', [0, 30]],
    ['America/Santiago', '2026-03-31', []],
    ['Australia/Lord_Howe', '2026-09-30', [120]],
  ])('in %s, five days from %s end with a clock change', (zone, date, skipped) => {
    const valueAt = (minute) => 60 + Math.floor(minute / 30);
    const read = () => {
      setTimeZone(zone);
      const period = daysFrom(date, 5);
      expect(period.to - period.from).not.toBe(5 * DAY);
      const byTheClock = (time) => sample(time, valueAt(new Date(time).getHours() * 60 + new Date(time).getMinutes()));
      return periodDataOf(range(period.from, period.to, 5 * MINUTE).map(byTheClock), period).summaries;
    };

    test('every value lands in the half hour that the clock showed', () => {
      const found = profileOf(read()).halfHours.map(({ percentiles: all, sensorDays }) => [
        all?.p5,
        all?.p95,
        sensorDays,
      ]);
      const expected = (minute) =>
        skipped.includes(minute) ? [undefined, undefined, 4] : [valueAt(minute), valueAt(minute), 5];
      expect(found).toEqual(range(0, 1440, 30).map(expected));
    });

    test("every day's strip comes into the band at 05:00", () => {
      const starts = read().map((day) => stripOf(day).spans.find(({ zone }) => zone === 'in').fromMinute);
      expect(starts).toEqual(repeated(5, 300));
    });
  });

  test('both passes of a repeated hour share its half hours', () => {
    setTimeZone('Europe/London');
    const period = daysFrom('2026-10-21', 5);
    const passes = { '2026-10-25T00': 50, '2026-10-25T01': 300 };
    const samples = range(period.from, period.to, 5 * MINUTE).map((time) =>
      sample(time, passes[new Date(time).toISOString().slice(0, 13)] ?? 100),
    );
    expect(profileOf(periodDataOf(samples, period).summaries).halfHours[3]).toMatchObject({
      percentiles: { p5: 50, p50: 100, p95: 300 },
      dates: { below: ['2026-10-25'], above: ['2026-10-25'] },
    });
  });
});

test("a day's strip has its zones, leaves its gaps, and ticks its meter readings", () => {
  const [day] = summariesOf(
    series(THREE, [50, 60, 100, 100]),
    series(at('23:50'), [200, 300, 300]),
    sample(at('12:00'), 190, 'Meter'),
  );
  const { spans, ticks } = stripOf(day);
  expect(spans.map(Object.values)).toEqual([
    [180, 185, 'farBelow'],
    [185, 190, 'below'],
    [190, 200, 'in'],
    [1430, 1435, 'above'],
    [1435, 1440, 'farAbove'],
  ]);
  expect(ticks).toMatchObject([{ minute: 720, zone: 'above' }]);
});

test('the variation of 100, 150 and 200 is 33%, and a meter has none', () => {
  expect(variation(summariesOf(series(THREE, [100, 150, 200])))).toBeCloseTo(33.3, 1);
  expect(variation(summariesOf(series(THREE, [100, 150, 200], { minutes: 60 })))).toBeNull();
});

test('a mean of 150 is a GMI of 6.9%, given 14 days so far at 70% coverage', () => {
  const gmiOf = (days, readings, now = Infinity) => {
    const period = daysFrom('2024-01-01', days);
    const { summaries, figures } = periodDataOf(series(period.from, repeated(readings, 150)), period, now);
    return gmi(summaries, period, figures.shares.coverage, now);
  };
  expect(gmiOf(14, 2823)).toBeCloseTo(6.9);
  expect([gmiOf(14, 2822), gmiOf(13, 3744), gmiOf(31, 1440, Date.parse('2024-01-06'))]).toEqual([null, null, null]);
});

test('a stretch below counts from 15 minutes, and once when it crosses midnight', () => {
  const countOf = (start, lows) =>
    longStretchesBelow(summariesOf(series(start, [90, ...repeated(lows, 60), 90])), WEEK);
  expect([countOf(THREE, 2), countOf(THREE, 3), countOf(at('23:45'), 4), countOf(at('23:00'), 24)]).toEqual([
    0, 1, 1, 1,
  ]);
});
