import { stripOf } from '@/features/glucose/rules/day-strip';
import { layoutStrip } from '@/features/timeline/views/daily-ranges/strip-layout';
import { timeOnDate } from '@/lib/time/calendar';
import { at, repeated, sample, series } from '../glucose/support';
import { readPeriod } from './support/charts';

/** A day's strip, 10 pt to the hour, as its boxes from left to right. */
const boxesOf = (samples, date = '2024-01-22') =>
  layoutStrip(stripOf(readPeriod(samples, 'day', date).summaries[0]), 240)
    .flatMap(({ zone, path }) =>
      [...path.matchAll(/M(\S+) (\S+?)h(\S+?)v(\S+?)h/g)].map(([, ...numbers]) => {
        const [left, top, width, height] = numbers.map(Number);
        return { zone, left, right: left + width, top, bottom: top + height };
      }),
    )
    .sort((a, b) => a.left - b.left);

const hourly = (start, values) =>
  series(
    start,
    values.flatMap((mgdl) => repeated(12, mgdl)),
  );

afterEach(() => setTimeZone('UTC'));

test('a strip shows when the day was in each zone, and leaves its gaps bare', () => {
  const boxes = boxesOf(hourly(at('00:00'), [100, 100, 50, 60, null, null, 200, 300]));
  expect(boxes.map(({ zone, left, right }) => [zone, left, right])).toEqual([
    ['in', 0, 20],
    ['farBelow', 20, 30],
    ['below', 30, 40],
    ['above', 60, 70],
    ['farAbove', 70, 80],
  ]);
});

test('without colour, above stands over the line and below hangs under it', () => {
  const [inBand, above, below] = boxesOf(hourly(at('00:00'), [100, 200, 60]));
  expect([above.bottom, below.top]).toEqual([inBand.bottom, inBand.top]);
  expect(Math.min(inBand.top - above.top, below.bottom - inBand.bottom)).toBeGreaterThan(4);
});

test('a five-minute low is at least a point wide', () => {
  const low = boxesOf(series(at('03:00'), [100, 60, 100])).find(({ zone }) => zone === 'below');
  expect(low.right - low.left).toBeGreaterThanOrEqual(1);
});

test("a meter's day has a tick for each reading", () => {
  const boxes = boxesOf([sample(at('06:00'), 62, 'Meter'), sample(at('18:00'), 120, 'Meter')]);
  expect(boxes.map(({ zone, left, right }) => [zone, (left + right) / 2])).toEqual([
    ['below', 60],
    ['in', 180],
  ]);
});

test.each(['2026-03-29', '2026-10-25'])('on %s, when the clocks change, 15:00 lines up with other days', (date) => {
  setTimeZone('Europe/London');
  expect(boxesOf(hourly(timeOnDate(date, 15), [60]), date)).toMatchObject([{ left: 150, right: 160 }]);
});
