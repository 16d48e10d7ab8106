import { sum } from 'd3-array';
import * as fc from 'fast-check';
import { sideOf, SIDES, zoneOf, ZONES } from '@/features/glucose/rules/band';
import { summariseDay } from '@/features/glucose/rules/day-summary';
import { figuresOf } from '@/features/glucose/rules/figures';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { addUpZones, coveragePercent, percentages } from '@/features/glucose/rules/shares';
import { dayOf } from '@/lib/time/calendar';
import { DAY, MINUTE } from '@/lib/time/span';
import { at, between, daysFrom, periodDataOf, repeated, sample, series, traceOf, WHOLE_DAY } from './support';

const MIDNIGHT = WHOLE_DAY.from;

const sharesOf = (trace, span = WHOLE_DAY, now = Infinity) => figuresOf(trace, span, now).shares;

afterEach(() => setTimeZone('UTC'));

describe('average, low, high and count', () => {
  test.each([
    ['Europe/London', 1, '2026-10-25', 300],
    ['Europe/London', 1, '2026-03-29', 276],
    ['America/New_York', 7, '2026-10-27', 2028],
  ])('in %s, %s days from %s hold %s five-minute readings', (zone, days, date, count) => {
    setTimeZone(zone);
    const { figures } = periodDataOf(series(Date.parse(date) - DAY, repeated(10 * 288, 100)), daysFrom(date, days));
    expect(figures).toMatchObject({ stats: { count }, shares: { coverage: 1 } });
  });

  test('they cover the span on screen, sensor and meter alike', () => {
    const trace = traceOf(sample(at('03:00'), 60, 'Meter'), series(at('13:00'), [200, 190, 150]));
    expect(figuresOf(trace, between('00:00', '06:00'), Infinity).stats).toMatchObject({ max: 60, count: 1 });
    expect(figuresOf(trace, WHOLE_DAY, Infinity).stats).toMatchObject({ avg: 150, min: 60, max: 200, count: 4 });
    expect(figuresOf(trace, between('04:00', '13:00'), Infinity)).toBeNull();
  });

  test("a week's average is over readings, not over days", () => {
    const samples = [...series(MIDNIGHT, [100, 100, 100]), sample(MIDNIGHT + DAY, 200)];
    const { figures, summaries } = periodDataOf(samples, daysFrom('2024-01-22', 7));
    expect([figures, ...summaries].map(({ stats }) => stats.avg)).toEqual([125, 100, 200]);
  });
});

test('a value is rounded, then compared, and both edges of the band are inside', () => {
  const edges = [10, 53.49, 53.5, 69.49, 69.5, 180.49, 180.5, 250.49, 250.5, 700];
  expect(edges.map(zoneOf)).toEqual(ZONES.flatMap((zone) => [zone, zone]));
  expect([40, 69, 70, 180, 181, 300].map(sideOf)).toEqual(SIDES.flatMap((side) => [side, side]));
  expect([3.9 * MGDL_PER_MMOL, 10 * MGDL_PER_MMOL].map(sideOf)).toEqual(['in', 'in']);
});

describe('time in band', () => {
  test('readings weigh by time: an hour at 200 and an hour at 100 is 50%, with an average of 183', () => {
    const trace = traceOf(series(MIDNIGHT, repeated(60, 200), { minutes: 1 }), series(at('01:00'), repeated(12, 100)));
    const { stats, shares } = figuresOf(trace, WHOLE_DAY, Infinity);
    expect([Math.round(stats.avg), percentages(shares).sides]).toEqual([183, { below: '0', in: '50', above: '50' }]);
  });

  test('96 readings 15 minutes apart cover the whole day', () => {
    expect(sharesOf(traceOf(series(MIDNIGHT, repeated(96, 100), { minutes: 15 }))).coverage).toBe(1);
  });

  test('a lone sensor reading lasts 5 minutes', () => {
    const trace = traceOf(sample(at('10:00'), 100, 'Sensor', 'cgm'));
    expect(sharesOf(trace)).toMatchObject({ basis: 'time', total: 5 * MINUTE });
  });

  test('it is clipped to the span and to now', () => {
    const trace = traceOf(series(MIDNIGHT, repeated(8, 100), { minutes: 15 }));
    expect(sharesOf(trace, between('00:20', '00:40')).total).toBe(20 * MINUTE);
    expect(sharesOf(trace, WHOLE_DAY, at('01:50'))).toMatchObject({ total: 110 * MINUTE, coverage: 1 });
  });

  test("a week's holds the minutes that last into a day without readings", () => {
    const { figures, summaries } = periodDataOf(series(at('23:48'), [60, 60, 60]), daysFrom('2024-01-22', 7));
    expect([figures, ...summaries].map(({ shares }) => shares.sides.below / MINUTE)).toEqual([15, 12]);
  });
});

