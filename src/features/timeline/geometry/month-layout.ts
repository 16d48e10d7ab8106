import { dayOfMonth, type DateKey } from '@/lib/time/calendar';
import { gaps, palette } from '@/styles/tokens';
import type { MonthLayout } from '@/ui-kit/days/days.types';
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
import type { Frame } from './frame';
import { keepBetween, labelAt, lineHeightOf, withoutOverlaps } from './labels';
import { boxPath } from './shapes';

const WIDEST_BAR = 14;
const TICK = 1.5;
/** An average nearer than this to a bar's end is not ticked: the tick would cut the end off. */
const TICK_CLEARANCE = 2;

export const TODAY_STYLE = { color: palette.onDark, ground: palette.teal, weight: 'bold' } as const;

const dateLabels = (frame: Frame, slots: DaySlot[], today: DateKey, top: number) => {
  const { fontSize } = frame;
  const label = ({ day, x }: DaySlot) =>
    keepBetween(
      labelAt(String(dayOfMonth(day.date)), x, top, day.date === today ? { fontSize, ...TODAY_STYLE } : { fontSize }),
      2,
      frame.width,
    );
  return withoutOverlaps(
    [...slots.filter(({ day }) => day.date === today), ...slots.filter((_, index) => index % 7 === 0)].map(label),
  );
};

export const layoutMonth = (frame: Frame, slots: DaySlot[], today: DateKey): MonthLayout => {
  const { y, bottom, fontSize } = frame;
  const room = slotWidth(frame, slots);
  const width = Math.min(WIDEST_BAR, room * 0.72);
  const filled = slots.filter(isFilled);
  const full = filled.filter(({ summary }) => !summary.partial);
  const partial = filled.filter(({ summary }) => summary.partial);

  const middle = ({
    x,
    summary: {
      middleHalf: [lower, upper],
    },
  }: FilledSlot) => {
    const height = Math.max(THINNEST_RANGE, y(lower) - y(upper));
    return boxPath({ left: x - width / 2, top: (y(lower) + y(upper) - height) / 2, width, height });
  };
  const tick = ({
    x,
    summary: {
      stats: { avg, min, max },
    },
  }: FilledSlot) =>
    Math.min(y(min) - y(avg), y(avg) - y(max)) < TICK_CLEARANCE
      ? ''
      : boxPath({ left: x - width / 2, top: y(avg) - TICK / 2, width, height: TICK });
  // The outline runs inside the bar, so that it adds nothing to the range.
  const outline = (slot: FilledSlot) => {
    const { left, top, height } = rangeShape(frame, slot, width);
    return boxPath({ left: left + 0.5, top: top + 0.5, width: width - 1, height: height - 1 });
  };

  const labelsTop = bottom + FLAGS_HEIGHT;
  return {
    height: labelsTop + lineHeightOf(fontSize) + gaps.sm,
    bars: filled.map((slot) => rangeShape(frame, slot, width)),
    middlePath: full.map(middle).join(''),
    averagePath: full.map(tick).join(''),
    partialOutlinePath: partial.map(outline).join(''),
    partialAveragePath: partial.map(tick).join(''),
    flags: layoutFlags(filled, bottom, room),
    labels: dateLabels(frame, slots, today, labelsTop),
  };
};
