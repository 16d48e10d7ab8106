import { launch, press, rest, today } from '../phone/support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { sharePicture } from '@/lib/files/share-picture';
import { DAY } from '@/lib/time/span';
import { SharedPicture } from '../../app/timeline/SharedPicture';
import { health } from '../phone/support/health';
import { header, textOf, touch, wearSensor, wordsIn } from './support/screen';

jest.mock('@/lib/files/share-picture', () => ({ sharePicture: jest.fn() }));

/** Taps Share and, at once, any other buttons. Gives the picture's words at the moment that it is captured. */
const share = async (...thenAtOnce) => {
  let words;
  sharePicture.mockImplementationOnce(async () => (words = wordsIn(screen.UNSAFE_getByType(SharedPicture)).join('\n')));
  for (const handle of ['share-chart', ...thenAtOnce]) fireEvent.press(screen.getByTestId(handle));
  await rest();
  return words;
};

const missingFrom = (words, ...wanted) => wanted.filter((part) => !words.includes(part));
const ALWAYS = ['Glucose', 'UTC', 'mg/dL', 'Reference band, 70–180', 'Under 54', 'Over 250'];

beforeEach(async () => {
  wearSensor('2024-01-17T18:00Z', (date, hour) => (hour === 3 ? ({ 22: 50, 23: 60 }[date] ?? 200) : 100));
  health.native.add('BloodGlucose', today('12:07'), { value: 130, sourceName: 'Meter' });
  health.addRun(today('17:00'), today('17:30'));
  health.addSteps(today('17:00') - DAY, today('17:30') - DAY, 4000);
  await launch();
});

test("a day's picture has a key for each kind of mark that it shows, and none for the rest", async () => {
  await press('add-meal');
  fireEvent.changeText(screen.getByTestId('meal-note'), 'A private note');
  await press('meal-save');
  const words = await share();
  expect(missingFrom(words, ...ALWAYS, 'Wed 24 Jan 2024', 'Sensor readings', 'Meter', 'Workout', 'Meal')).toEqual([]);
  expect(words).not.toMatch(/Today|ago|00:00–24:00|Walking|A private note|Night/);

  await press('period-previous');
  await press('zoom-12h');
  const zoomed = await share();
  expect(missingFrom(zoomed, ...ALWAYS, 'Tue 23 Jan 2024', '06:00–18:00', 'Walking')).toEqual([]);
  expect(zoomed).not.toMatch(/Meter|Workout|Meal/);
});

test('every period, by day and by time, names its subject, dates, zone and unit, and has its key', async () => {
  const FLAGS = ['low to high', 'average', 'Went below 70', 'Went below 54'];
  for (const [unit, days, dates] of [
    ['week', 'calendar', '22–28 Jan 2024'],
    ['week', 7, '18–24 Jan 2024'],
    ['week', 14, '11–24 Jan 2024'],
    ['month', 'calendar', 'January 2024'],
    ['month', 30, '26 Dec 2023 – 24 Jan 2024'],
    ['month', 90, '27 Oct 2023 – 24 Jan 2024'],
  ]) {
    for (const handle of [`view-${unit}`, `days-${days}`, 'chart-by-day']) await press(handle);
    expect(missingFrom(await share(), ...ALWAYS, dates, ...FLAGS)).toEqual([]);
    await press('chart-by-time');
    const key = dates.startsWith('22') ? ['needs five days'] : ['Median', 'Half of readings', '9 in 10 readings'];
    expect(missingFrom(await share(), ...ALWAYS, dates, ...key)).toEqual([]);
  }
});

test('Share followed at once by an arrow gives the month of the tap, with its selected day', async () => {
  await press('view-month');
  await touch('tap', 21.5 / 31);
  const words = await share('period-previous');
  expect(header()).toBe('December 2023');
  expect(missingFrom(words, 'January 2024', 'Mon 22', '50–100', 'Selected day', 'under 70% of the day')).toEqual([]);
  expect(words).not.toMatch(/December|Open day/);
});

test('a picture that fails says so, and Share works again', async () => {
  sharePicture.mockRejectedValueOnce(new Error('No room'));
  await press('share-chart');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  await press('unit-toggle');
  expect(textOf('stat-low')).toBe('5.6');
  expect(missingFrom(await share(), 'mmol/L', '3.9–10.0', '5.6')).toEqual([]);
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});
