import { SIDE_OF_ZONE, ZONES, type Zone } from '@/features/glucose/rules/band';
import type { DayStrip } from '@/features/glucose/rules/day-strip';
import { DAY, MINUTE } from '@/lib/time/span';
import type { ZonePath } from '@/ui-kit/chart/chart.types';
import { STRIP_HEIGHT } from '@/ui-kit/DayRow';
import { keepBetween } from '../../plot/labels';
import { boxPath } from '../../plot/shapes';

const LINE = 3;
const TICK = 3;
const TALL = (STRIP_HEIGHT + LINE) / 2;

/** Above stands on the line and below hangs from it, so that the two differ without colour. */
const LEVELS = {
  above: { top: 0, height: TALL },
  in: { top: TALL - LINE, height: LINE },
  below: { top: TALL - LINE, height: TALL },
};
const TICK_LEVELS = { ...LEVELS, in: { top: (STRIP_HEIGHT - 2 * LINE) / 2, height: 2 * LINE } };

export const layoutStrip = ({ spans, ticks }: DayStrip, width: number): ZonePath[] => {
  const x = (minute: number) => (width * minute * MINUTE) / DAY;
  const boxesOf = (zone: Zone) => [
    ...spans
      .filter((span) => span.zone === zone)
      .map(({ fromMinute, toMinute }) => ({
        ...LEVELS[SIDE_OF_ZONE[zone]],
        left: x(fromMinute),
        width: Math.max(1, x(toMinute - fromMinute)),
      })),
    ...ticks
      .filter((tick) => tick.zone === zone)
      .map(({ minute }) => ({ ...TICK_LEVELS[SIDE_OF_ZONE[zone]], left: x(minute) - TICK / 2, width: TICK })),
  ];
  const paths = ZONES.map((zone) => ({
    zone,
    path: boxesOf(zone)
      .map((box) => boxPath(keepBetween(box, 0, width)))
      .join(''),
  }));
  // Where two sensors or two passes of an hour disagree, time in the band never covers time outside it.
  return paths.sort((a, b) => Number(b.zone === 'in') - Number(a.zone === 'in'));
};
