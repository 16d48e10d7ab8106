import { distinctWorkouts } from '@/features/activity/workouts';
import { at } from '../glucose/support';

const workout = (source, start, end, energyKcal = null) => ({
  id: `${source} ${start}`,
  type: 'running',
  start: at(start),
  end: at(end),
  energyKcal,
  source,
});

const keptOf = (...workouts) => {
  const kept = distinctWorkouts(workouts);
  expect(distinctWorkouts(workouts.toReversed())).toEqual(kept);
  return kept.map(({ id }) => id);
};

test('of one workout from two apps, that with energy stays, or else the longer', () => {
  const longer = workout('Watch', '18:00', '18:40');
  expect(keptOf(longer, workout('App', '18:03', '18:41'))).toEqual(['Watch 18:00']);
  expect(keptOf(longer, workout('App', '18:03', '18:41', 300))).toEqual(['App 18:03']);
});

test('sharing just half of the longer leaves two, in time order', () => {
  const hour = workout('Watch', '18:00', '19:00');
  expect(keptOf(hour, workout('App', '18:30', '19:00', 200))).toEqual(['Watch 18:00', 'App 18:30']);
  expect(keptOf(hour, workout('App', '18:29', '19:00'))).toEqual(['Watch 18:00']);
});

test("one app's nested workouts both stay, and one that it stored twice counts once", () => {
  const race = workout('Watch', '09:00', '12:00');
  expect(keptOf(race, { ...race }, workout('Watch', '09:30', '11:30'))).toEqual(['Watch 09:00', 'Watch 09:30']);
});
