import { group } from 'd3-array';
import * as fc from 'fast-check';
import { curvePath, thinnedPoints } from '@/features/timeline/geometry/curve';
import { scaleFor } from '@/features/timeline/geometry/frame';
import { timeScale } from '@/features/timeline/geometry/time-scale';
import { MINUTE, SECOND } from '@/lib/time/span';
import { at, between, sample, series, traceOf, WHOLE_DAY } from '../glucose/support';
import { dayChart, frameFor } from './support';

/** Paths are written to a tenth of a point. */
const ROUNDING = 0.051;

/** Each command of a path as its points. The last is where it ends. */
const commandsOf = (path) =>
  path.match(/[MLC][^MLCh]+/g).map((command) => {
    const numbers = command.slice(1).split(' ').map(Number);
    return numbers.flatMap((x, index) => (index % 2 ? [] : [{ x, y: numbers[index + 1] }]));
  });

const anyMgdl = fc.double({ min: 10, max: 700, noNaN: true });
const anyRun = fc
  .array(fc.tuple(fc.constantFrom(0, 0, 1, 60, 60, 300, 900, 1200), fc.oneof(anyMgdl, fc.constantFrom(70, 71))), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  })
  .map((steps) => {
    let time = WHOLE_DAY.from;
    return steps.map(([seconds, mgdl]) => sample((time += seconds * SECOND), mgdl));
  });
const anySpan = fc.integer({ min: 15, max: 1440 }).map((minutes) => ({
  from: WHOLE_DAY.from,
  to: WHOLE_DAY.from + minutes * MINUTE,
}));
const frame = frameFor({ min: 10, max: 700 });

test.each([
  [[110, 71, 71, 110], 71],
  [[100, 90, 62, 90, 100], 62],
])('the curve of %j reaches %s and goes no lower', (values, low) => {
  const chart = dayChart(traceOf(series(at('10:00'), values)), { span: between('10:00', '10:30') });
  const commands = commandsOf(chart.runs[0]);
  const lowestOf = (points) => Math.max(...points.map(({ y }) => y));
  expect(Math.abs(lowestOf(commands.map((points) => points.at(-1))) - chart.frame.y(low))).toBeLessThan(ROUNDING);
  expect(lowestOf(commands.flat())).toBeLessThan(chart.frame.y(low) + ROUNDING);
});

// A Bézier curve lies within the box of its control points, so checking those checks all of it.
test('the path passes through every point and never leaves the range of its two neighbours', () => {
  fc.assert(
    fc.property(anyRun, anySpan, (run, span) => {
      const points = thinnedPoints(run, timeScale(frame, span).x, frame.y).filter(
        (point, index, all) => point.x !== all[index - 1]?.x || point.y !== all[index - 1].y,
      );
      const commands = commandsOf(curvePath(thinnedPoints(run, timeScale(frame, span).x, frame.y)));
      const isBetween = (point, a, b) =>
        ['x', 'y'].every(
          (axis) =>
            point[axis] > Math.min(a[axis], b[axis]) - ROUNDING && point[axis] < Math.max(a[axis], b[axis]) + ROUNDING,
        );
      expect(commands).toHaveLength(points.length);
      const strays = commands.filter(
        (command, index) =>
          !isBetween(command.at(-1), points[index], points[index]) ||
          !command.every((point) => isBetween(point, points[Math.max(0, index - 1)], points[index])),
      );
      expect(strays).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test("thinning keeps each column's lowest and highest, and invents no point", () => {
  fc.assert(
    fc.property(anyRun, anySpan, (run, span) => {
      const { x } = timeScale(frame, span);
      const all = run.map(({ time, mgdl }) => ({ x: x(time), y: frame.y(mgdl) }));
      const ranges = (points) =>
        [...group(points, (point) => Math.floor(point.x))].map(([column, inside]) => {
          const heights = inside.map(({ y }) => y);
          return [column, Math.min(...heights), Math.max(...heights)];
        });
      const thinned = thinnedPoints(run, x, frame.y);
      expect(ranges(thinned)).toEqual(ranges(all));
      expect(all).toEqual(expect.arrayContaining(thinned));
      expect(thinned.length).toBeLessThanOrEqual(2 * ranges(all).length + 2);
    }),
  );
});

describe('the value scale', () => {
  test('stays at 40–300 until a value needs more, then grows in steps', () => {
    expect([null, { min: 40, max: 300 }, { min: 99, max: 101 }].map(scaleFor)).toEqual(
      Array(3).fill({ low: 40, high: 300 }),
    );
    expect(scaleFor({ min: 39, max: 301 })).toEqual({ low: 20, high: 400 });
    expect(scaleFor({ min: 10, max: 700 })).toEqual({ low: 0, high: 700 });
  });

  test('never clips a value or the band', () => {
    fc.assert(
      fc.property(anyMgdl, anyMgdl, (a, b) => {
        const { top, bottom, y, bandTop, bandBottom } = frameFor({ min: Math.min(a, b), max: Math.max(a, b) });
        expect([y(a), y(b), bandTop, bandBottom].filter((height) => !(height > top && height < bottom))).toEqual([]);
        expect([bandTop, bandBottom]).toEqual([y(180), y(70)]);
      }),
      { examples: [[10, 700]] },
    );
  });
});
