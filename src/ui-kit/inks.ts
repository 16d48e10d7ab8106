import { palette } from '@/styles/tokens';

export const SIDE_INKS = { below: palette.below, in: palette.teal, above: palette.above };

export const ZONE_INKS = {
  farBelow: palette.farBelow,
  below: palette.belowBright,
  in: palette.tealBright,
  above: palette.amber,
  farAbove: palette.above,
};

/** Text is coloured by its side of the band, or by its role. */
export const TONE_INKS = { ...SIDE_INKS, above: palette.aboveText, plain: palette.ink, quiet: palette.quiet };

export type SideInk = keyof typeof SIDE_INKS;
export type ZoneInk = keyof typeof ZONE_INKS;
export type Tone = keyof typeof TONE_INKS;
