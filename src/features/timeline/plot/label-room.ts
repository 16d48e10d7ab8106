import { cross, range, sort } from 'd3-array';
import { sideOf } from '@/features/glucose/rules/band';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import type { PeriodStats } from '@/features/glucose/rules/stats';
import type { Box, ChartLabel } from '@/ui-kit/chart/chart.types';
import type { Frame } from './frame';
import { BREATHING_ROOM, keepBetween, labelAt } from './labels';
import { boxesTouch } from './shapes';

/** From a mark to its printed value: clear of a dot. */
const GAP = 6;
/** Places around a mark, in lines and half widths, the nearest first. */
const OUTWARD = sort(cross(range(2.5, -4.1, -0.25), range(3, -3.1, -0.5)), (place) => Math.hypot(...place));

/** A value to print, by preference on one side of its mark. */
export type ValueMark = { reading: GlucoseReading; x: number; prefers: 'over' | 'under' };

/** A period's high and low, or one of them where they read the same. */
export const extremeMarks = (
  { lowest, highest }: PeriodStats,
  xOf: (reading: GlucoseReading) => number,
  { display }: Frame,
) => {
  const high: ValueMark = { reading: highest, x: xOf(highest), prefers: 'over' };
  const low: ValueMark = { reading: lowest, x: xOf(lowest), prefers: 'under' };
  if (display.reading(lowest) !== display.reading(highest)) return [high, low];
  return [sideOf(lowest.mgdl) === 'below' ? low : high];
};

const spansLevel = ({ top, height }: Box, y: number) => y > top - 0.5 && y < top + height + 0.5;

/** Figures leave the foot of their line empty, so that much may overhang the axis. */
const lowestTop = ({ bottom }: Frame, height: number) => bottom - 0.85 * height;

/** How far from its mark a value may stand: straight over or under it, beside it too, or wherever there is room. */
type Reach = 'column' | 'near' | 'far';

/** The best place first. Beyond an edge of the band a value could be misread, so that comes late, and beyond both never. */
function* placesFor(frame: Frame, { reading, x, prefers }: ValueMark, reach: Reach) {
  const y = frame.y(reading.mgdl);
  const label = labelAt(frame.display.reading(reading), x, y, frame.fontSize, sideOf(reading.mgdl));
  const { left, width, height } = label;
  const direction = prefers === 'over' ? -1 : 1;
  const aside = width / 2 + GAP + BREATHING_ROOM;
  const edgesCrossed = ({ top }: Box) =>
    [frame.bandTop, frame.bandBottom].filter((level) => (top - level) * (y - level) < 0).length;
  const at = (distance: number, ...shifts: number[]) => {
    const top = Math.min(y + direction * distance - height / 2, lowestTop(frame, height));
    return shifts
      .map((shift) => keepBetween({ ...label, top, left: left + shift * aside }, frame.left, frame.right))
      .filter((place) => edgesCrossed(place) < 2);
  };

  const usual = GAP + height / 2;
  const edge = [frame.bandTop, frame.bandBottom].find((level) => spansLevel(at(usual, 0)[0], level));
  const [near, beyond] = [-1, 1].map((side) =>
    edge === undefined ? usual : Math.abs(edge - y) + side * (height / 2 + 1),
  );
  if (reach === 'column')
    return yield* [near, beyond, beyond + height / 2, beyond + height].flatMap((distance) => at(distance, 0));

  const close = [
    ...at(near, 0),
    ...[0, near, height / 2, -height / 2].flatMap((distance) => at(distance, 1, -1)),
    ...[-usual, beyond].flatMap((distance) => at(distance, 0, 1, -1)),
  ];
  yield* sort(close, edgesCrossed);
  if (reach === 'far') for (const [lines, shift] of OUTWARD) yield* at(lines * height, shift);
}

type Obstacles = {
  boxes: Box[];
  /** Where upright grid lines stand. */
  uprights?: number[];
  crossesCurve?: (box: Box) => boolean;
};

/** Hands out the plot's free room, so that no mark, label, curve or edge of the band crosses a label. */
export const labelRoom = (frame: Frame, { boxes, uprights = [], crossesCurve }: Obstacles) => {
  const { top, linearTop, bandTop, bandBottom, gridLines } = frame;
  const taken = [...boxes];

  const isFree = (box: Box) =>
    box.top >= 0 &&
    box.top <= lowestTop(frame, box.height) &&
    !spansLevel(box, bandTop) &&
    !spansLevel(box, bandBottom) &&
    !taken.some((other) => boxesTouch(box, other, BREATHING_ROOM)) &&
    !crossesCurve?.(box);

  const groundOf = (box: Box): ChartLabel['ground'] => {
    const isOnGrid =
      gridLines.some((y) => spansLevel(box, y)) || uprights.some((x) => x > box.left && x < box.left + box.width);
    if (!isOnGrid) return undefined;
    const middle = box.top + box.height / 2;
    if (middle > bandTop && middle < bandBottom) return 'band';
    return middle > top && middle < linearTop ? 'strip' : 'card';
  };

  /** The first of these places that is free, or none. */
  const take = (places: Iterable<ChartLabel>): ChartLabel[] => {
    for (const label of places) {
      if (!isFree(label)) continue;
      taken.push(label);
      return [{ ...label, ground: groundOf(label) }];
    }
    return [];
  };

  const values = (marks: ValueMark[], reach: Reach = 'far') =>
    marks.flatMap((mark) => take(placesFor(frame, mark, reach)).map((label) => ({ ...label, mark })));

  return {
    take,
    values,
    /** Labels every mark if all fit, and otherwise only the fewer. */
    allOr(all: ValueMark[], reach: Reach, fewer: ValueMark[]) {
      const before = taken.length;
      const labels = values(all, reach);
      if (labels.length === all.length) return labels;
      taken.length = before;
      return values(fewer);
    },
  };
};
