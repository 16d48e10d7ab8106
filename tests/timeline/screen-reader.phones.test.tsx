import { launch, press, pressBack, pressButton, today } from '../phone/support/app';
import { screen } from '@testing-library/react-native';
import { health } from '../phone/support/health';
import { allSpoken, chart, header, lastSpoken, perform, textOf, wearSensor } from './support/screen';

beforeEach(async () => {
  wearSensor('2024-01-19', (date, hour) => (hour < 0.5 ? 60 : 100 + date));
  health.addRun(today('17:00'), today('17:30'));
  await launch();
});

test('on the day, actions reach every reading, every zoom and the meal editor', async () => {
  expect(chart()).toHaveAccessibleName(/80 readings: average 122, low 60, high 124 mg\/dL/);
  await perform(chart, 'increment', 'increment');
  expect(lastSpoken()).toMatch(/^00:15.* 60 mg\/dL.* Below 70 for 30 min/);
  await perform(chart, 'decrement', 'decrement');
  expect(lastSpoken()).toMatch(/^19:45.* 124 mg\/dL/);

  await perform(chart, 'zoomIn', 'zoomIn', 'zoomIn');
  expect(header()).toBe('Today, 18:15–21:15');
  await perform(chart, ...Array(5).fill('zoomIn'));
  expect(header()).toBe('Today, 19:38–19:53');
  await perform(chart, ...Array(7).fill('zoomOut'));
  expect(header()).toBe('Today');
  await perform(chart, 'activate');
  expect(textOf('meal-reading')).toMatch(/124.*19:45/);
});

test('a row is one sentence, a marker is a button, and Back leaves a framed event', async () => {
  await pressButton(/^00:00, Below.70.for.30.min, Lowest.60, until.00:30\.$/);
  expect(header()).toBe('23–24 Jan 2024, 23:30–01:00');
  expect([await pressBack(), header(), await pressBack()]).toEqual([true, 'Today', false]);

  await perform(() => screen.getByLabelText(/^Running.*30.min$/), 'activate');
  expect(header()).toBe('Today, 16:45–17:45');
});

test('in 90 days, actions step through the bars and open one', async () => {
  await press('view-month');
  await press('days-90');
  await perform(chart, 'increment', 'decrement', 'decrement');
  expect(lastSpoken()).toMatch(/^Mon 22 Jan, 60–122.*average 121/);
  await perform(chart, 'activate');
  expect(header()).toBe('Mon 22 Jan 2024');
  await pressBack();
  expect([header(), textOf('selected-day')]).toEqual([
    '27 Oct 2023 – 24 Jan 2024',
    expect.stringMatching(/^Mon 22 Jan/),
  ]);
});

test('by time reads a summary, and steps through its half hours', async () => {
  await press('view-month');
  await press('chart-by-time');
  expect(chart()).toHaveAccessibleName(/the median runs from 60 at 00:00 to 12[12] at 00:30/);
  await perform(chart, 'increment');
  expect(allSpoken()).toMatch(/00:00–00:30.*median 60 mg\/dL/);
  expect(allSpoken()).toMatch(/below 70 on 6 of 6 days/);
  await perform(chart, 'decrement');
  expect(lastSpoken()).toMatch(/^23:30–24:00/);
});
