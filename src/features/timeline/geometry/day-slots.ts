import { sideOf } from '@/features/glucose/rules/band';
import type { DaySummary } from '@/features/glucose/rules/day-summary';
import type { LocalDay } from '@/lib/time/calendar';
import { ZONE_COLORS } from '@/ui-kit/chart/zone-paint';
import type { DayFlagsLayout, RangeShape } from '@/ui-kit/days/days.types';
import type { Frame } from './frame';
import { circlePath, clamp } from './shapes';

/** A flat day is still a dash this thick, centred on its value. */
export const THINNEST_RANGE = 2;

const FLAG_ROW = 8;
export const FLAGS_HEIGHT = 3 * FLAG_ROW + 2;

/** Every date's place across the plot. `summary` is null for a day without readings. */
export type DaySlot = { day: LocalDay; x: number; summary: DaySummary | null };
export type FilledSlot = DaySlot & { summary: DaySummary };

export const slotWidth = ({ left, right }: Frame, days: unknown[]) => (right - left) / days.length;

export const daySlots = (frame: Frame, days: LocalDay[], summaries: DaySummary[]): DaySlot[] =>
  days.map((day, index) => ({
    day,
    x: frame.left + (index + 0.5) * slotWidth(frame, days),
    summary: summaries.find(({ date }) => date === day.date) ?? null,
  }));

export const isFilled = (slot: DaySlot): slot is FilledSlot => slot.summary !== null;

export const dayAtX = (frame: Frame, days: LocalDay[], x: number) =>
  days[clamp(Math.floor((x - frame.left) / slotWidth(frame, days)), 0, days.length - 1)];

export const rangeShape = (
  { y }: Frame,
  {
    x,
    summary: {
      date,
      stats: { min, max },
      partial,
    },
  }: FilledSlot,
  width: number,
): RangeShape => {
  const height = Math.max(THINNEST_RANGE, y(min) - y(max));
  const color = sideOf(min) === sideOf(max) ? ZONE_COLORS[sideOf(min)] : null;
  return { date, partial, color, left: x - width / 2, top: (y(min) + y(max) - height) / 2, width, height };
};

/** Stacks each day's marks from `top` down: its lows, then partial. */
export const layoutFlags = (slots: FilledSlot[], top: number, room: number): DayFlagsLayout => {
  const half = Math.min(3.5, room / 2 - 0.75);
  const rowMiddle = (row: number) => top + (row + 0.5) * FLAG_ROW;
  const triangle = (x: number, y: number) => `M${x - half} ${y - 3}h${2 * half}l${-half} 6z`;
  const rings = slots
    .filter(({ summary }) => summary.partial)
    .map(({ x, summary }) => ({ x, y: rowMiddle(summary.lowMarks) }));
  const radius = half - 0.5;
  return {
    lowPath: slots
      .flatMap(({ x, summary }) => [0, 1].slice(0, summary.lowMarks).map((row) => triangle(x, rowMiddle(row))))
      .join(''),
    partialRingPath: rings.map(({ x, y }) => circlePath(x, y, radius)).join(''),
    partialHalfPath: rings.map(({ x, y }) => `M${x} ${y - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}z`).join(''),
  };
};
