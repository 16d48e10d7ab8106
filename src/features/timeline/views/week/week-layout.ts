import { sum } from 'd3-array';
import { line } from 'd3-shape';
import { sideOf, ZONES, type Zone } from '@/features/glucose/rules/band';
import { textWidth } from '@/lib/text-width';
import { dayOfMonth } from '@/lib/time/calendar';
import { weekdayLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import type { WhiskersLayout } from '@/ui-kit/chart/ranges/ranges.types';
import type { Frame } from '../../plot/frame';
import { labelRoom } from '../../plot/label-room';
import { BREATHING_ROOM, keepBetween, labelAt, lineHeightOf } from '../../plot/labels';
import { boxPath, circlePath, pathsBySide, squareAround } from '../../plot/shapes';
import { lineTouches } from '../../plot/line-room';
import {
  extremesOver,
  FLAGS_HEIGHT,
  isFilled,
  layoutFlags,
  rangeShape,
  slotWidth,
  THINNEST_RANGE,
  type DaySlot,
  type FilledSlot,
} from '../daily-ranges/day-slots';
import type { SlottedDays } from '../daily-ranges/slots.vm';

const WHISKER = 2.5;
const WIDEST_CAP = 14;
const POINT_RADIUS = 4.5;
const SHARE_BAR = 5;

export const weekFoot = (fontSize: number) => gaps.xs + SHARE_BAR + FLAGS_HEIGHT + 2 * lineHeightOf(fontSize) + gaps.sm;

/** A sensor day's zones side by side. One that was entered at all stays visible. */
const shareBoxes = ({ x, summary: { shares } }: FilledSlot, top: number, width: number) => {
  const weight = (zone: Zone) => shares.zones[zone] && Math.max(shares.zones[zone] / shares.total, 1 / width);
  const perWeight = width / sum(ZONES, weight);
  return ZONES.map((zone, index) => ({
    zone,
    left: x - width / 2 + sum(ZONES.slice(0, index), weight) * perWeight,
    top,
    width: weight(zone) * perWeight,
    height: SHARE_BAR,
  })).filter((box) => box.width > 0);
};

/** The caps lie inside the whisker's ends. */
const capsOf = (frame: Frame, slot: FilledSlot, width: number) => {
  const range = rangeShape(frame, slot, width);
  const cap = (mgdl: number, top: number) => ({ ...range, top, height: THINNEST_RANGE, side: sideOf(mgdl) });
  return [
    cap(slot.summary.stats.max, range.top),
    cap(slot.summary.stats.min, range.top + range.height - THINNEST_RANGE),
  ];
};

/** Each day's name and date, shortened or thinned where the columns are too narrow. */
const dayLabels = ({ frame, slots, today }: SlottedDays, top: number) => {
  const { fontSize } = frame;
  const columnsFor = (text: string) =>
    Math.ceil((textWidth(text, fontSize) + BREATHING_ROOM) / slotWidth(frame, slots));
  const every = columnsFor('20');
  const letters = columnsFor('Wed') > every ? 1 : 3;
  const roleOf = (date: string) => (date === today ? 'today' : date < today ? 'plain' : 'quiet');
  return slots
    .filter((_, index) => (slots.length - 1 - index) % every === 0)
    .flatMap(({ day, x }) => [
      labelAt(weekdayLabel(day.from).slice(0, letters), x, top, fontSize),
      labelAt(String(dayOfMonth(day.date)), x, top + lineHeightOf(fontSize) + 2, fontSize, roleOf(day.date)),
    ])
    .map((label) => keepBetween(label, 2, frame.width));
};

export const layoutWeek = (days: SlottedDays): WhiskersLayout => {
  const { frame, slots, stats } = days;
  const { y } = frame;
  const room = slotWidth(frame, slots);
  const filled = slots.filter(isFilled);
  const sharesTop = frame.bottom + gaps.xs;

  const ranges = filled.map((slot) => rangeShape(frame, slot, WHISKER));
  const caps = filled.flatMap((slot) => capsOf(frame, slot, Math.min(WIDEST_CAP, 0.6 * room)));
  const averages = filled.map(({ x, summary }) => ({ x, y: y(summary.stats.avg) }));
  const shares = filled
    .filter(({ summary }) => summary.isSensorDay)
    .flatMap((slot) => shareBoxes(slot, sharesTop, Math.min(56, 0.76 * room)));
  const averageLine = line<DaySlot>(
    ({ x }) => x,
    ({ summary }) => y(summary?.stats.avg ?? 0),
  ).defined(isFilled);
  const values = labelRoom(frame, {
    boxes: [...ranges, ...caps, ...averages.map((point) => squareAround(point, 2 * POINT_RADIUS + 2))],
    crossesCurve: (box) => lineTouches(averages, box),
  }).allOr(
    filled.flatMap(({ summary }) => extremesOver(frame, slots, summary.stats)),
    'column',
    extremesOver(frame, slots, stats),
  );

  return {
    ranges,
    caps: pathsBySide(caps.map((cap) => ({ side: cap.side, path: boxPath(cap) }))),
    averageLinePath: averageLine(slots) ?? '',
    averagePointsPath: averages.map((point) => circlePath(point.x, point.y, POINT_RADIUS)).join(''),
    shares: ZONES.map((zone) => ({
      zone,
      path: shares
        .filter((box) => box.zone === zone)
        .map(boxPath)
        .join(''),
    })),
    ...layoutFlags(filled, sharesTop + SHARE_BAR, room),
    labels: [...values, ...dayLabels(days, sharesTop + SHARE_BAR + FLAGS_HEIGHT)],
  };
};
