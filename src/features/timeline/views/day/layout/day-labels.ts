import { sideOf } from '@/features/glucose/rules/band';
import type { Figures } from '@/features/glucose/rules/figures';
import type { Trace } from '@/features/glucose/rules/trace';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { tickLabel, timeOfDayTick } from '@/lib/time/labels';
import { within } from '@/lib/time/search';
import { DAY, MINUTE, spanHolds, spanMeets, type Span } from '@/lib/time/span';
import type { ChartLabel } from '@/ui-kit/chart/chart.types';
import type { Pinned } from '@/ui-kit/chart/curve/curve.types';
import type { Frame } from '../../../plot/frame';
import { extremeMarks, type labelRoom, type ValueMark } from '../../../plot/label-room';
import { isOutOfSight, keepBetween, labelAt, lineHeightOf } from '../../../plot/labels';
import { timeLabels, type timeTicks } from '../../../plot/time-axis';
import type { TimeScale } from '../../../plot/time-scale';
import type { DayMarker } from './markers';

const GAP_WORDINGS = ['No sensor data', 'No data', 'Gap'];

type Room = ReturnType<typeof labelRoom>;

const pinned = (label: ChartLabel, time: number, { x }: TimeScale): Pinned<ChartLabel> => ({
  ...label,
  key: `${label.text} ${time}`,
  time,
  x: x(time),
});

/** The span's low and high. Where readings are counted, as a meter's are, every dot for as long as all fit. */
export const valueLabels = (frame: Frame, scale: TimeScale, trace: Trace, { stats, shares }: Figures, room: Room) => {
  const extremes = extremeMarks(stats, ({ time }) => scale.x(time), frame);
  const dots = within(trace.dots, scale.span).map((reading): ValueMark => ({
    reading,
    x: scale.x(reading.time),
    prefers: sideOf(reading.mgdl) === 'below' ? 'under' : 'over',
  }));
  const labels =
    shares.basis === 'readings' && dots.length ? room.allOr(dots, 'near', extremes) : room.values(extremes);
  return labels.map(({ mark, ...label }) => pinned(label, mark.reading.time, scale));
};

export const captionLabels = (frame: Frame, scale: TimeScale, markers: DayMarker[], room: Room) =>
  markers.flatMap(({ caption, time, x, top, height }) => {
    if (!caption) return [];
    const place = labelAt(caption, x, top + height + 1, frame.fontSize, 'plain');
    const places = spanHolds(scale.span, time)
      ? [keepBetween(place, frame.left, frame.right)]
      : [place].filter((label) => isOutOfSight(label, frame));
    return room.take(places).map((label) => pinned(label, time, scale));
  });

export const gapLabels = ({ bottom, fontSize }: Frame, scale: TimeScale, gaps: Span[], room: Room) =>
  gaps
    .filter((gap) => spanMeets(scale.span, gap))
    .flatMap((gap) => {
      const { left, width } = scale.column(gap);
      const places = GAP_WORDINGS.map((text) =>
        labelAt(text, left + width / 2, bottom - lineHeightOf(fontSize) - 6, fontSize),
      );
      return room
        .take(places.filter((label) => label.width + 4 < width))
        .map((label) => pinned(label, scale.timeAt(left + width / 2), scale));
    });

export const axisLabels = (
  frame: Frame,
  scale: TimeScale,
  ticks: ReturnType<typeof timeTicks>,
  step: number,
  locale: PhoneLocale,
) => {
  const named = ticks.map(({ time, minute }) => ({
    time,
    minute,
    x: scale.x(time),
    text: !minute && time === scale.span.to ? timeOfDayTick(DAY / MINUTE, locale) : tickLabel(time, locale),
  }));
  return timeLabels(frame, named, step).map((label) => pinned(label, label.time, scale));
};
