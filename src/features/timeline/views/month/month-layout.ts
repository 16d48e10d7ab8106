import { dayOfMonth } from '@/lib/time/calendar';
import { dayAndMonthLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import type { BarsLayout } from '@/ui-kit/chart/ranges/ranges.types';
import { labelRoom } from '../../plot/label-room';
import { keepBetween, labelAt, lineHeightOf, withoutOverlaps } from '../../plot/labels';
import { boxPath } from '../../plot/shapes';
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

const WIDEST_BAR = 14;
const TICK = 1.5;
/** An average nearer than this to a bar's end is not ticked: the tick would cut the end off. */
const TICK_CLEARANCE = 2;

export const monthFoot = (fontSize: number) => FLAGS_HEIGHT + lineHeightOf(fontSize) + gaps.xs;

/** Today and every seventh date of a calendar month. Where months change, the first and the middle of each, by name. */
const dateLabels = ({ frame, slots, today, locale }: SlottedDays) => {
  const on = (...dates: number[]) => slots.filter(({ day }) => dates.includes(dayOfMonth(day.date)));
  const isOneMonth = on(1).every((slot) => slot === slots[0]);
  const label =
    (isNamed: boolean) =>
    ({ day, x }: DaySlot) => {
      const text = isNamed ? dayAndMonthLabel(day.from, locale) : String(dayOfMonth(day.date));
      return keepBetween(
        labelAt(text, x, frame.bottom + FLAGS_HEIGHT, frame.fontSize, day.date === today ? 'today' : 'quiet'),
        gaps.sm,
        frame.gutter,
      );
    };
  const todays = slots.filter(({ day }) => day.date === today).map(label(false));
  const others = isOneMonth ? on(1, 8, 15, 22, 29) : [...on(1), ...on(15), ...(slots.length > 31 ? [] : on(8, 22))];
  return withoutOverlaps([...todays, ...others.map(label(!isOneMonth))], gaps.sm);
};

export const layoutMonth = (days: SlottedDays): BarsLayout => {
  const { frame, slots, stats } = days;
  const { y } = frame;
  const room = slotWidth(frame, slots);
  const width = Math.min(WIDEST_BAR, 0.72 * room, room - 1);
  const filled = slots.filter(isFilled);
  const full = filled.filter(({ summary }) => !summary.partial);
  const ranges = filled.map((slot) => rangeShape(frame, slot, width));

  const middle = ({
    x,
    summary: {
      middleHalf: [lower, upper],
    },
  }: FilledSlot) =>
    y(lower) - y(upper) < THINNEST_RANGE
      ? ''
      : boxPath({ left: x - width / 2, top: y(upper), width, height: y(lower) - y(upper) });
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
    return `${boxPath({ left: left + 0.5, top: top + 0.5, width: width - 1, height: height - 1 })}M${left} ${y(slot.summary.stats.avg)}h${width}`;
  };

  return {
    ranges,
    middlesPath: full.map(middle).join(''),
    averagesPath: full.map(tick).join(''),
    outlinesPath: filled
      .filter(({ summary }) => summary.partial)
      .map(outline)
      .join(''),
    ...layoutFlags(filled, frame.bottom, room),
    labels: [...labelRoom(frame, { boxes: ranges }).values(extremesOver(frame, slots, stats)), ...dateLabels(days)],
  };
};
