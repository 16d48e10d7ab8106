import { dateKeyAt, dayOf, daysFrom, isDateKey, periodOf } from '@/lib/time/calendar';
import { clockLabel, clockSpanLabel, dateLabel, dateSpanLabel, zoneLabel } from '@/lib/time/labels';
import { HOUR, spanHolds, spanLength } from '@/lib/time/span';
import { AMERICAN, at, between, BRITISH, WHOLE_DAY } from '../glucose/support';

afterEach(() => setTimeZone('UTC'));

test.each([
  ['Europe/London', '2026-10-25', 25],
  ['Europe/London', '2026-03-29', 23],
  ['Australia/Lord_Howe', '2026-10-04', 23.5],
  ['America/Santiago', '2026-09-06', 23],
  ['America/Havana', '2026-11-01', 25],
])('in %s, %s lasts %s hours', (zone, date, hours) => {
  setTimeZone(zone);
  expect(spanLength(dayOf(date))).toBe(hours * HOUR);
});

test.each(['Europe/London', 'Asia/Kathmandu', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])(
  'every instant of a year in %s lies in one day, the one that its date names',
  (zone) => {
    setTimeZone(zone);
    const days = Array.from({ length: 12 }, (_, month) => periodOf('month', `2026-${month + 1}-15`, 1).days).flat();
    expect(days).toHaveLength(365);
    days.forEach(({ date, from, to }, index) => {
      expect([dateKeyAt(from), dateKeyAt(to - 1)]).toEqual([date, date]);
      if (index) expect(from).toBe(days[index - 1].to);
    });
  },
);

test.each([
  ['Europe/London', '2026-12-02'],
  ['America/New_York', '2026-12-01'],
])('02:00 UTC on 2 Dec is, in %s, on %s', (zone, date) => {
  setTimeZone(zone);
  const time = Date.parse('2026-12-02T02:00Z');
  expect(dateKeyAt(time)).toBe(date);
  expect(spanHolds(dayOf(date), time)).toBe(true);
});

test('the week starts on the day that the phone says', () => {
  const week = (locale) => dateSpanLabel(periodOf('week', '2027-01-06', locale.firstWeekday), locale);
  expect(week(BRITISH)).toBe('4–10 Jan 2027');
  expect(week(AMERICAN)).toBe('Jan 3–9, 2027');
  expect(week({ ...BRITISH, firstWeekday: 6 })).toBe('2–8 Jan 2027');
});

test('a week across a month or a year names both', () => {
  expect(dateSpanLabel(periodOf('week', '2025-01-01', 1), BRITISH)).toBe('30 Dec 2024 – 5 Jan 2025');
  expect(dateSpanLabel(periodOf('week', '2024-02-01', 0), AMERICAN)).toBe('Jan 28 – Feb 3, 2024');
});

test('the clock and the date order follow the phone', () => {
  expect([BRITISH, AMERICAN].map((locale) => clockLabel(at('19:05'), locale))).toEqual(['19:05', '7:05 PM']);
  expect(dateLabel(at('19:05'), BRITISH)).toBe('Mon 22 Jan 2024');
  expect(dateLabel(at('19:05'), AMERICAN)).toBe('Mon, Jan 22, 2024');
  expect(clockSpanLabel(WHOLE_DAY, BRITISH)).toBe('00:00–24:00');
  expect(clockSpanLabel(between('10:00', '11:00'), BRITISH)).toBe('10:00–11:00');
});

test('the zone is named, twice across a clock change', () => {
  setTimeZone('Europe/London');
  const label = (date) => zoneLabel(dayOf(date), { ...BRITISH, zone: 'Europe/London' });
  expect(['2026-10-24', '2026-10-25', '2026-10-26'].map(label)).toEqual(['BST', 'BST/GMT', 'GMT']);
});

test.each([
  ['2026-10-24T23:59Z', '00:59'],
  ['2026-10-25T00:00Z', '01:00 BST'],
  ['2026-10-25T00:30Z', '01:30 BST'],
  ['2026-10-25T01:30Z', '01:30 GMT'],
  ['2026-10-25T01:59Z', '01:59 GMT'],
  ['2026-10-25T02:00Z', '02:00'],
  ['2026-03-29T01:00Z', '02:00'],
])('only a time inside a repeated hour says which pass it is: in London %s reads %s', (time, label) => {
  setTimeZone('Europe/London');
  expect(clockLabel(Date.parse(time), { ...BRITISH, zone: 'Europe/London' })).toBe(label);
});

test('in New York, the 7 days to 2 Nov 2026 last 169 hours', () => {
  setTimeZone('America/New_York');
  const period = daysFrom('2026-10-27', 7);
  expect([dateSpanLabel(period, AMERICAN), spanLength(period)]).toEqual(['Oct 27 – Nov 2, 2026', 169 * HOUR]);
});

test('on a 12-hour clock, a span that ends a day does not end at 12:00 AM', () => {
  expect(clockSpanLabel(between('21:00', '24:00'), AMERICAN)).toBe('9:00 PM–midnight');
});

test('only real dates are date keys', () => {
  expect(['2024-02-29', '2023-02-29', '2024-1-5', 'today'].map(isDateKey)).toEqual([true, false, false, false]);
});
