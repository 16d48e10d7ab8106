import { sideOf } from '@/features/glucose/rules/band';
import type { DaySummary } from '@/features/glucose/rules/day-summary';
import type { PeriodStats } from '@/features/glucose/rules/stats';
import type { LocalDay } from '@/lib/time/calendar';
import { spanHolds } from '@/lib/time/span';
import type { RangeShape } from '@/ui-kit/chart/ranges/ranges.types';
import type { Frame } from '../../plot/frame';
import { extremeMarks } from '../../plot/label-room';
import { circlePath } from '../../plot/shapes';

/** A flat day is still a dash this thick, centred on its value. */
export const THINNEST_RANGE = 2;

const FLAG_ROW = 7;
export const FLAGS_HEIGHT = 3 * FLAG_ROW + 3;

/** Every date's place across the plot. `summary` is null for a day without readings. */
export type DaySlot = { day: LocalDay; x: number; summary: DaySummary | null };
export type FilledSlot = DaySlot & { summary: DaySummary };

export const slotWidth = ({ left, right }: Frame, days: unknown[]) => (right - left) / days.length;

export const daySlots = (frame: Frame, days: LocalDay[], summaries: DaySummary[]): DaySlot[] => {
  const byDate = new Map(summaries.map((summary) => [summary.date, summary]));
  return days.map((day, index) => ({
    day,
    x: frame.left + (index + 0.5) * slotWidth(frame, days),
    summary: byDate.get(day.date) ?? null,
  }));
};

export const isFilled = (slot: DaySlot): slot is FilledSlot => slot.summary !== null;

export const rangeShape = ({ y }: Frame, { x, summary }: FilledSlot, width: number): RangeShape => {
  const {
    date,
    partial,
    stats: { min, max },
  } = summary;
  const height = Math.max(THINNEST_RANGE, y(min) - y(max));
  const side = sideOf(min) === sideOf(max) ? sideOf(min) : null;
  return { date, partial, side, left: x - width / 2, top: (y(min) + y(max) - height) / 2, width, height };
};

/** A high and a low, each at the day that holds it. */
export const extremesOver = (frame: Frame, slots: DaySlot[], stats: PeriodStats | undefined) =>
  stats ? extremeMarks(stats, ({ time }) => slots.find(({ day }) => spanHolds(day, time))?.x ?? frame.left, frame) : [];

/** Stacks each day's marks from `top` down: its lows, then partial. */
export const layoutFlags = (slots: FilledSlot[], top: number, room: number) => {
  const half = Math.min(3.5, 0.42 * room);
  const rowMiddle = (row: number) => top + 2 + (row + 0.5) * FLAG_ROW;
  const triangle = (x: number, y: number) => `M${x - half} ${y - 2.5}h${2 * half}l${-half} 5.5z`;
  const rings = slots
    .filter(({ summary }) => summary.partial)
    .map(({ x, summary }) => ({ x, y: rowMiddle(summary.lowMarks) }));
  const radius = 0.8 * half;
  return {
    lowsPath: slots
      .flatMap(({ x, summary }) => [0, 1].slice(0, summary.lowMarks).map((row) => triangle(x, rowMiddle(row))))
      .join(''),
    partialRingsPath: rings.map(({ x, y }) => circlePath(x, y, radius)).join(''),
    partialHalvesPath: rings
      .map(({ x, y }) => `M${x} ${y - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}z`)
      .join(''),
  };
};
