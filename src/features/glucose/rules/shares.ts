import { range, sum } from 'd3-array';
import { touching } from '@/lib/time/search';
import type { Span } from '@/lib/time/span';
import { SIDE_OF_ZONE, SIDES, zoneOf, ZONES, type Side, type Zone } from './band';
import type { Cover } from './lines';
import type { Measured } from './reading';

export type ZoneAmounts = Record<Zone, number>;

/** Amounts are milliseconds of sensor time, or numbers of readings. */
export type Shares = {
  basis: 'time' | 'readings';
  zones: ZoneAmounts;
  sides: Record<Side, number>;
  total: number;
  /** Sensor time over the span so far, from 0 to 1. */
  coverage: number;
};

const noAmounts = (): ZoneAmounts => ({ farBelow: 0, below: 0, in: 0, above: 0, farAbove: 0 });

/** Sensor time in a span. Where n lines overlap, each has 1/n of it. */
export const timeByZone = (cover: Cover[], span: Span) => {
  const zones = noAmounts();
  let total = 0;
  for (const piece of touching(cover, span)) {
    const from = Math.max(piece.from, span.from);
    const to = Math.min(piece.to, span.to);
    total += to - from;
    for (const { spells } of piece.lines) {
      for (const spell of touching(spells, { from, to })) {
        zones[spell.zone] += (Math.min(spell.to, to) - Math.max(spell.from, from)) / piece.lines.length;
      }
    }
  }
  return { zones, total };
};

export const countByZone = (readings: Measured[]) => {
  const zones = noAmounts();
  for (const { mgdl } of readings) zones[zoneOf(mgdl)]++;
  return { zones, total: readings.length };
};

export const addUpZones = (parts: { zones: ZoneAmounts; total: number }[]) => {
  const zones = noAmounts();
  const sides = { below: 0, in: 0, above: 0 };
  let total = 0;
  for (const part of parts) {
    total += part.total;
    for (const zone of ZONES) zones[zone] += part.zones[zone];
  }
  for (const zone of ZONES) sides[SIDE_OF_ZONE[zone]] += zones[zone];
  return { zones, sides, total };
};

/** Rounds so that the sum is `target`: the largest remainders go up. */
const roundToSum = (exact: number[], target: number) => {
  const whole = exact.map(Math.floor);
  const byRemainder = range(exact.length).sort((a, b) => (exact[b] % 1) - (exact[a] % 1) || a - b);
  for (const index of byRemainder.slice(0, target - sum(whole))) whole[index]++;
  return whole;
};

/**
 * Whole percentages: the sides sum to 100, and a side's zones to that side. A share that is not zero reads `<1`, never
 * 0, and its rest `>99`, never 100.
 */
export const percentages = ({ zones, sides, total }: Shares) => {
  const exact = (amount: number) => (100 * amount) / total;
  const label = (percent: number, own: Zone[]) => {
    if (percent === 0 && own.some((zone) => zones[zone])) return '<1';
    return percent === 100 && ZONES.some((zone) => zones[zone] && !own.includes(zone)) ? '>99' : String(percent);
  };

  const labels = { zones: {} as Record<Zone, string>, sides: {} as Record<Side, string> };
  const exactSides = SIDES.map((side) => exact(sides[side]));
  roundToSum(exactSides, 100).forEach((sidePercent, sideIndex) => {
    const side = SIDES[sideIndex];
    const own = ZONES.filter((zone) => SIDE_OF_ZONE[zone] === side);
    const exactZones = own.map((zone) => exact(zones[zone]));
    labels.sides[side] = label(sidePercent, own);
    roundToSum(exactZones, sidePercent).forEach((percent, index) => {
      labels.zones[own[index]] = label(percent, [own[index]]);
    });
  });
  return labels;
};

export const coveragePercent = (coverage: number) => String(coverage && (Math.round(coverage * 100) || '<1'));
