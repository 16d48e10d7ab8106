import { launch, marks, NOW, press, pressButton, today } from '../phone/support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { health } from '../phone/support/health';
import { PRICKS } from './support/days';
import { handles, header, textOf, touch, wearSensor } from './support/screen';

const yesterday = (clock) => today(clock) - DAY;

/** Below 70 from 23:30 to 00:30 last night, and lowest at 23:45. */
const lowAtMidnight = (date, hour) =>
  ({ '23 23.5': 65, '23 23.75': 52, '24 0': 60, '24 0.25': 66 })[`${date} ${hour}`] ?? 103;

const headersAfter = async (...presses) => {
  const headers = [];
  for (const handle of presses) {
    await press(handle);
    headers.push(header());
  }
  return headers;
};

describe('today', () => {
  test.each([
    [15 * MINUTE, '103 mg/dL · 15 min ago'],
    [3 * HOUR, '3 h ago · 103 mg/dL'],
  ])('leads with the last reading, or with its age once it is old, case %#', async (age, lead) => {
    wearSensor('2024-01-23', lowAtMidnight, NOW - age + 1);
    await launch();
    expect([header(), textOf('last-reading')]).toEqual(['Today', lead]);
    expect(textOf('figures-card')).toMatch(/9[78]% in 70–180 30 min below/);
  });

  test('a full morning is not a partial day, and nothing is said that says nothing', async () => {
    jest.setSystemTime(today('12:00'));
    wearSensor('2024-01-22', () => 103, today('12:00'));
    await launch();
    expect(textOf('day-list')).toContain('No reading is below 70 or above 180.');
    for (const view of ['day', 'week']) {
      await press(`view-${view}`);
      expect(textOf('timeline-page')).not.toMatch(/coverage|No sensor data|00:00–24:00|UTC|pinch|Reference band/i);
    }
  });

  test('a chip zooms to the latest readings, and the arrows stop at its end', async () => {
    jest.setSystemTime(today('09:00'));
    wearSensor('2024-01-23', () => 103, today('06:00'));
    await launch();
    await press('zoom-3h');
    expect(marks('latest-dot')).toHaveLength(1);
    expect(Number(textOf('stat-count'))).toBeGreaterThan(9);
    await press('zoom-12h');
    expect((await headersAfter('period-next', 'period-next')).at(-1)).toBe('Today, 12:00–24:00');
    expect(screen.getByTestId('period-next')).toBeDisabled();
  });

  test('stays today when a chip reaches back into yesterday', async () => {
    jest.setSystemTime(today('02:00'));
    wearSensor('2024-01-23', () => 103, today('02:00'));
    await launch();
    for (const chip of ['zoom-12h', 'zoom-3h', 'zoom-6h']) {
      await press(chip);
      expect(handles(/last-reading|latest-dot/)).toEqual(['last-reading', 'latest-dot']);
    }
    expect(await headersAfter('zoom-24h')).toEqual(['Today']);
  });
});

test('zoomed, the arrows move by the window, and in Night by a night', async () => {
  wearSensor('2024-01-22', lowAtMidnight);
  await launch();
  expect(await headersAfter('period-previous', 'zoom-6h', 'period-previous', 'zoom-3h', 'period-next')).toEqual([
    'Tue 23 Jan 2024',
    'Tue 23 Jan 2024, 09:00–15:00',
    'Tue 23 Jan 2024, 03:00–09:00',
    'Tue 23 Jan 2024, 04:30–07:30',
    'Tue 23 Jan 2024, 07:30–10:30',
  ]);
  expect(screen.getByTestId('zoom-3h')).toBeChecked();
  expect(await headersAfter('zoom-night', 'period-previous', 'zoom-24h', 'period-today', 'zoom-night')).toEqual([
    '22–23 Jan 2024, 22:00–08:00',
    '21–22 Jan 2024, 22:00–08:00',
    'Mon 22 Jan 2024',
    'Today',
    '23–24 Jan 2024, 22:00–08:00',
  ]);
  expect(screen.getByTestId('period-next')).toBeDisabled();
});

test('Night says how long the night was low, and Low centres a low near midnight', async () => {
  wearSensor('2024-01-23', lowAtMidnight);
  health.addSteps(yesterday('21:50'), yesterday('22:10'), 600);
  await launch();
  await press('zoom-night');
  expect(textOf('figures-card')).toContain('90 % in 70–180 mg/dL 1 h below');
  expect(textOf('stretch-below')).toBe('Below 70 for 1 h 23:30 Lowest 52 · until 00:30');
  expect(textOf('steps-total')).toBe('300 steps 22:00–08:00');
  expect(await headersAfter('stat-low')).toEqual(['23–24 Jan 2024, 22:15–01:15']);
  expect(textOf('chart-readout')).toBe('23:45 · 52 mg/dL · sensor\nBelow 70 for 1 h');
});

test("a meter's day counts its readings, and says nothing of sensors, coverage or gaps", async () => {
  for (const [clock, mgdl] of Object.entries(PRICKS)) health.addReading(yesterday(clock), mgdl);
  await launch();
  await press('period-previous');
  await press('chart-key');
  expect(textOf('figures-card')).toMatch(/^4 of 5 in 70–180 mg\/dL 1 below/);
  expect([marks('meter-dot').length, marks('reading-row').length]).toEqual([5, 5]);
  expect(textOf('timeline-page')).not.toMatch(/sensor|coverage|gap/i);
  await pressButton(/^62.at.14:10/);
  expect(textOf('chart-readout')).toBe('14:10 · 62 mg/dL · single reading');
});

test('a day within the band says so, and names its gap, its coverage and what it leaves out', async () => {
  wearSensor('2024-01-23', (date, hour) => (hour > 6 && hour < 9 ? null : 103));
  health.addReading(today('10:07'), 2800);
  await launch();
  expect(textOf('day-list')).toMatch(
    /No reading is below 70 or above 180\. No sensor data for 3 h 06:00 until 09:00$/i,
  );
  expect(textOf('figures-card')).toContain('86% coverage');
  await press('left-out');
  expect(textOf('timeline-page')).toMatch(/1 reading left out.*10:07 · 2,?800 mg\/dL/);
});

test('a merged marker frames its members, with their details', async () => {
  wearSensor('2024-01-24', () => 103);
  health.addRun(today('17:00'), today('17:20'));
  health.addRun(today('17:30'), today('18:00'));
  await launch();
  for (const [hour, note] of [
    [8, 'Toast'],
    [8.75, 'Coffee'],
  ]) {
    await touch('tap', hour / 24, 103);
    fireEvent.changeText(screen.getByTestId('meal-note'), note);
    await press('meal-save');
  }
  expect(handles(/-marker$/)).toEqual(['workout-marker', 'meal-marker']);

  await touch('tap', 8.4 / 24, 15);
  expect(marks('meal-marker')).toHaveLength(2);
  expect(textOf('framed-meal')).toMatch(/08:00 Toast.*08:45 Coffee/);
  await press('timeline-back');
  await touch('tap', 17.5 / 24, 305);
  expect([header(), textOf('chart-readout')]).toEqual(['Today, 16:45–18:15', 'Running · 20 min\nRunning · 30 min']);
});
