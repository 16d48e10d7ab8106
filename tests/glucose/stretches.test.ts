import { aroundMeal, aroundWorkout } from '@/features/glucose/rules/around';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { buildTrace } from '@/features/glucose/rules/trace';
import { MINUTE } from '@/lib/time/span';
import { at, between, daysFrom, repeated, sample, series, traceOf, WHOLE_DAY } from './support';

const TEN = at('10:00');

describe('stretches', () => {
  const stretchesOf = (trace, span = WHOLE_DAY, now = Infinity) =>
    stretchesIn(trace, span, now).map((one) => ({ ...one, minutes: one.duration / MINUTE, extreme: one.extreme.mgdl }));
  const fromTen = (values) => stretchesOf(traceOf(series(TEN, values)));

  test('65, 50, 72, 66, 80, 85, 90 is one of 15 minutes, lowest 50', () => {
    expect(fromTen([65, 50, 72, 66, 80, 85, 90])).toMatchObject([
      { ...between('10:00', '10:20'), side: 'below', minutes: 15, extreme: 50, beganEarlier: false, goesOn: false },
    ]);
  });

  test('one ends after 15 minutes off its side, or where the line breaks, but not on passing 250', () => {
    expect(fromTen([200, 100, 100, 300, 240])).toMatchObject([{ side: 'above', minutes: 15, extreme: 300 }]);
    expect(fromTen([200, 100, 100, 100, 300])).toHaveLength(2);
    expect(fromTen([60, 60, 60, ...repeated(4, null), 60, 60])).toMatchObject([{ minutes: 15 }, { minutes: 10 }]);
  });

  test('23:40–00:30 is 20 minutes on one day, 30 on the next, and 50 once in the week', () => {
    const trace = traceOf(series(at('23:35'), [90, 60, 60, 60, 45, 55, ...repeated(5, 60), 90]));
    const on = (date, days) => stretchesOf(trace, daysFrom(date, days));
    expect(on('2024-01-22', 1)).toMatchObject([{ minutes: 20, extreme: 45, beganEarlier: false, goesOn: true }]);
    expect(on('2024-01-23', 1)).toMatchObject([{ minutes: 30, extreme: 55, beganEarlier: true, goesOn: false }]);
    expect(on('2024-01-22', 7)).toMatchObject([{ minutes: 50, extreme: 45, beganEarlier: false, goesOn: false }]);
  });

  test("a span that holds only the end of a reading takes that reading's value", () => {
    const trace = traceOf(series(TEN, [90, 60, 90, 90]));
    expect(stretchesOf(trace, between('10:08', '11:00'))).toMatchObject([{ minutes: 2, extreme: 60 }]);
  });

  test('one still open at the last reading counts, and goes on only while that reading lasts', () => {
    const trace = traceOf(series(TEN, [90, 65, 60]));
    expect(stretchesOf(trace, WHOLE_DAY, at('10:12'))).toMatchObject([{ minutes: 7, goesOn: true }]);
    expect(stretchesOf(trace, WHOLE_DAY, at('13:00'))).toMatchObject([{ minutes: 10, goesOn: false }]);
  });

  test("of two sensors' stretches that overlap, the longer is listed", () => {
    const trace = traceOf(series(TEN, [90, 50, 50, 90, 90]), series(TEN, [65, 65, 65, 65, 80], { source: 'Other' }));
    expect(stretchesOf(trace)).toMatchObject([{ minutes: 20, extreme: 65 }]);
  });

  test('a meter reading makes none', () => {
    expect(stretchesOf(traceOf(series(at('14:00'), repeated(6, 90)), sample(at('14:10'), 62, 'Meter')))).toEqual([]);
  });
});

const valuesIn = (around) => Object.values(around).map((part) => part?.mgdl ?? part);

describe('around a meal', () => {
  // Each quarter of an hour from 10:00 to 13:15.
  const RISE = [141, 150, 180, 220, 260, 279, 270, 260, 252, 240, 230, 220, 210, 300];
  const sensor = (values) => series(TEN, values, { minutes: 15 });
  const meal = (samples, now = Infinity) => valuesIn(aroundMeal(buildTrace(samples, now), at('10:04'), now));
  const prick = (clock, mgdl) => sample(at(clock), mgdl, 'Meter');

  test('141 before, highest 279 in the next 3 hours, 252 at 2 hours', () => {
    expect(meal(sensor(RISE))).toEqual([141, 279, 252, false]);
  });

  test('the highest needs an unbroken line', () => {
    expect(meal(sensor(RISE.with(4, null)))).toEqual([141, null, 252, false]);
    expect(meal(sensor(RISE.slice(0, 7)))).toEqual([141, null, null, false]);
    expect(meal(sensor(RISE.with(0, null).with(1, null)))).toEqual([null, null, 252, false]);
  });

  test('until 3 hours have passed it is the highest so far, though the sensor is late', () => {
    expect(meal(sensor(RISE.slice(0, 4)), at('12:30'))).toEqual([141, 220, null, true]);
    expect(meal(sensor(RISE.with(4, null)), at('12:30'))).toEqual([141, null, 252, true]);
    expect(meal(series(at('09:50'), [100, 105, 110]), at('10:04'))).toEqual([110, null, null, true]);
  });

  test("nearest means within 15 minutes, or 30 for a meter's at 2 hours", () => {
    expect(meal([prick('09:49', 95), prick('12:34', 160)])).toEqual([95, null, 160, false]);
    expect(meal([prick('09:48', 95), prick('12:35', 160)])).toEqual([null, null, null, false]);
    expect(meal(series(at('12:20'), [160, 160, 160]))).toEqual([null, null, null, false]);
  });
});

describe('around a workout', () => {
  // Each quarter of an hour from 17:45 to 21:15.
  const FALL = [50, 119, 100, 90, 70, 63, 60, 80, 90, 90, 90, 90, 70, 56, 45];
  const workout = (values, now = Infinity) =>
    valuesIn(
      aroundWorkout(buildTrace(series(at('17:45'), values, { minutes: 15 }), now), between('18:00', '19:00'), now),
    );

  test('119 at start, 63 at end, lowest 56 up to 2 hours after', () => {
    expect(workout(FALL)).toEqual([119, 63, 56, false]);
  });

  test('the lowest is so far until then, and needs an unbroken line', () => {
    expect(workout(FALL, at('20:00'))).toEqual([119, 63, 60, true]);
    expect(workout(FALL.with(8, null))).toEqual([119, 63, null, false]);
  });
});
