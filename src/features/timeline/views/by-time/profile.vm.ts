import { profileOf, type Profile } from '@/features/glucose/rules/profile';
import type { Period } from '@/lib/time/calendar';
import { useOwnPart } from '../../own-part.vm';
import type { PeriodData } from '../../reads/period-data';
import { usePeriodRead } from '../../reads/reads.vm';

const NO_DAYS: PeriodData['summaries'] = [];

// The chart, its footer and the list share one profile for as long as the read is cached.
const profiles = new WeakMap<PeriodData['summaries'], Profile>();

const profileFor = (summaries = NO_DAYS) => {
  const profile = profiles.get(summaries) ?? profileOf(summaries);
  profiles.set(summaries, profile);
  return profile;
};

export const useProfile = (period: Period) => {
  const { data } = usePeriodRead(period);
  return { data, profile: profileFor(data?.summaries) };
};

export const hasCurve = ({ halfHours }: Profile) => halfHours.some(({ percentiles }) => percentiles);

export const halfHourAt = ({ halfHours }: Profile, minute: number | null) =>
  halfHours.find((halfHour) => halfHour.minute === minute);

export const useChosenHalfHour = (profile: Profile) =>
  halfHourAt(
    profile,
    useOwnPart(({ minute }) => minute),
  );
