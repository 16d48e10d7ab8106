import { textWidth } from '@/lib/text-width';
import { HOUR, MINUTE, type Span } from '@/lib/time/span';
import { gaps } from '@/styles/tokens';
import { plotColumn, type ChartSize, type Frame } from './frame';
import { BREATHING_ROOM, isOutOfSight, keepBetween, labelAt, lineHeightOf, withoutOverlaps } from './labels';

const STEP_MINUTES = [5, 10, 15, 30, 60, 120, 180, 360];
const AXIS_PADDING = 5;

type AxisSize = Pick<ChartSize, 'width' | 'fontSize'>;

const labelWidth = ({ fontSize }: AxisSize) => textWidth('00:00', fontSize);

/** Large text on a narrow screen takes two rows in turn, so that there are always three times or more. */
const rowsOf = (size: AxisSize) => (plotColumn(size).width < 6 * (labelWidth(size) + BREATHING_ROOM) ? 2 : 1);

export const timeAxisHeight = (size: AxisSize) => rowsOf(size) * lineHeightOf(size.fontSize) + 2 * AXIS_PADDING;

/** The minutes between labels, for a span of this length. */
export const tickStep = (size: AxisSize, length: number) => {
  const closest = (length * (labelWidth(size) + gaps.lg)) / plotColumn(size).width / rowsOf(size);
  const enough = STEP_MINUTES.filter((minutes, index) => !index || 3 * minutes * MINUTE <= length);
  return enough.find((minutes) => minutes * MINUTE >= closest) ?? enough[enough.length - 1];
};

/** The instants at which the local clock shows a multiple of `step` minutes. */
export const timeTicks = ({ from, to }: Span, step: number) => {
  // Real instants are tested against the clock, so a repeated hour shows twice and a skipped one never.
  const stride = step < 15 ? 5 * MINUTE : HOUR / 4;
  const ticks: { time: number; minute: number }[] = [];
  const clock = new Date(from);
  for (let time = Math.ceil(from / stride) * stride; time <= to; time += stride) {
    clock.setTime(time);
    const minute = clock.getHours() * 60 + clock.getMinutes();
    if (minute % step === 0) ticks.push({ time, minute });
  }
  return ticks;
};

/** A label for each tick. None is cut at the axis's ends: it is nudged in, or left out if its tick is beyond the plot. */
export const timeLabels = <Tick extends { text: string; x: number; minute: number }>(
  frame: Frame,
  ticks: Tick[],
  step: number,
) => {
  const { left, right, gutter, fontSize } = frame;
  const labels = ticks.flatMap((tick) => {
    const row = (tick.minute / step) % rowsOf(frame);
    const label = {
      ...tick,
      ...labelAt(tick.text, tick.x, frame.bottom + AXIS_PADDING + row * lineHeightOf(fontSize), fontSize),
    };
    if (tick.x > left - 0.5 && tick.x < right + 0.5) return [keepBetween(label, gaps.xs, gutter)];
    return isOutOfSight(label, frame) ? [label] : [];
  });
  const nudge = (label: (typeof labels)[number]) => Math.round(Math.abs(label.left + label.width / 2 - label.x));
  return withoutOverlaps(labels.sort((a, b) => nudge(a) - nudge(b))).sort((a, b) => a.x - b.x);
};
