import { longGaps } from '@/features/glucose/rules/gaps';
import { statsOf } from '@/features/glucose/rules/stats';
import type { Trace } from '@/features/glucose/rules/trace';
import { spanHolds, type Span } from '@/lib/time/span';
import type { Box } from '@/ui-kit/chart/chart.types';
import { extremeLabels, type Frame } from './frame';
import { keepBetween, labelAt, lineHeightOf, withoutOverlaps } from './labels';
import type { TimeScale } from './time-scale';

const GAP_WORDINGS = ['No sensor data', 'No data', 'Gap'];

const visibleExtremes = (frame: Frame, { span, x }: TimeScale, trace: Trace) => {
  const stats = statsOf(trace.readings, span);
  if (!stats) return [];
  return extremeLabels(frame, stats, x(stats.lowest.time), x(stats.highest.time));
};

/** The labels inside the plot, and the dotted lines along long gaps and at the present. */
export const layoutAnnotations = (
  frame: Frame,
  scale: TimeScale,
  trace: Trace,
  day: Span,
  now: number,
  marks: Box[],
) => {
  const { left, right, top, bottom, fontSize } = frame;
  const { span, x } = scale;
  // Gaps are judged over the whole day, so that zooming into one still marks it.
  const surroundings = { from: Math.min(day.from, span.from), to: Math.min(now, Math.max(day.to, span.to)) };
  const gaps = longGaps(trace, surroundings, now)
    .filter(({ from, to }) => from < span.to && to > span.from)
    .map(({ from, to }) => scale.stretch(from, to));

  const gapLabels = gaps.flatMap((gap) =>
    GAP_WORDINGS.map((text) =>
      labelAt(text, gap.left + gap.width / 2, bottom - lineHeightOf(fontSize) - 5, { fontSize }),
    )
      .filter(({ width }) => width + 4 < gap.width)
      .slice(0, 1),
  );
  const nowX = spanHolds(span, now) ? [x(now)] : [];
  const extremes = visibleExtremes(frame, scale, trace).map((label) => keepBetween(label, left, right));
  const notes = [...nowX.map((atX) => keepBetween(labelAt('Now', atX, top, { fontSize }), left, right)), ...gapLabels];

  return {
    labels: [...extremes, ...withoutOverlaps(notes, [...extremes, ...marks])],
    dottedPath: [
      ...gaps.map((gap) => `M${gap.left} ${bottom - 3.5}h${gap.width}`),
      ...nowX.map((atX) => `M${atX} ${top + lineHeightOf(fontSize)}V${bottom}`),
    ].join(''),
  };
};
