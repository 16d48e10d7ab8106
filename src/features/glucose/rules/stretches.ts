import { ascending, greatest, sum } from 'd3-array';
import { indexAtTime, touching, within } from '@/lib/time/search';
import { clippedTo, MINUTE, overlapWith, soFar, spanLength, widenSpan, type Span } from '@/lib/time/span';
import { SIDE_OF_ZONE, sideOf, type Side } from './band';
import { linesIn, type Line, type Spell } from './lines';
import type { GlucoseReading, GlucoseSample } from './reading';
import type { Trace } from './trace';

/** A stretch ends once its line has been off that side for this long. */
const ENDS_AFTER = 15 * MINUTE;

type OuterSide = Exclude<Side, 'in'>;

export type Stretch = Span & {
  side: OuterSide;
  /** The time on that side, which leaves out brief returns. */
  duration: number;
  extreme: GlucoseReading;
  beganEarlier: boolean;
  /** Past the span's end, or past now. */
  goesOn: boolean;
};

/** A line's spells on one side, in and just around a span, grouped by stretch. */
const groupSpells = ({ spells }: Line, side: OuterSide, span: Span) => {
  const groups: Spell[][] = [];
  let leftAt = -Infinity;
  for (const spell of touching(spells, widenSpan(span, ENDS_AFTER))) {
    if (SIDE_OF_ZONE[spell.zone] !== side || !spanLength(spell)) continue;
    if (spell.from - leftAt < ENDS_AFTER) groups[groups.length - 1].push(spell);
    else groups.push([spell]);
    leftAt = spell.to;
  }
  return groups;
};

// The reading that lasts into a span stands in only if none inside is on that side, so a row never outdoes the stats.
const extremeOf = (samples: GlucoseSample[], side: OuterSide, span: Span) => {
  const furthest = greatest(within(samples, span), ({ mgdl }) => (side === 'above' ? mgdl : -mgdl));
  return furthest && sideOf(furthest.mgdl) === side ? furthest : samples[indexAtTime(samples, span.from) - 1];
};

const stretchesOn = ({ readingOf }: Trace, line: Line, side: OuterSide, span: Span): Stretch[] =>
  groupSpells(line, side, span).flatMap((spells) => {
    const inside = touching(spells, span).map((spell) => clippedTo(spell, span));
    if (!inside.length) return [];
    const { from } = inside[0];
    const { to } = inside[inside.length - 1];
    return {
      from,
      to,
      side,
      duration: sum(inside, spanLength),
      extreme: readingOf(extremeOf(line.samples(), side, { from, to })),
      beganEarlier: spells[0].from < from,
      goesOn: spells[spells.length - 1].to > to,
    };
  });

const byStart = (a: Stretch, b: Stretch) => a.from - b.from || ascending(a.extreme.source, b.extreme.source);

/** The stretches on one side, longest first. Of two sensors' that overlap, only the longer. */
export const stretchesOnSide = (trace: Trace, side: OuterSide, span: Span, now: number) => {
  const passed = soFar(span, now);
  const all = linesIn(trace.cover, passed).flatMap((line) => stretchesOn(trace, line, side, passed));
  const listed: Stretch[] = [];
  for (const stretch of all.sort((a, b) => b.duration - a.duration || byStart(a, b))) {
    if (!listed.some(({ from, to }) => overlapWith(stretch, from, to))) listed.push(stretch);
  }
  return listed;
};

/** The stretches below and above the band, in time order, clipped to the span and to now. */
export const stretchesIn = (trace: Trace, span: Span, now: number): Stretch[] =>
  [...stretchesOnSide(trace, 'below', span, now), ...stretchesOnSide(trace, 'above', span, now)].sort(byStart);