describe('readings are counted instead of time', () => {
  const pricks = series(at('07:00'), [210, 220, 230, 240, 260], { minutes: 180, source: 'Meter' });

  test("for five pricks over 200 and 3 minutes left from yesterday's sensor: 0 of 5", () => {
    const trace = traceOf(series(MIDNIGHT - 12 * MINUTE, [100, 100, 100]), pricks);
    expect(summariseDay(trace, dayOf('2024-01-22'), Infinity)).toMatchObject({
      shares: { basis: 'readings', total: 5, sides: { in: 0, above: 5 }, zones: { above: 4, farAbove: 1 } },
      isSensorDay: false,
      partial: false,
    });
  });

  test('only while sensor time is under an hour and under half of the span', () => {
    const basis = (count, span) => sharesOf(traceOf(series(at('07:00'), repeated(count, 100)), pricks), span).basis;
    expect([basis(11), basis(12)]).toEqual(['readings', 'time']);
    expect([5, 6].map((count) => basis(count, between('07:00', '08:00')))).toEqual(['readings', 'time']);
  });

  test('when the only reading is just ahead of now', () => {
    const trace = traceOf(sample(at('00:02'), 100, 'Sensor', 'cgm'));
    expect(sharesOf(trace, WHOLE_DAY, MIDNIGHT)).toMatchObject({ basis: 'readings', total: 1, coverage: 0 });
  });
});

describe('percentages', () => {
  const sharesFrom = (amounts) =>
    addUpZones([
      { zones: Object.fromEntries(ZONES.map((zone, index) => [zone, amounts[index]])), total: sum(amounts) },
    ]);

  test('a share that is not zero never shows as 0', () => {
    expect(percentages(sharesFrom([1, 0, 999, 0, 0]))).toEqual({
      sides: { below: '<1', in: '>99', above: '0' },
      zones: { farBelow: '<1', below: '0', in: '>99', above: '0', farAbove: '0' },
    });
    expect([0.001, 0].map(coveragePercent)).toEqual(['<1', '0']);
  });

  test("the sides sum to 100 and a side's zones to that side, each within a point of its exact value", () => {
    const amount = fc.oneof(fc.constant(0), fc.nat(20), fc.nat(DAY));
    const whole = (label) => ({ '<1': 0, '>99': 100 })[label] ?? Number(label);
    fc.assert(
      fc.property(fc.tuple(...repeated(5, amount)), (amounts) => {
        fc.pre(sum(amounts) > 0);
        const shares = sharesFrom(amounts);
        const shown = percentages(shares);
        const [farBelow, below, inside, above, farAbove] = ZONES.map((zone) => whole(shown.zones[zone]));
        const sides = SIDES.map((side) => whole(shown.sides[side]));
        expect([sides, sum(sides)]).toEqual([[farBelow + below, inside, above + farAbove], 100]);
        for (const group of ['zones', 'sides']) {
          for (const [name, part] of Object.entries(shares[group])) {
            const label = shown[group][name];
            const isNear = Math.abs(whole(label) - (100 * part) / shares.total) < 1;
            expect([isNear, label === '0', label === '100']).toEqual([true, part === 0, part === shares.total]);
          }
        }
      }),
      { numRuns: 500 },
    );
  });
});

describe("a day's summary", () => {
  const summaryOf = (values, now = Infinity) =>
    summariseDay(traceOf(series(MIDNIGHT, values)), dayOf('2024-01-22'), now);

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

  test('a full morning is a whole day so far at noon, and partial by the evening', () => {
    expect(summaryOf(repeated(144, 100), at('12:00'))).toMatchObject({ partial: false, shares: { coverage: 1 } });
    expect(summaryOf(repeated(144, 100), at('20:00'))).toMatchObject({ partial: true, shares: { coverage: 0.6 } });
  });
});
