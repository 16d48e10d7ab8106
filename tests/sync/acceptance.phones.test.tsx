import { fireEvent, waitFor } from '@testing-library/react-native';
import { NOON } from '../meals/support';
import { phone } from '../photos/fake-media-library';
import { openApps, returnToApp } from './support/app';
import { startFakeDrive } from './support/fake-drive';
import { createMemoryCloud } from './support/memory-cloud';

jest.mock('@/features/sync/cloud/cloud.platform', () => ({ findPersonalCloud: jest.fn() }));

const NOTE = 'Crème brûlée 🍮';

const logMeal = async (app) => {
  phone.reset();
  phone.add(NOON + 60_000);
  await app.open('MealEditor', { time: NOON });
  fireEvent.press(await app.findByTestId('photo-option'));
  fireEvent.changeText(app.getByTestId('meal-note'), NOTE);
  fireEvent.changeText(app.getByTestId('meal-carbs'), '45');
  await app.save();
};

const waitForState = (app, syncState) =>
  waitFor(async () => expect(await app.entries()).toMatchObject([{ note: NOTE, syncState }]));

const expectMealWithoutPhoto = async (app) => {
  await waitForState(app, 'synced');
  // The second device's library has another photo under the same id.
  phone.reset();
  phone.add(NOON - 86_400_000);
  await app.open('MealEditor', { mealId: (await app.entries())[0].id });
  await app.findByText('Photo not on this device');
  expect(app.getByTestId('meal-note')).toHaveDisplayValue(NOTE);
  expect(app.getByTestId('meal-carbs')).toHaveDisplayValue('45');
  expect(app.health.carbs).toEqual([]);
};

test('Acceptance 8: a note made on one device appears on another, over the stand-in', async () => {
  const cloud = { name: 'iCloud', folder: createMemoryCloud().folder };
  const [a, b] = await openApps([cloud, cloud]);
  await logMeal(a);
  await waitForState(a, 'synced');
  await returnToApp();
  await expectMealWithoutPhoto(b);
});

describe('through the Drive client', () => {
  let drive;
  beforeEach(async () => {
    drive = await startFakeDrive();
  });
  afterEach(() => drive.close());

  test('Acceptance 8: a note made on one device appears on another, whatever Drive does on the way', async () => {
    const [a, b] = await openApps([0, 1].map(() => ({ name: 'Google Drive', folder: drive.connect() })));
    await a.findByText('Synced with Google Drive');
    await b.findByText('Synced with Google Drive');

    drive.validToken = 'token-2';
    drive.refuseNext('POST', 403, 'storageQuotaExceeded');
    await logMeal(a);
    await a.findByText('Google Drive storage is full');
    await waitForState(a, 'pending');

    drive.refuseNext('POST', 403, 'userRateLimitExceeded');
    drive.refuseNext('POST', 429, 'rateLimitExceeded');
    drive.refuseNext('PUT', 503, 'backendError');
    drive.dropNextReply('PUT');
    while (drive.faultsLeft()) await a.press('Sync now');
    await a.press('Sync now');
    await waitForState(a, 'synced');
    // The file whose reply was lost is found, not written again.
    expect(drive.files.size).toBe(1);

    await b.press('Sync now');
    await expectMealWithoutPhoto(b);
  });
});
