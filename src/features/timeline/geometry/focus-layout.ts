import { stepTotal, type StepRecord } from '@/features/activity/steps';
import { sideOf } from '@/features/glucose/rules/band';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { fontSizeToFit, textWidth } from '@/lib/text-width';
import { clockLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import { ZONE_COLORS } from '@/ui-kit/chart/zone-paint';
import type { FocusLayout } from '@/ui-kit/day/day.types';
import type { Focus } from '../focus.store';
import { describeReading, describeSteps, describeWorkout } from '../wording/day-wording';
import type { Frame } from './frame';
import { keepBetween } from './labels';
import type { TimeScale } from './time-scale';

const readoutAt = (frame: Frame, x: number, text: string) => {
  const fontSize = fontSizeToFit(text, frame.width - 2 * gaps.md, frame.fontSize + 1);
  const width = 1.04 * textWidth(text, fontSize) + gaps.lg;
  const readout = { text, fontSize, left: x - width / 2, top: 0, width, height: frame.top - 2 };
  return keepBetween(readout, gaps.xs, frame.width - gaps.xs);
};

export const layoutFocus = (
  frame: Frame,
  scale: TimeScale,
  focus: Focus,
  steps: StepRecord | undefined,
  locale: PhoneLocale,
): FocusLayout => {
  if (focus.kind === 'reading') {
    const { time, mgdl } = focus.reading;
    const x = scale.x(time);
    return {
      cursorX: x,
      point: { x, y: frame.y(mgdl), color: ZONE_COLORS[sideOf(mgdl)] },
      readout: readoutAt(frame, x, describeReading(focus.reading, frame.display, locale)),
    };
  }
  if (focus.kind === 'gap') {
    const x = scale.x(focus.time);
    return { cursorX: x, readout: readoutAt(frame, x, `${clockLabel(focus.time, locale)} · no reading`) };
  }
  if (focus.kind === 'workout') {
    const { start, end } = focus.workout;
    return { readout: readoutAt(frame, scale.x((start + end) / 2), describeWorkout(focus.workout, locale)) };
  }
  const selection = scale.stretch(focus.span.from, focus.span.to, 1);
  const text = steps ? describeSteps(stepTotal(steps, focus.span), focus.span, locale) : 'Steps are not available';
  return { selection, readout: readoutAt(frame, selection.left + selection.width / 2, text) };
};
