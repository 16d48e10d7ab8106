import { launch, marks, press, pressButton, rest } from '../phone/support/app';
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { handles, header, textOf, touch, wearSensor } from './support/screen';

const listedDates = () => handles(/^day-row-/).map((handle) => Number(handle.slice(-2)));

test.each([
  ['week', 7, '18–24 Jan 2024', '11–17 Jan 2024', '2024-01-12'],
  ['week', 14, '11–24 Jan 2024', '28 Dec 2023 – 10 Jan 2024', '2024-01-02'],
  ['month', 30, '26 Dec 2023 – 24 Jan 2024', '26 Nov – 25 Dec 2023', '2023-12-02'],
  ['month', 90, '27 Oct 2023 – 24 Jan 2024', '29 Jul – 26 Oct 2023', '2023-10-02'],
])('the %s offers %s days, with arrows, calendar, Back and Today', async (unit, days, last, before, date) => {
  await launch();
  await press(`view-${unit}`);
  await press(`days-${days}`);
  expect(header()).toBe(last);
  expect(screen.getByTestId('period-next')).toBeDisabled();
  await pressButton(`Previous ${days} days`);
  expect(header()).toBe(before);

  await press('open-calendar');
  await press(`calendar-day-${date}`);
  expect(screen.getByTestId('view-day')).toBeChecked();
  await press('timeline-back');
  expect(header()).toBe(before);
  await press('period-today');
  expect(header()).toBe(last);
});

test('by time, a selected half hour narrows the list, and a day opens at that time', async () => {
  const outside = { '16 3': 60, '19 3.25': 55, '21 3': 200, '22 15': 50 };
  wearSensor('2024-01-15', (date, hour) => outside[`${date} ${hour}`] ?? 100);
  await launch();
  for (const handle of ['view-week', 'days-14', 'chart-by-time']) await press(handle);

  await touch('hold', 3.25 / 24);
  expect(textOf('chart-readout')).toMatch(/^03:00–03:30 · median 100 mg\/dL/);
  expect(listedDates()).toHaveLength(10);

  await touch('tap', 3.25 / 24);
  expect(textOf('selected-time')).toMatch(/03:00–03:30.*below 70 on 2 of 10 days.*above 180 on 1/s);
  expect(listedDates()).toEqual([16, 19, 21]);
  await press('low-days-only');
  expect(listedDates()).toEqual([16, 19]);

  await press('day-row-2024-01-19');
  expect([header(), textOf('stat-low')]).toEqual(['Fri 19 Jan 2024, 01:45–04:45', '55']);
  await press('timeline-back');
  expect(listedDates()).toEqual([16, 19]);
  await press('clear-time');
  expect(listedDates()).toEqual([16, 19, 22]);
});

test('three days of data need five for a pattern, and the comparison says how little it has', async () => {
  wearSensor('2024-01-22', () => 100);
  await launch();
  await press('view-month');
  await press('chart-by-time');
  expect(marks(/^profile-/)).toEqual([]);
  expect(textOf('timeline-page')).toMatch(/needs five days/);
  expect(textOf('comparison')).toMatch(/January\sso far\s1[12]% coverage December.*70–180 100% —/);
  expect(textOf('comparison')).not.toMatch(/GMI|standard deviation/);
  await press('compare-variation');
  expect(textOf('comparison')).toContain('standard deviation');

  await press('view-week');
  expect(marks(/^week-whisker-/)).toHaveLength(3);
});

test('the chart does not wait for the period that it is compared with', async () => {
  const answer = NativeModules.AppleHealthKit.getBloodGlucoseSamples;
  const held = [];
  const reads = jest.spyOn(NativeModules.AppleHealthKit, 'getBloodGlucoseSamples');
  reads.mockImplementation((...call) => (call[0].startDate < '2023-12-20' ? held.push(call) : answer(...call)));
  wearSensor('2024-01-22', () => 100);
  await launch();
  await press('view-month');
  expect([marks(/^month-bar-/).length, textOf('compare-average')]).toEqual([3, 'Average 100 …']);

  reads.mockRestore();
  for (const call of held) answer(...call);
  await rest();
  expect(textOf('compare-average')).toBe('Average 100 —');
});

test('from last June, the calendar\'s "Next year" goes to this month', async () => {
  await launch();
  await press('open-calendar');
  for (let months = 0; months < 7; months++) await pressButton('Previous month');
  expect(textOf('calendar-month')).toBe('June 2023');
  await pressButton('Next year');
  expect(textOf('calendar-month')).toBe('January 2024');
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  expect(screen.getByTestId('calendar-day-2024-01-25')).toBeDisabled();
});
