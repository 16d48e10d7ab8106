import { resolveSteps, walkingSlots } from '@/features/activity/steps';
import { timeTicks } from '@/features/timeline/plot/time-axis';
import { dayOf } from '@/lib/time/calendar';
import { clockLabel } from '@/lib/time/labels';
import { MINUTE } from '@/lib/time/span';
import { at, between, BRITISH, repeated, sample, series, traceOf } from '../glucose/support';
import { dayChart, SMALL_PHONE, textsOf } from './support/charts';
import { LEVEL_DAY, METER_DAY } from './support/days';
import { inView } from './support/label-faults';
import { commandsOf, shapeCount } from './support/paths';

afterEach(() => setTimeZone('UTC'));

describe('ticks', () => {
  const clocks = (zone, date, minutes) => {
    setTimeZone(zone);
    return timeTicks(dayOf(date), minutes).map(({ time }) => clockLabel(time, { ...BRITISH, zone }));
  };

  test('a repeated hour is ticked twice, and a skipped one never', () => {
    expect(clocks('Europe/London', '2026-10-25', 60).slice(0, 4)).toEqual(['00:00', '01:00 BST', '01:00 GMT', '02:00']);
    expect(clocks('Europe/London', '2026-03-29', 60).slice(0, 3)).toEqual(['00:00', '02:00', '03:00']);
  });

  test.each([
    ['Europe/London', '2026-10-25'],
    ['Europe/London', '2026-03-29'],
    ['Asia/Kolkata', '2026-06-01'],
    ['Asia/Kathmandu', '2026-06-01'],
    ['Australia/Lord_Howe', '2026-10-04'],
  ])('in %s on %s they fall on round local times', (zone, date) => {
    expect(clocks(zone, date, 360)).toEqual(['00:00', '06:00', '12:00', '18:00', '00:00']);
  });

  test('they get finer with zoom', () => {
    const times = (span) => textsOf(inView({ span }, dayChart(traceOf(), { span }).timeLabels)).join(' ');
    expect(times(between('00:00', '24:00'))).toBe('00:00 06:00 12:00 18:00 24:00');
    expect(times(between('10:00', '12:00'))).toBe('10:00 10:30 11:00 11:30 12:00');
    expect(times(between('10:00', '10:15'))).toBe('10:00 10:05 10:10 10:15');
  });
});

describe('marks', () => {
  test('the line breaks at a gap, which is named, and the low and high are labelled', () => {
    const { runs, dots, labels, frame, scale } = dayChart(LEVEL_DAY);
    expect(runs).toHaveLength(2);
    expect(dots).toMatchObject([{ kind: 'meter', x: scale.x(at('18:02')), y: frame.y(112) }]);
    expect(textsOf(labels)).toEqual(['112', '100', 'Gap']);
    expect(textsOf(dayChart(LEVEL_DAY, { span: between('13:00', '14:00') }).labels)).toEqual(['No sensor data']);
  });

  test('single readings appear at three hours or less, and a lone one always', () => {
    const points = (shown, span) =>
      shapeCount(
        dayChart(shown, { span })
          .points.map(({ path }) => path)
          .join(''),
      );
    expect(points(LEVEL_DAY, between('00:00', '03:01'))).toBe(0);
    expect(points(LEVEL_DAY, between('00:00', '03:00'))).toBeGreaterThanOrEqual(36);
    expect(points(traceOf(sample(at('10:00'), 100, 'Sensor', 'cgm')))).toBe(1);
  });

  test("today's line stops at the last reading, which is marked", () => {
    const { runs, dots, scale } = dayChart(traceOf(series(at('04:00'), [90, 95, 100])), { now: at('07:10') });
    expect(dots).toMatchObject([{ kind: 'latest', x: scale.x(at('04:10')) }]);
    expect(commandsOf(runs[0].path).flat().at(-1).x).toBeCloseTo(scale.x(at('04:10')), 0);
  });

  test('shading darkens with the steps, and no further past 150', () => {
    const strengthOf = (count) => {
      const steps = resolveSteps([{ start: at('10:00'), end: at('10:05'), count, source: 'Phone' }], Infinity);
      return dayChart(LEVEL_DAY, { slots: walkingSlots(steps) }).walking[0].strength;
    };
    expect([75, 150, 900].map(strengthOf)).toEqual([0.5, 1, 1]);
  });
});

describe('a day with only a meter', () => {
  test('has no line and no gap, and each dot has its value', () => {
    const { runs, gapsPath, dots, labels } = dayChart(METER_DAY, { look: SMALL_PHONE });
    expect([runs, gapsPath]).toEqual([[], '']);
    expect(dots.map(({ side }) => side)).toEqual(['in', 'in', 'below', 'in', 'in']);
    expect(textsOf(labels)).toEqual(['104', '180', '62', '70', '133']);
  });

  test('with more dots than labels fit, keeps those of the low and high', () => {
    const values = [...repeated(20, 110), 60, ...repeated(20, 110), 240];
    const pricks = values.map((mgdl, index) => sample(at('06:00') + index * 20 * MINUTE, mgdl, 'Meter', 'meter'));
    expect(textsOf(dayChart(traceOf(pricks)).labels)).toEqual(['240', '60']);
  });
});
