import { use, useState, type ComponentProps } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { clamp } from '@/lib/clamp';
import type { PlotFrame } from '@/ui-kit/chart/chart.types';
import type { FocusLayout } from '@/ui-kit/chart/focus/focus.types';
import { FocusMarks } from '@/ui-kit/chart/focus/FocusMarks';
import { HeldMarks, type Spot } from '@/ui-kit/chart/focus/HeldMarks';
import { Selection } from '@/ui-kit/chart/focus/Pointers';
import { stopUnder, type Stops } from '../plot/stops';
import { HeldFingerContext, type HeldFinger } from './held-finger';
import type { HeldTouch } from './touches';

type Followed = {
  frame: PlotFrame;
  /** Asked once, as a finger lands. */
  stopsFor: (touch: HeldTouch) => Stops;
};

const UnderFinger = ({ touch, finger, stopsFor, frame, marks }: HeldFinger & Followed & { marks: FocusLayout }) => {
  const [stops] = useState(() => stopsFor(touch));
  const spot = useDerivedValue((): Spot => {
    const { x, y, startX } = finger.get();
    const stop = stopUnder(stops, { x, y }) ?? { x, y };
    const start = (touch === 'slide' && stopUnder(stops, { x: startX, y })) || stop;
    return { ...stop, x: clamp(stop.x, stops.left, stops.right), startX: clamp(start.x, stops.left, stops.right) };
  });
  // A hold that reads values leaves the chosen column where it is.
  const staying = touch === 'hold' && marks.cursor && marks.selection;
  return (
    <>
      {staying && <Selection {...staying} />}
      <HeldMarks spot={spot} frame={frame} marks={staying ? { ...marks, selection: undefined } : marks} />
    </>
  );
};

/** A chart's focus marks. Under a holding or sliding finger they go from stop to stop on the UI thread. */
export const FollowedFocus = ({ frame, stopsFor, ...marks }: Followed & ComponentProps<typeof FocusMarks>) => {
  const held = use(HeldFingerContext);
  return <FocusMarks {...marks}>{held && <UnderFinger {...held} {...{ frame, stopsFor, marks }} />}</FocusMarks>;
};
