import { line } from 'd3-shape';
import { sideOf, type Side } from '@/features/glucose/rules/band';
import { fontSizeToFit } from '@/lib/text-width';
import { dayOfMonth, type DateKey } from '@/lib/time/calendar';
import { weekdayLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { ZONE_COLORS } from '@/ui-kit/chart/zone-paint';
import type { WeekLayout } from '@/ui-kit/days/days.types';
import {
  FLAGS_HEIGHT,
  isFilled,
  layoutFlags,
  rangeShape,
  slotWidth,
  THINNEST_RANGE,
  type DaySlot,
  type FilledSlot,
} from './day-slots';
import { extremeLabels, type Frame } from './frame';
import { labelAt, lineHeightOf } from './labels';
import { TODAY_STYLE } from './month-layout';
import { boxPath, circlePath } from './shapes';

const WHISKER = 2.5;
const CAP = 16;
const POINT_RADIUS = 4.5;
const SHARE_BAR = 6;

const layoutShares = (slots: FilledSlot[], top: number, width: number) => {
  const paths = { below: '', in: '', above: '' };
  for (const {
    x,
    summary: { shares, isSensorDay },
  } of slots) {
    if (!isSensorDay) continue;
    const band = shares.sides;
    // A zone that was entered at all stays visible.
    const weight = (zone: Side) => band[zone] && Math.max(band[zone] / shares.total, 1 / width);
    const perWeight = width / (weight('below') + weight('in') + weight('above'));
    let left = x - width / 2;
    for (const zone of ['below', 'in', 'above'] as const) {
      if (band[zone]) paths[zone] += boxPath({ left, top, width: weight(zone) * perWeight, height: SHARE_BAR });
      left += weight(zone) * perWeight;
    }
  }
  return paths;
};

/** The caps lie inside the whisker's ends. */
const capsOf = (frame: Frame, slot: FilledSlot) => {
  const { left, top, width, height } = rangeShape(frame, slot, CAP);
  const cap = (mgdl: number, atTop: number) => ({
    left,
    top: atTop,
    width,
    height: THINNEST_RANGE,
    color: ZONE_COLORS[sideOf(mgdl)],
  });
  return [cap(slot.summary.stats.max, top), cap(slot.summary.stats.min, top + height - THINNEST_RANGE)];
};

export const layoutWeek = (frame: Frame, slots: DaySlot[], today: DateKey): WeekLayout => {
  const { y, bottom } = frame;
  const room = slotWidth(frame, slots);
  const fontSize = fontSizeToFit('20.0', room - gaps.xs, frame.fontSize);
  const filled = slots.filter(isFilled);
  const sharesTop = bottom + FLAGS_HEIGHT;
  const namesTop = sharesTop + SHARE_BAR + gaps.sm;
  const datesTop = namesTop + lineHeightOf(fontSize) + 2;

  const extremes = ({ x, summary }: FilledSlot) => extremeLabels(frame, summary.stats, x, x, fontSize);
  const dayLabels = ({ day, x }: DaySlot) => [
    labelAt(weekdayLabel(day.from), x, namesTop, { fontSize }),
    labelAt(String(dayOfMonth(day.date)), x, datesTop, {
      fontSize,
      ...(day.date < today && { color: palette.ink, weight: 'bold' }),
      ...(day.date === today && TODAY_STYLE),
    }),
  ];
  const averageLine = line<DaySlot>(
    ({ x }) => x,
    ({ summary }) => y(summary?.stats.avg ?? 0),
  ).defined(isFilled);

  return {
    height: datesTop + lineHeightOf(fontSize) + gaps.sm,
    whiskers: filled.map((slot) => rangeShape(frame, slot, WHISKER)),
    caps: filled.flatMap((slot) => capsOf(frame, slot)),
    averageLinePath: averageLine(slots) ?? '',
    averagePointsPath: filled.map(({ x, summary }) => circlePath(x, y(summary.stats.avg), POINT_RADIUS)).join(''),
    sharePaths: layoutShares(filled, sharesTop, Math.min(56, room * 0.74)),
    flags: layoutFlags(filled, bottom, room),
    labels: [...filled.flatMap(extremes), ...slots.flatMap(dayLabels)],
  };
};
