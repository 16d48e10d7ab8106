import type { DayProfile } from '@/features/glucose/rules/profile';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { ChartKey, type KeyEntries } from '@/ui-kit/chart/ChartKey';
import type { PartProps } from '../../view.types';
import { bandMeaning } from '../../wording/zone-names';
import { hasCurve, useChosenHalfHour, useProfile } from './profile.vm';

const DOT = 'Meter or single reading';

/** What stands under the chart while nothing is selected. */
export const briefKey = (profile: DayProfile): KeyEntries =>
  hasCurve(profile)
    ? { median: 'Median', inner: 'Half of readings', outer: '9 in 10 readings' }
    : { dot: profile.dots.length > 0 && DOT };

export const ProfileKey = ({ shown }: PartProps) => {
  const { profile } = useProfile(shown.period);
  const chosen = useChosenHalfHour(profile);
  const entries = { band: bandMeaning(useGlucoseDisplay()), dot: hasCurve(profile) && profile.dots.length > 0 && DOT };
  return (
    <ChartKey entries={chosen ? { ...entries, ...briefKey(profile), selection: 'Selected half hour' } : entries} />
  );
};
