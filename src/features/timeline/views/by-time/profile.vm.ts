import { profileOf, type DayProfile } from '@/features/glucose/rules/profile';
import { remembered } from '@/lib/remembered';
import type { Period } from '@/lib/time/calendar';
import { useOwnPart } from '../../own-part.vm';
import type { PeriodData } from '../../reads/period-data';
import { usePeriodRead } from '../../reads/reads.vm';

const NO_DAYS: PeriodData['summaries'] = [];

// The chart, its footer and the list share one profile for as long as the read is cached.
const profileFor = remembered(profileOf);

export const useProfile = (period: Period) => {
  const { data } = usePeriodRead(period);
  return { data, profile: profileFor(data?.summaries ?? NO_DAYS) };
};

export const hasCurve = ({ halfHours }: DayProfile) => halfHours.some(({ percentiles }) => percentiles);

export const halfHourAt = ({ halfHours }: DayProfile, minute: number | null) =>
  halfHours.find((halfHour) => halfHour.minute === minute);

export const useChosenHalfHour = (profile: DayProfile) =>
  halfHourAt(
    profile,
    useOwnPart(({ minute }) => minute),
  );
