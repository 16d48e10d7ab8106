import { createContext, use, useImperativeHandle, type Ref } from 'react';
import type { Point } from '@/ui-kit/chart/chart.types';

export type Finger = Point & { startX: number };

export type HeldTouch = 'hold' | 'slide';

/** What the viewport can tell a chart. Places are points from the chart's top left. */
export type Touches = {
  tap?: (point: Point) => void;
  doubleTap?: (point: Point) => void;
  /** Once a finger has rested on the chart, and from then on as it moves. */
  hold?: (point: Point) => void;
  /** As a finger moves along the axis. */
  slide?: (finger: Finger) => void;
};

export const TouchesContext = createContext<Ref<Touches>>(null);

/** Gives a chart the viewport's touches for as long as it is the one on screen. */
export const useTouches = (touches: Touches) => useImperativeHandle(use(TouchesContext), () => touches);
