import { clamp } from '@/lib/clamp';
import { MINUTE, type Span } from '@/lib/time/span';
import type { Lens } from '@/ui-kit/chart/ruler';

export const NARROWEST_ZOOM = 15 * MINUTE;

/** Two fingers: how far across the plot their middle is, from 0 to 1, and how far apart they are. */
export type Fingers = { share: number; spread: number };

/** How a pinch began. `home` is the whole day that it can widen to. */
export type Grip = Fingers & { lens: Lens; home: Span };

export const panned = (lens: Lens, share: number, bounds: Span): Lens => {
  'worklet';
  return { ...lens, from: clamp(lens.from - share * lens.length, bounds.from, bounds.to - lens.length) };
};

/** Keeps the gripped time between the fingers. As the lens nears a day's length, it is drawn smoothly onto that day. */
export const pinched = ({ lens, home, ...start }: Grip, fingers: Fingers, bounds: Span): Lens => {
  'worklet';
  const whole = home.to - home.from;
  const length = clamp((lens.length * start.spread) / fingers.spread, NARROWEST_ZOOM, whole);
  const startOverhang = Math.max(0, home.from - lens.from, lens.from + lens.length - home.to);
  const overhang = (whole - length) * Math.max(1, startOverhang / Math.max(1, whole - lens.length));
  const from = lens.from + start.share * lens.length - fingers.share * length;
  return panned({ ...lens, from, length }, 0, {
    from: Math.max(bounds.from, home.from - overhang),
    to: Math.min(bounds.to, home.to + overhang),
  });
};
