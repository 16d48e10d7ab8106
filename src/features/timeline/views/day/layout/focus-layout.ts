import { stepTotal, type StepRecord } from '@/features/activity/steps';
import { sideOf } from '@/features/glucose/rules/band';
import { statsOf } from '@/features/glucose/rules/stats';
import type { Stretch } from '@/features/glucose/rules/stretches';
import { clockLabel, clockSpanLabel } from '@/lib/time/labels';
import { spanHolds, unionOf, type Span } from '@/lib/time/span';
import type { Box } from '@/ui-kit/chart/chart.types';
import { UNDERLINE, type FocusLayout } from '@/ui-kit/chart/focus/focus.types';
import type { Focus } from '../../../focus.types';
import { lineHeightOf } from '../../../plot/labels';
import { readoutAt } from '../../../plot/readout';
import { listed } from '../../../wording/period-wording';
import { workoutSpan, type DayContent } from '../day-content';
import { describeReading, describeStretch, describeWorkout, stepsLabel } from '../day-wording';
import type { DayLayout } from './day-layout';

/** An upright line, broken around each label and marker in its way. */
const cursorAt = ({ frame, labels, markers }: DayLayout, x: number): Box[] => {
  const inTheWay = [...labels, ...markers]
    .filter(({ left, width }) => x > left - 2 && x < left + width + 2)
    .sort((a, b) => a.top - b.top);
  const tops = [frame.top, ...inTheWay.map(({ top, height }) => top + height)];
  return tops
    .map((top, index) => ({ left: x - 0.5, width: 1, top, height: (inTheWay[index]?.top ?? frame.bottom) - top }))
    .filter(({ height }) => height > 2);
};

/** `stretches` are whole: not clipped to the span on screen. */
type FocusContent = DayContent & { steps?: StepRecord; stretches: Stretch[] };

export const layoutFocus = (layout: DayLayout, content: FocusContent, focus: Focus | null): FocusLayout => {
  const { frame, scale } = layout;
  const { display } = frame;
  const { trace, locale, steps } = content;
  const hidesReading = ({ left, width, top, height }: Box) => {
    const under = statsOf(trace.readings, { from: scale.timeAt(left), to: scale.timeAt(left + width) });
    return under !== null && frame.y(under.max) - lineHeightOf(frame.fontSize) / 2 < top + height;
  };
  const readout = (x: number, ...lines: string[]) => readoutAt(frame, x, lines, hidesReading);
  const selecting = (span: Span, ...lines: string[]) => {
    const { left, width } = scale.column(span, 1);
    return {
      underline: { left, width, top: frame.bottom - UNDERLINE / 2, height: UNDERLINE },
      cursor: [left, left + width].flatMap((x) => cursorAt(layout, x)),
      readout: readout(left + width / 2, ...lines),
    };
  };

  switch (focus?.kind) {
    case 'reading': {
      const { time, mgdl } = focus.reading;
      const point = { x: scale.x(time), y: frame.y(mgdl), side: sideOf(mgdl) };
      const inside = content.stretches.filter((stretch) => stretch.side === point.side && spanHolds(stretch, time));
      const lines = [
        describeReading(focus.reading, display, locale),
        ...inside.map((stretch) => describeStretch(stretch, display)),
      ];
      return { point, cursor: cursorAt(layout, point.x), readout: readout(point.x, ...lines) };
    }
    case 'gap': {
      const x = scale.x(focus.time);
      return { cursor: cursorAt(layout, x), readout: readout(x, listed(clockLabel(focus.time, locale), 'no reading')) };
    }
    case 'steps':
      return selecting(
        focus.span,
        steps
          ? `${stepsLabel(stepTotal(steps, focus.span), locale)}, ${clockSpanLabel(focus.span, locale)}`
          : 'Steps are not available',
      );
    case 'stretch':
      return selecting(
        focus.stretch,
        listed(describeStretch(focus.stretch, display), clockSpanLabel(focus.stretch, locale)),
      );
    case 'workouts': {
      const lines = focus.workouts.map((workout) => describeWorkout(workout, locale));
      return { readout: selecting(unionOf(...focus.workouts.map(workoutSpan)), ...lines).readout };
    }
    case 'meals':
      return {
        cursor: content.meals
          .filter(({ id }) => focus.ids.includes(id))
          .flatMap(({ time }) => cursorAt(layout, scale.x(time))),
      };
    default:
      return {};
  }
};
