import { ZONES } from '@/features/glucose/rules/band';
import type { GlucoseReading } from '@/features/glucose/rules/reading';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel } from '@/lib/locale/numbers';
import { spanHolds } from '@/lib/time/span';
import type { FiguresCardProps, Stat } from '@/ui-kit/FiguresCard';
import { useGlucoseIn } from './glucose.vm';
import { useGlucoseExtent } from './reads/reads.vm';
import type { Shown } from './shown.vm';
import { timeline } from './timeline.store';
import { useUnitToggle } from './unit-toggle.vm';
import { ageLabel, coverageNote, inBandPhrase, latestLead, outsidePhrases } from './wording/figures-wording';
import { bandLabel, listed, MISSING } from './wording/period-wording';

/** The figures card of the span on screen. With `mayLeadWithLatest`, today's leads with the last reading and its age. */
export const useFigures = (
  { unit, period, span, zoom, next }: Shown,
  mayLeadWithLatest: boolean,
): Omit<FiguresCardProps, 'width'> => {
  const { data, figures, leftOut, now } = useGlucoseIn(period, span);
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  const { stats, shares } = figures ?? {};
  // A dash says that there are no readings, which is not known until the read succeeds.
  const missing = data ? MISSING : '…';

  const isToday = mayLeadWithLatest && unit === 'day' && !next && data !== undefined;
  const newest = isToday ? data.trace.readings.at(-1) : undefined;
  const isLongAgo = isToday && !newest && !zoom;
  const lastTime = useGlucoseExtent(isLongAgo).data?.last ?? Infinity;
  const latest = newest
    ? (!zoom || spanHolds(zoom, newest.time)) && latestLead(newest, now, display, locale)
    : isLongAgo && lastTime < period.from && { figure: ageLabel(now - lastTime, locale), caption: '· last reading' };

  const inBand = shares && inBandPhrase(shares, locale);
  const ofBand = `in ${bandLabel(display)}`;
  const extreme = (label: string, handle: string, reading?: GlucoseReading): Stat => ({
    label,
    handle,
    figure: reading ? display.reading(reading) : missing,
    onPress: reading && (() => timeline().showMoment(reading.time, { kind: 'reading', reading })),
  });

  return {
    lead: {
      figure: missing,
      words: '',
      tone: 'plain',
      ...(latest
        ? { ...latest, name: 'last-reading' }
        : { ...inBand, name: 'in-band', caption: `${ofBand} ${display.unit}` }),
    },
    asides: [
      ...(latest && inBand ? [{ ...inBand, words: `${inBand.words} ${ofBand}` }] : []),
      ...(shares ? outsidePhrases(shares, unit === 'day', locale) : []),
    ],
    zones: ZONES.flatMap((zone) => (shares?.zones[zone] ? { zone, share: shares.zones[zone] / shares.total } : [])),
    note: listed(
      shares && coverageNote(shares),
      leftOut?.length ? `${countLabel(leftOut.length, locale)} left out` : null,
    ),
    stats: [
      { label: 'Average', handle: 'stat-average', figure: stats ? display.figure(stats.avg) : missing },
      extreme('Low', 'stat-low', stats?.lowest),
      extreme('High', 'stat-high', stats?.highest),
      { label: 'Readings', handle: 'stat-count', figure: stats ? countLabel(stats.count, locale) : missing },
    ],
    unit: useUnitToggle(),
  };
};
