import { palette } from '@/styles/tokens';
import type { PlotFrame } from './chart.types';

export const ZONE_COLORS = { below: palette.below, in: palette.teal, above: palette.above };
export const ZONE_TEXT_COLORS = { ...ZONE_COLORS, above: palette.aboveText };
export const ZONE_BAR_COLORS = { below: palette.below, in: palette.tealBright, above: palette.amber };

// A browser looks ids up across the whole page, so only identical gradients may share one.
export const zonePaintId = ({ bandTop, bandBottom }: PlotFrame) =>
  `zones-${Math.round(bandTop * 100)}-${Math.round(bandBottom * 100)}`;

/** A fill or stroke that changes colour at the band's edges. */
export const zonePaint = (frame: PlotFrame) => `url(#${zonePaintId(frame)})`;
