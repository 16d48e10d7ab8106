import { install, launch, marks, NOW, press, pressButton, today } from './support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { phone as photoLibrary } from '../photos/fake-media-library';
import { answerAlert } from '../support/alerts';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const MIDNIGHT = today('00:00');
const DATA = {
  sensor: range(MIDNIGHT - 2 * DAY, NOW, 5 * MINUTE),
  'meter-only': range(MIDNIGHT - 2 * DAY, NOW, 7 * HOUR),
  partial: [0, 1, 2].flatMap((back) => range(0, 2 * HOUR, 5 * MINUTE).map((time) => MIDNIGHT - back * DAY + time)),
  no: [],
};

test.each(Object.keys(DATA))('each view is sound with %s data', async (kind) => {
  for (const time of DATA[kind]) health.addReading(time, 140 + 90 * Math.sin(time / HOUR));
  health.addRun(today('01:00'), today('01:30'));
  health.addSteps(today('01:00'), today('01:30'), 4000);
  await launch();
  for (const [view, mark] of Object.entries({ day: /curve-run|meter-dot/, week: /week-whisker/, month: /month-bar/ })) {
    await press(`view-${view}`);
    expect(marks(mark).length > 0).toBe(kind !== 'no');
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
  await press('page-back');
  await visit('open-bulk-add', 'Add photos');
  await visit('bulk-choose', 'Choose photos');
  for (let screens = 3; screens > 0; screens--) await press('page-back');

  await visit('open-exchange', 'Export/Import');
  await press('page-back');
  await visit('open-settings', 'Settings');
  await visit('open-about', 'About');
});
