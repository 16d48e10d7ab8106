import { useTimelineStore } from '@/features/timeline/timeline.store';
import { refreshClock } from '@/lib/time/clock.store';

const timeline = useTimelineStore.getState;
const setNow = (time) => {
  jest.useFakeTimers({ now: Date.parse(time) });
  refreshClock();
};

beforeEach(() => {
  setTimeZone('UTC');
  setNow('2027-01-06T02:00Z');
  timeline().showDay('2027-01-06');
});

test('from 31 December, a month back and a month forward is 31 December, in any view', () => {
  timeline().showPlace({ unit: 'month', date: '2026-12-31' });
  timeline().step(-1);
  expect(timeline().date).toBe('2026-11-30');
  timeline().step(1);
  timeline().showPlace({ unit: 'week', date: timeline().date });
  expect(timeline()).toMatchObject({ unit: 'week', date: '2026-12-31' });
});

test.each(['day', 'week', 'month'])('stepping by %s stops at today', (unit) => {
  timeline().showPlace({ unit, date: '2026-12-31' });
  for (let count = 0; count < 9; count++) timeline().step(1);
  expect(timeline().date).toBe('2027-01-06');
});

test('a walk at 23:30–00:00 frames 23:15–00:15, and stays on its day', () => {
  timeline().showWorkout({ start: Date.parse('2027-01-02T23:30Z'), end: Date.parse('2027-01-03T00:00Z') });
  const zoom = { from: Date.parse('2027-01-02T23:15Z'), to: Date.parse('2027-01-03T00:15Z') };
  expect(timeline()).toMatchObject({ date: '2027-01-02', zoom });
});

test('midnight moves a view of today, and leaves one of another day', () => {
  setNow('2027-01-07T00:01Z');
  expect(timeline().date).toBe('2027-01-07');
  timeline().step(-1);
  setNow('2027-01-08T00:01Z');
  expect(timeline().date).toBe('2027-01-06');
});

test('flying west never leaves the view on tomorrow', () => {
  setTimeZone('America/New_York');
  refreshClock();
  expect(timeline().date).toBe('2027-01-05');
});
