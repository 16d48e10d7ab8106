import { Gesture } from 'react-native-gesture-handler';
import { DRAG_SLOP } from '@/ui-kit/SlidingPages';

const HOLD_MS = 250;
/** Less than the pager's slop, so that a drag along an axis wins over turning the page. */
const AXIS_SLOP = 2;

const reportingX = (onSlide: (x: number) => void) =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onStart(({ x }) => onSlide(x))
    .onUpdate(({ x }) => onSlide(x));

/** Reports a finger's place once it has rested on the chart, and from then on as it moves. */
export const holdAndSlide = (onSlide: (x: number) => void) => reportingX(onSlide).activateAfterLongPress(HOLD_MS);

/** Reports a finger's place as soon as it moves sideways. */
export const slideAlong = (onSlide: (x: number) => void) =>
  reportingX(onSlide).activeOffsetX([-AXIS_SLOP, AXIS_SLOP]).failOffsetY([-DRAG_SLOP, DRAG_SLOP]);
