import { act, renderHook } from '@testing-library/react-native';
import { useShown } from '@/features/timeline/shown.vm';
import { chosenDate, timeline } from '@/features/timeline/timeline.store';
import { framingWorkouts } from '@/features/timeline/views/day/framing';
import { refreshClock } from '@/lib/time/clock.store';

const PERIODS = [
  ['day', null],
  ['week', null],
  ['week', 7],
  ['week', 14],
  ['month', null],
  ['month', 30],
  ['month', 90],
];

const setNow = (time) => {
  jest.useFakeTimers({ now: Date.parse(time) });
  refreshClock();
};
const step = (...directions) => directions.forEach((direction) => timeline().step(direction));

beforeEach(() => {
  setTimeZone('UTC');
  setNow('2027-01-06T02:00Z');
  timeline().showDay('2027-01-06');
});

test('from 31 December, a month back and a month forward is 31 December, in any view', () => {
  timeline().showPeriod('month', null, '2026-12-31');
  step(-1);
  expect(timeline().date).toBe('2026-11-30');
  step(1);
  timeline().showPeriod('week');
  expect(timeline()).toMatchObject({ unit: 'week', date: '2026-12-31' });
});

describe.each(PERIODS)('by %s, of %s days', (unit, days) => {
  beforeEach(() => timeline().showPeriod(unit, days, '2027-01-03'));

  test('Sunday 3 January survives a step there and back', () => {
    const isLast = unit === 'month' && !days;
    step(-1, 1, ...(isLast ? [] : [1, -1]));
    timeline().showPeriod('day');
    expect(timeline().date).toBe('2027-01-03');
  });

  test('stepping stops at today', () => {
    timeline().showDate('2026-12-31');
    step(...Array(9).fill(1));
    expect(timeline().date).toBe('2027-01-06');
  });

  test('a step back leads to the period that was drawn beside the one on screen', () => {
    step(1);
    const { result } = renderHook(useShown);
    const { previous } = result.current;
    act(() => step(-1));
    expect(result.current.period.days.at(-1).date).toBe(previous.days.at(-1).date);
  });
});

test('a day chosen in 90 leaves the period where it is, and is the day that Day opens', () => {
  timeline().showPeriod('month', 90);
  timeline().chooseDay('2026-11-11');
  expect([timeline().date, chosenDate(timeline())]).toEqual(['2027-01-06', '2026-11-11']);
  timeline().showPeriod('day');
  expect(timeline().date).toBe('2026-11-11');
});

test('a walk at 23:30–00:00 frames 23:15–00:15, and stays on its day', () => {
  timeline().frame(
    ...framingWorkouts([{ start: Date.parse('2027-01-02T23:30Z'), end: Date.parse('2027-01-03T00:00Z') }]),
  );
  const zoom = { from: Date.parse('2027-01-02T23:15Z'), to: Date.parse('2027-01-03T00:15Z') };
  expect(timeline()).toMatchObject({ date: '2027-01-02', zoom });
});

test('midnight moves a view of today, and leaves one of another day', () => {
  setNow('2027-01-07T00:01Z');
  expect(timeline().date).toBe('2027-01-07');
  step(-1);
  setNow('2027-01-08T00:01Z');
  expect(timeline().date).toBe('2027-01-06');
});

test('flying west never leaves the view on tomorrow', () => {
  setTimeZone('America/New_York');
  refreshClock();
  expect(timeline().date).toBe('2027-01-05');
});
