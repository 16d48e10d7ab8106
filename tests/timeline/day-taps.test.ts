import { pairs } from 'd3-array';
import * as fc from 'fast-check';
import { readingUnder, tapTarget } from '@/features/timeline/views/day/layout/hit-test';
import { MINUTE } from '@/lib/time/span';
import { at, between, repeated, series, traceOf } from '../glucose/support';
import { dayChart, meal, SMALL_PHONE, textsOf, workout } from './support/charts';
import { LEVEL_DAY } from './support/days';

const mealsAt = (...clocks) => clocks.map((clock) => meal(at(clock), 'Toast'));

describe('markers', () => {
  const counts = (options) => dayChart(LEVEL_DAY, options).markers.map(({ count }) => count);

  test('meals too close to draw apart share a marker until zoomed', () => {
    const meals = mealsAt('12:00', '12:40', '19:00');
    expect(counts({ meals })).toEqual([2, 1]);
    expect(counts({ meals, span: between('11:00', '14:00') })).toEqual([1, 1]);
  });

  test('meals three hours apart never do, even on a small phone with the largest text', () => {
    const look = { ...SMALL_PHONE, fontSize: 24 };
    expect(counts({ meals: mealsAt('07:00', '10:00', '13:00', '16:00'), look })).toEqual([1, 1, 1, 1]);
  });

  test('a meal just outside a zoomed span never shows part of its carbs', () => {
    const captions = (clock) =>
      textsOf(dayChart(LEVEL_DAY, { meals: [meal(at(clock), '', 62)], span: between('10:00', '18:00') }).labels).filter(
        (text) => text.endsWith(' g'),
      );
    expect(['09:54', '10:00', '18:06'].map(captions)).toEqual([[], ['62 g'], []]);
  });

  test('every meal has one marker, inside the plot, and no two overlap', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(1439), { maxLength: 30 }), (minutes) => {
        const meals = minutes.toSorted((a, b) => a - b).map((minute) => meal(at('00:00') + minute * MINUTE));
        const { markers, frame } = dayChart(LEVEL_DAY, { meals });
        const edges = [frame.left, ...markers.flatMap(({ left, width }) => [left, left + width]), frame.right];
        expect(markers.flatMap(({ members }) => members)).toEqual(meals);
        expect(pairs(edges).filter(([a, b]) => a > b + 0.001)).toEqual([]);
      }),
    );
  });

  test('a tap goes to the nearest, from up to 22 pt away', () => {
    const chart = dayChart(LEVEL_DAY, { meals: mealsAt('07:00', '09:00') });
    const [first, second] = chart.markers;
    const tapped = (x) => tapTarget(chart, chart.content, { x, y: first.top + first.height / 2 }).marker;
    const middle = (first.x + second.x) / 2;
    expect([first.x - 23, first.x - 21, middle - 1, middle + 1].map(tapped)).toEqual([undefined, first, first, second]);
  });

  test('a tap right on a low opens that reading, though a meal sits just under it', () => {
    const trace = traceOf(series(at('15:40'), [70, 60, 50, 50, 60, 70]));
    const chart = dayChart(trace, { meals: mealsAt('15:50'), look: SMALL_PHONE, span: between('15:00', '17:00') });
    const tap = { x: chart.scale.x(at('15:50')), y: chart.frame.y(50) };
    expect(tapTarget(chart, chart.content, tap)).toEqual({ reading: trace.readings[2] });
  });
});

describe('a tap', () => {
  const walk = workout(at('08:00'), at('09:00'));
  const sprint = workout(at('21:00'), at('21:01'), 'sprint');
  const tap = (clock, mgdl, { span, workouts = [walk, sprint], shown = LEVEL_DAY, aside = 0 } = {}) => {
    const chart = dayChart(shown, { span, workouts });
    return tapTarget(chart, chart.content, { x: chart.scale.x(at(clock)) + aside, y: chart.frame.y(mgdl) });
  };

  test('near the curve picks the nearest reading, and far from it nothing', () => {
    expect(tap('03:01', 110).reading.time).toBe(at('03:00'));
    expect(tap('03:01', 250)).toEqual({});
  });

  test('on the line between two distant readings picks the nearer', () => {
    const shown = traceOf(series(at('10:00'), [100, 100, 100, 100], { minutes: 15 }));
    expect(tap('10:09', 100, { shown, span: between('10:00', '10:30') }).reading.time).toBe(at('10:15'));
  });

  test('on a dot beside the curve picks the dot', () => {
    expect(tap('18:02', 108).reading.kind).toBe('meter');
  });

  test('in a gap picks nothing', () => {
    expect(tap('13:30', 100, { span: between('11:00', '16:00') })).toEqual({});
  });

  test("inside a workout's band picks the band, unless zoomed and on the curve", () => {
    const span = between('07:45', '09:15');
    expect(tap('08:30', 100)).toEqual({ workout: walk });
    expect(tap('08:30', 100, { span }).reading.time).toBe(at('08:30'));
    expect(tap('08:30', 250, { span })).toEqual({ workout: walk });
  });

  test.each([
    [30, '17:15', workout(at('17:00'), at('17:30'))],
    [1, '21:00:30', sprint],
  ])('finds a %s-minute workout across 44 pt of the whole day, and the curve beyond', (_, middle, short) => {
    const shown = traceOf(series(at('12:00'), repeated(144, 100)));
    const found = (aside) => Object.keys(tap(middle, 100, { workouts: [short], aside, shown }));
    expect([-23, -21.9, 0, 21.9, 23].flatMap(found)).toEqual(['reading', 'workout', 'workout', 'workout', 'reading']);
  });

  test.each(['08:05', '08:30', '08:55'])('at %s picks the shorter of two overlapping workouts', (clock) => {
    expect(tap(clock, 250, { workouts: [workout(at('06:00'), at('11:00'), 'hike'), walk] })).toEqual({ workout: walk });
  });
});

test('a sliding finger snaps to real readings, and finds none in a gap', () => {
  const chart = dayChart(LEVEL_DAY);
  const under = (clock) => readingUnder(LEVEL_DAY, chart, { x: chart.scale.x(at(clock)), y: 0 });
  expect(under('03:02').time).toBe(at('03:00'));
  expect(under('18:05').kind).toBe('meter');
  expect(under('12:30')).toBeUndefined();
});
