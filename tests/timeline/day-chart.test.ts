import { resolveSteps, walkingSlots } from '@/features/activity/steps';
import { readingAtX, tapTarget } from '@/features/timeline/geometry/hit-test';
import { mealMarkers } from '@/features/timeline/geometry/markers';
import { timeTicks } from '@/features/timeline/geometry/time-ticks';
import { dayOf } from '@/lib/time/calendar';
import { clockLabel } from '@/lib/time/labels';
import { HOUR, MINUTE } from '@/lib/time/span';
import { at, between, BRITISH, repeated, sample, series, traceOf } from '../glucose/support';
import { dayChart, shapeCount, textsOf, workout } from './support';

afterEach(() => setTimeZone('UTC'));

// 100 all day, but for nothing from 12:00 to 15:00 and one finger-prick.
const trace = traceOf(
  series(at('00:00'), [...repeated(145, 100), ...repeated(35, null), ...repeated(108, 100)]),
  sample(at('18:02'), 112, 'Meter'),
);

describe('ticks', () => {
  const clocks = (span, closest) => timeTicks(span, closest).map(({ time }) => clockLabel(time, BRITISH));

  test('a repeated hour is ticked twice, and a skipped one never', () => {
    setTimeZone('Europe/London');
    expect(clocks(dayOf('2026-10-25'), HOUR).slice(0, 4)).toEqual(['00:00', '01:00', '01:00', '02:00']);
    expect(clocks(dayOf('2026-03-29'), HOUR).slice(0, 3)).toEqual(['00:00', '02:00', '03:00']);
  });

  test.each([
    ['Europe/London', '2026-10-25'],
    ['Europe/London', '2026-03-29'],
    ['Asia/Kolkata', '2026-06-01'],
    ['Asia/Kathmandu', '2026-06-01'],
    ['Australia/Lord_Howe', '2026-10-04'],
  ])('in %s on %s they fall on round local times', (zone, date) => {
    setTimeZone(zone);
    expect(clocks(dayOf(date), 5 * HOUR)).toEqual(['00:00', '06:00', '12:00', '18:00', '00:00']);
  });

  test('they get finer with zoom', () => {
    const times = (span) => textsOf(dayChart(traceOf(), { span }).labels);
    expect(times(between('00:00', '24:00'))).toEqual(['04:00', '08:00', '12:00', '16:00', '20:00']);
    expect(times(between('10:00', '13:00'))).toEqual(['10:30', '11:00', '11:30', '12:00', '12:30']);
    expect(times(between('10:00', '10:15'))).toEqual(['10:05', '10:10']);
  });
});

describe('marks', () => {
  test('the line breaks at a gap, which is named, and the low and high are labelled', () => {
    const { runs, meterDots, labels, frame, scale } = dayChart(trace);
    expect(runs).toHaveLength(2);
    expect(meterDots).toMatchObject([{ x: scale.x(at('18:02')), y: frame.y(112) }]);
    expect(textsOf(labels)).toEqual(expect.arrayContaining(['100', '112', 'Gap']));
    expect(textsOf(dayChart(trace, { span: between('13:00', '14:00') }).labels)).toContain('No sensor data');
  });

  test('single readings appear at three hours or less, and a lone one always', () => {
    const points = (shown, span) => shapeCount(dayChart(shown, { span }).pointsPath);
    expect(points(trace, between('00:00', '03:01'))).toBe(0);
    expect(points(trace, between('00:00', '03:00'))).toBeGreaterThanOrEqual(36);
    expect(points(traceOf(sample(at('10:00'), 100, 'Sensor', 'cgm')))).toBe(1);
  });

  test('today marks now, and the line stops at the last reading', () => {
    const { runs, labels, scale } = dayChart(traceOf(series(at('04:00'), [90, 95, 100])), { now: at('07:10') });
    expect(textsOf(labels)).toContain('Now');
    expect(Number(runs[0].split(/[ LC]/).at(-2))).toBeCloseTo(scale.x(at('04:10')), 0);
  });

  test('shading darkens with the steps, and no further past 150', () => {
    const opacityOf = (count) => {
      const slots = walkingSlots(
        resolveSteps([{ start: at('10:00'), end: at('10:05'), count, source: 'Phone' }], Infinity),
      );
      return dayChart(trace, { slots }).walking[0].opacity;
    };
    expect(opacityOf(75)).toBeCloseTo(opacityOf(150) / 2);
    expect(opacityOf(900)).toBe(opacityOf(150));
  });

  test('meals too close to tap apart share a marker until zoomed', () => {
    const meals = ['12:00', '12:40', '19:00'].map((clock) => ({ id: clock, time: at(clock), carbsG: null }));
    const counts = (span) => mealMarkers(meals, dayChart(trace, { span }).scale, BRITISH).map(({ count }) => count);
    expect(counts(between('00:00', '24:00'))).toEqual([2, 1]);
    expect(counts(between('11:00', '14:00'))).toEqual([1, 1]);
  });
});

describe('a tap', () => {
  const walk = workout(at('08:00'), at('09:00'));
  const sprint = workout(at('21:00'), at('21:00') + MINUTE, 'sprint');
  const tap = (clock, mgdl, { span, workouts = [walk, sprint], shown = trace } = {}) => {
    const { frame, scale } = dayChart(shown, { span });
    const content = { trace: shown, workouts, zoomed: Boolean(span) };
    return tapTarget(frame, scale, content, { x: scale.x(at(clock)), y: frame.y(mgdl) });
  };

  test('near the curve picks the nearest reading, and far from it nothing', () => {
    expect(tap('03:01', 110).reading.time).toBe(at('03:00'));
    expect(tap('03:01', 250)).toBeUndefined();
  });

  test('on the line between two distant readings picks the nearer', () => {
    const shown = traceOf(series(at('10:00'), [100, 100, 100, 100], { minutes: 15 }));
    expect(tap('10:09', 100, { shown, span: between('10:00', '10:30') }).reading.time).toBe(at('10:15'));
  });

  test('on a dot beside the curve picks the dot', () => {
    expect(tap('18:02', 108).reading.kind).toBe('meter');
  });

  test('in a gap picks nothing', () => {
    expect(tap('13:30', 100, { span: between('11:00', '16:00') })).toBeUndefined();
  });

  test("inside a workout's band picks the band, unless zoomed and on the curve", () => {
    const span = between('07:45', '09:15');
    expect(tap('08:30', 100)).toEqual({ workout: walk });
    expect(tap('08:30', 100, { span }).reading.time).toBe(at('08:30'));
    expect(tap('08:30', 250, { span })).toEqual({ workout: walk });
  });

  test('finds a one-minute workout from a finger away, without taking the curve', () => {
    expect(tap('21:10', 100)).toEqual({ workout: sprint });
    expect(tap('22:20', 250)).toEqual({ workout: sprint });
    expect(tap('22:20', 100).reading.time).toBe(at('22:20'));
  });

  test('picks the shorter of two overlapping workouts', () => {
    expect(tap('08:30', 250, { workouts: [workout(at('06:00'), at('11:00'), 'hike'), walk] })).toEqual({
      workout: walk,
    });
  });
});

test('a sliding finger snaps to real readings, and finds none in a gap', () => {
  const { scale } = dayChart(trace);
  const under = (clock) => readingAtX(trace, scale, scale.x(at(clock)));
  expect(under('03:02').time).toBe(at('03:00'));
  expect(under('18:05').kind).toBe('meter');
  expect(under('12:30')).toBeUndefined();
});
