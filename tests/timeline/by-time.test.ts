import { range } from 'd3-array';
import { describeDaysOutside, halfHourLines } from '@/features/timeline/views/by-time/profile-wording';
import { DAY, HOUR } from '@/lib/time/span';
import { AMERICAN, at, sample, series } from '../glucose/support';
import { displayOf, PHONE, plainly, profileChart, readPeriod } from './support/charts';
import { commandsOf, shapeCount } from './support/paths';

/** A week by time. `valueAt` gets the day's index and the hour, and gives null for a gap. */
const weekOf = (valueAt) => {
  const values = range(7 * 288).map((index) => valueAt(Math.floor(index / 288), (index % 288) / 12));
  return profileChart(readPeriod(series(at('00:00'), values), 'week', '2024-01-22'));
};
const wordsAt = ({ profile }, hour, look = PHONE) => {
  const halfHour = profile.halfHours[2 * hour];
  const display = displayOf(look);
  return [
    ...halfHourLines(halfHour, profile, display, look.locale),
    describeDaysOutside(halfHour, display, look.locale),
  ].map(plainly);
};

const LEVELS = [60, 90, 120, 150, 200, null, null];

test('the median passes through the middle of each half hour', () => {
  const { medianPath, frame } = weekOf((day, hour) => LEVELS[day] && LEVELS[day] + Math.floor(2 * hour));
  const perHalfHour = (frame.right - frame.left) / 48;
  expect(commandsOf(medianPath).map((points) => points.at(-1))).toEqual(
    range(48).map((index) => ({
      x: expect.closeTo(frame.left + (index + 0.5) * perHalfHour, 0),
      y: expect.closeTo(frame.y(120 + index), 0),
    })),
  );
});

test('a half hour with under five days is a break in every shape, and says why', () => {
  const week = weekOf((day, hour) => (day === 0 && hour >= 10 && hour < 12 ? null : LEVELS[day]));
  expect([week.outerPath, week.innerPath, week.medianPath].map(shapeCount)).toEqual([2, 2, 2]);
  expect(wordsAt(week, 11)[0]).toBe('11:00–11:30 · only 4 days');
});

test('a half hour reads its percentiles and its days outside the band, in either unit', () => {
  const week = weekOf((day) => LEVELS[day]);
  expect(wordsAt(week, 23.5)).toEqual([
    '23:30–24:00 · median 120 mg/dL',
    'Half: 90–150 · 9 in 10: 60–200',
    'below 70 on 1 of 5 days, above 180 on 1',
  ]);
  expect(wordsAt(week, 3, { unit: 'mmol/L', locale: AMERICAN })).toEqual([
    '3:00 AM–3:30 AM · median 6.7 mmol/L',
    'Half: 5.0–8.3 · 9 in 10: 3.3–11.1',
    'below 3.9 on 1 of 5 days, above 10.0 on 1',
  ]);
});

test("a meter's readings are dots at their clock time, on a scale that holds them", () => {
  const pricks = [62, 110, 420].map((mgdl, day) => sample(at('06:00') + day * DAY, mgdl, 'Meter'));
  const week = profileChart(
    readPeriod([...pricks, sample(at('18:00') + 72 * HOUR, 99, 'Meter')], 'week', '2024-01-22'),
  );
  const { left, right, top, y } = week.frame;
  expect(week.medianPath).toBe('');
  expect(week.dots.map((dot) => [(24 * (dot.x - left)) / (right - left), dot.y, dot.side])).toEqual([
    [6, y(62), 'below'],
    [6, y(110), 'in'],
    [6, y(420), 'above'],
    [18, y(99), 'in'],
  ]);
  expect(y(450)).toBeCloseTo(top);
  expect(wordsAt(week, 6)).toEqual([
    '06:00–06:30',
    expect.stringMatching(/^3 [a-z ]+: 62–420$/),
    'below 70 on 1 of 3 days, above 180 on 1',
  ]);
});
