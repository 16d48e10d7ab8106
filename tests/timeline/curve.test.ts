import { group } from 'd3-array';
import * as fc from 'fast-check';
import { timeScale } from '@/features/timeline/plot/time-scale';
import { curveThrough, thinnedPoints } from '@/features/timeline/views/day/layout/curve';
import { beyondEdge } from '@/features/timeline/views/day/layout/curve-pieces';
import { MINUTE, SECOND } from '@/lib/time/span';
import { at, between, sample, series, traceOf, WHOLE_DAY } from '../glucose/support';
import { dayChart, textsOf } from './support/charts';
import { commandsOf } from './support/paths';

/** Paths are written to a tenth of a point. */
const ROUNDING = 0.051;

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
const { frame } = dayChart(traceOf(sample(at('10:00'), 700)));

test.each([
  [[110, 71, 71, 110], 71],
  [[100, 90, 62, 90, 100], 62],
])('the curve of %j reaches %s and goes no lower', (values, low) => {
  const chart = dayChart(traceOf(series(at('10:00'), values)), { span: between('10:00', '10:30') });
  const commands = commandsOf(chart.runs[0].path);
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
      const commands = commandsOf(curveThrough(thinnedPoints(run, timeScale(frame, span).x, frame.y)).line);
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

test('the part that is coloured as above holds every point over the band, and nothing under its edge', () => {
  fc.assert(
    fc.property(anyRun, anySpan, (run, span) => {
      const points = thinnedPoints(run, timeScale(frame, span).x, frame.y);
      const { pieces } = curveThrough(points);
      fc.pre(pieces.length > 0);
      const drawn = commandsOf(beyondEdge(pieces, frame.bandTop, -1).line).flat();
      const isDrawn = ({ x, y }) => drawn.some((point) => Math.hypot(point.x - x, point.y - y) < 2 * ROUNDING);
      expect(drawn.filter(({ y }) => y > frame.bandTop + ROUNDING)).toEqual([]);
      expect(points.filter((point) => point.y < frame.bandTop && !isDrawn(point))).toEqual([]);
    }),
  );
});

test('the colour changes where the curve crosses the edge, and not at the next reading', () => {
  const chart = dayChart(traceOf(series(at('10:00'), [110, 100, 50, 100, 110])), { span: between('10:00', '10:30') });
  const ends = commandsOf(chart.outside.find(({ side }) => side === 'below').path).map((points) => points.at(-1).y);
  expect(ends).toEqual([70, 50, 70].map((mgdl) => expect.closeTo(chart.frame.y(mgdl), 0)));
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

describe("the day's scale", () => {
  const frameFor = (...values) => dayChart(traceOf(series(at('10:00'), values))).frame;

  test('is linear from 0 to 300, under a strip of 30 pt that is labelled at both ends', () => {
    const { y, top, bottom, valueLabels } = frameFor(100);
    expect([y(0), y(150), y(300), y(400)]).toEqual([bottom, (bottom + top + 30) / 2, top + 30, top]);
    expect(textsOf(valueLabels)).toEqual(expect.arrayContaining(['400', '300', '180', '70']));
    expect(textsOf(frameFor(490).valueLabels)).toEqual(expect.arrayContaining(['500', '300']));
  });

  test('never clips a value, and never moves the band', () => {
    const calm = frameFor(100);
    fc.assert(
      fc.property(anyMgdl, anyMgdl, (a, b) => {
        const { top, bottom, y, bandTop, bandBottom } = frameFor(a, b);
        expect([y(a), y(b)].filter((height) => !(height >= top && height < bottom))).toEqual([]);
        expect([bandTop, bandBottom]).toEqual([calm.y(180), calm.y(70)]);
      }),
      { examples: [[10, 700]] },
    );
  });
});
