import { HOUR, MINUTE, type Span } from '@/lib/time/span';

const STEP_MINUTES = [5, 10, 15, 30, 60, 120, 180, 240, 360, 720];

/** The instants at which the local clock shows a round time, about `closest` milliseconds apart or more. */
export const timeTicks = ({ from, to }: Span, closest: number) => {
  const step = STEP_MINUTES.find((minutes) => minutes * MINUTE >= closest) ?? 720;
  // Real instants are tested against the clock, so a repeated hour shows twice and a skipped one never.
  const stride = step < 15 ? 5 * MINUTE : HOUR / 4;
  const ticks: { time: number; isMidnight: boolean }[] = [];
  const clock = new Date(from);
  for (let time = Math.ceil(from / stride) * stride; time <= to; time += stride) {
    clock.setTime(time);
    const minutes = clock.getHours() * 60 + clock.getMinutes();
    if (minutes % step === 0) ticks.push({ time, isMidnight: minutes === 0 });
  }
  return ticks;
};
