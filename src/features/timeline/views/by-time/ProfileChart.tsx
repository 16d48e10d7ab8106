import { memo, useMemo } from 'react';
import { HALF_HOUR_MINUTES, type DayProfile, type HalfHour } from '@/features/glucose/rules/profile';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { Box, Point } from '@/ui-kit/chart/chart.types';
import { Plot } from '@/ui-kit/chart/Plot';
import { PlotNote } from '@/ui-kit/chart/PlotNote';
import { ProfileMarks } from '@/ui-kit/chart/ProfileMarks';
import { useOwnPart } from '../../own-part.vm';
import { linearCeiling, linearFrame, type Frame } from '../../plot/frame';
import { columnIndexAt } from '../../plot/hit-test';
import { readoutAt } from '../../plot/readout';
import { boxesTouch } from '../../plot/shapes';
import { stopsAt } from '../../plot/stops';
import { timeAxisHeight } from '../../plot/time-axis';
import { timeline } from '../../timeline.store';
import type { ChartProps } from '../../view.types';
import { FollowedFocus } from '../../viewport/FollowedFocus';
import { itemBeside, steppingActions } from '../../viewport/stepping';
import { useTouches } from '../../viewport/touches';
import { describeChart } from '../../wording/period-wording';
import { highestMark, layoutProfile, xAtMinute } from './profile-layout';
import { describeDaysOutside, describeProfile, halfHourLines, NEEDS_DAYS } from './profile-wording';
import { halfHourAt, hasCurve, useChosenHalfHour, useProfile } from './profile.vm';

const ProfileFocus = ({ frame, profile }: { frame: Frame; profile: DayProfile }) => {
  const locale = usePhoneLocale();
  const chosen = useChosenHalfHour(profile);
  const held = halfHourAt(
    profile,
    useOwnPart(({ focus }) => (focus?.kind === 'time-of-day' ? focus.minute : null)),
  );
  const upright = (minute: number, width: number) => ({
    left: xAtMinute(frame, minute + HALF_HOUR_MINUTES / 2) - width / 2,
    width,
    top: frame.top,
    height: frame.bottom - frame.top,
  });
  const middleOf = ({ minute }: HalfHour) => ({ x: upright(minute, 0).left });
  const hidesIt = (bubble: Box) =>
    profile.halfHours.some(
      ({ minute, percentiles }) =>
        percentiles && boxesTouch(bubble, { ...upright(minute, 1), top: frame.y(percentiles.p95) }),
    );
  return (
    <FollowedFocus
      frame={frame}
      stopsFor={() => stopsAt(frame, profile.halfHours.map(middleOf))}
      alsoSaid={chosen && chosen === held ? [describeDaysOutside(chosen, frame.display, locale)] : []}
      selection={chosen && upright(chosen.minute, xAtMinute(frame, HALF_HOUR_MINUTES) - frame.left)}
      cursor={held && [upright(held.minute, 1)]}
      readout={held && readoutAt(frame, middleOf(held).x, halfHourLines(held, profile, frame.display, locale), hidesIt)}
    />
  );
};

/** The period's days, laid over one 24-hour axis. */
export const ProfileChart = memo(function ProfileChart({ period, size }: ChartProps) {
  const { data, profile } = useProfile(period);
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  const frame = useMemo(
    () => linearFrame(size, display, timeAxisHeight(size), linearCeiling(highestMark(profile))),
    [size, display, profile],
  );
  const layout = useMemo(() => layoutProfile(frame, profile, locale), [frame, profile, locale]);

  const { halfHours } = profile;
  const { chooseMinute, setFocus } = timeline();
  const minuteAt = ({ x }: Point) => halfHours[columnIndexAt(frame, halfHours.length, x)].minute;
  useTouches({
    hold: (point) => setFocus({ kind: 'time-of-day', minute: minuteAt(point) }),
    slide: (point) => chooseMinute(minuteAt(point)),
    tap: (point) => chooseMinute(minuteAt(point) === timeline().minute ? null : minuteAt(point)),
  });
  const step = (direction: number) => {
    const index = halfHours.findIndex(({ minute }) => minute === timeline().minute);
    chooseMinute(itemBeside(halfHours, index, direction)?.minute ?? null);
  };

  const summary = `${describeChart(data?.figures?.stats, display, locale)} ${describeProfile(profile, display, locale)}`;
  return (
    <>
      <Plot frame={frame} summary={summary} actions={steppingActions('half hour', step)} labels={layout.labels}>
        <ProfileMarks frame={frame} layout={layout} />
      </Plot>
      {data?.figures?.shares.basis === 'time' && !hasCurve(profile) && <PlotNote words={NEEDS_DAYS} />}
      <ProfileFocus frame={frame} profile={profile} />
    </>
  );
});
