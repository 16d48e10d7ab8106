import { install, launch, marks, NOW, press, pressButton, today } from './support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { readAllMeals } from '@/features/meals/meals.repository';
import { keepEdits } from '@/features/sync/conflicts.repository';
import * as storage from '@/lib/database/open';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { phone as photoLibrary } from '../photos/fake-media-library';
import { answerAlert } from '../support/alerts';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const MIDNIGHT = today('00:00');
const FIRST = MIDNIGHT - 5 * DAY;
const DATA = {
  sensor: range(FIRST, NOW, 15 * MINUTE),
  'meter-only': range(FIRST, NOW, 7 * HOUR),
  // Each day has a short line and a lone reading.
  partial: range(FIRST, NOW, DAY).flatMap((day) => [0, 5, 10, 15, 20, 180].map((minute) => day + minute * MINUTE)),
  no: [],
};

// What is pressed, in order, and the marks that it must bring.
const VIEWS = {
  'view-day': /curve-run|meter-dot/,
  'zoom-night': /curve-run|meter-dot/,
  'view-week': /week-whisker/,
  'view-month': /month-bar/,
  'chart-by-time': /profile-outer|meter-dot/,
};

test.each(Object.keys(DATA))('each view is sound with %s data', async (kind) => {
  for (const time of DATA[kind]) health.addReading(time, 140 + 90 * Math.sin(time / HOUR));
  health.addRun(today('01:00'), today('01:30'));
  health.addSteps(today('01:00'), today('01:30'), 4000);
  await launch();
  for (const [control, mark] of Object.entries(VIEWS)) {
    await press(control);
    expect([control, marks(mark).length > 0]).toEqual([control, kind !== 'no']);
    expect(phoneFaults()).toEqual([]);
  }
});

test('every screen and question is sound', async () => {
  const expectSound = (heading) => {
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(phoneFaults()).toEqual([]);
  };
  const visit = async (testID, heading) => {
    await press(testID);
    expectSound(heading);
  };
  health.addReading(today('12:00'), 120);
  photoLibrary.reset({ access: 'limited' }).add(today('12:00'));
  const opening = jest.spyOn(storage, 'openAppDatabase');
  await install();
  expect(phoneFaults()).toEqual([]);
  await press('onboarding-continue');

  await visit('open-calendar', 'Calendar');
  await press('page-back');

  await pressButton('Add meal');
  await visit('meal-photo-choose', 'Choose a photo');
  await press('photo-option');
  fireEvent.changeText(screen.getByTestId('meal-carbs'), '900');
  await visit('meal-save', 'Add meal');
  await visit('page-back', 'Add meal');
  await answerAlert('Keep editing');
  fireEvent.changeText(screen.getByTestId('meal-carbs'), '45');
  await press('meal-save');
  expect(marks('meal-marker')).toHaveLength(1);
  expect(phoneFaults()).toEqual([]);

  await visit('open-gallery', 'Gallery');
  await visit('gallery-meal', 'Edit meal');
  await visit('meal-delete', 'Edit meal');
  await answerAlert('Cancel');
  const database = await opening.mock.results[0].value;
  const [meal] = await readAllMeals(database);
  await keepEdits(database, [{ ...meal, note: 'With pudding' }]);
  fireEvent.changeText(screen.getByTestId('meal-note'), 'Lunch');
  await press('meal-save');
  await visit('open-bulk-add', 'Add photos');
  await visit('bulk-choose', 'Choose photos');
  for (let screens = 3; screens > 0; screens--) await press('page-back');

  await visit('open-exchange', 'Export/Import');
  await press('page-back');
  await visit('open-settings', 'Settings');
  await visit('open-conflicts', /edits/i);
  expect(marks('conflict')).toHaveLength(1);
  await press('page-back');
  await visit('open-about', 'About');
});
