import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MINUTE } from '@/lib/time/span';
import { phone } from '../photos/fake-media-library';
import { answerAlert, openAlert } from '../support/alerts';
import { openApps, returnToApp } from '../sync/support/app';
import { openSyncedDevice } from '../sync/support/device';
import { createMemoryCloud } from '../sync/support/memory-cloud';
import { content, fillStorageOnce, NOON } from './support';

jest.mock('@/features/sync/cloud/cloud.platform', () => ({ findPersonalCloud: jest.fn() }));

beforeEach(() => void phone.reset());

const openWithLunch = async (fields = {}, cloud = null) => {
  const [app] = await openApps([cloud], { prepare: ({ service }) => service.save('lunch', content(fields)) });
  await app.open('Timeline');
  return app;
};

const gone = (app, testID) => waitFor(() => expect(app.queryByTestId(testID)).not.toBeOnTheScreen());

describe('a new meal', () => {
  test('within 15 min of another shows that one, and opens it', async () => {
    const app = await openWithLunch();
    await app.open('MealEditor', { time: NOON + 15 * MINUTE });
    await app.findByText('A meal is already logged at 12:00: 45 g · Lunch');
    expect(app.getByTestId('meal-save')).toHaveTextContent('Save as another meal');
    await app.press('Open it');
    await app.findByDisplayValue('Lunch');
    fireEvent.changeText(app.getByTestId('meal-carbs'), '٦٠');
    await app.save();
    await waitFor(() => expect(app.health.carbs).toMatchObject([{ mealId: 'lunch', grams: 60 }]));
  });

  test('further off shows another only once it has the same photo', async () => {
    const app = await openWithLunch({ photoAssetId: phone.add(NOON), photoTakenAt: NOON });
    await app.open('MealEditor', { time: NOON - 16 * MINUTE });
    const photo = await app.findByTestId('photo-option');
    expect(app.queryByTestId('meal-twin')).toBeNull();
    fireEvent.press(photo);
    await app.findByText('This photo is already in the meal of Mon 22 Jan 2024, 12:00: 45 g · Lunch');
  });
});

describe('closing the editor after Save', () => {
  const saveTea = async (app) => {
    await app.open('MealEditor', { time: 0 });
    fireEvent.changeText(await app.findByTestId('meal-carbs'), '10');
    await app.press('Save');
  };

  test('is not needed while the health store is slow', async () => {
    const app = await openWithLunch();
    let answer;
    jest.spyOn(app.health, 'writeCarbs').mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await saveTea(app);
    await gone(app, 'meal-save');
    expect(await app.meals.count()).toBe(2);
    await act(async () => answer('late'));
  });

  const closeWhileSaving = async (beforeItEnds) => {
    const app = await openWithLunch();
    let free;
    void app.database.transaction(() => new Promise((resolve) => (free = resolve)));
    await saveTea(app);
    await app.findByText('Saving…');
    await app.press('Close');
    expect(app.UNSAFE_queryAllByType(ConfirmDialog)).toHaveLength(0);
    beforeItEnds(app);
    await act(async () => free());
    return app;
  };

  test('offers no Discard for a save that goes through', async () => {
    const app = await closeWhileSaving(() => {});
    await gone(app, 'meal-save');
    expect([openAlert(), await app.meals.count()]).toEqual([undefined, 2]);
  });

  test('discards one that failed', async () => {
    const app = await closeWhileSaving(fillStorageOnce);
    await answerAlert('Discard');
    await gone(app, 'meal-save');
    expect(await app.meals.count()).toBe(1);
  });
});

test('a failed delete has its own banner, which leads to the permissions and can be dismissed', async () => {
  const app = await openWithLunch();
  app.health.refuseWrites = true;
  const openSettings = jest.spyOn(app.health, 'openSettings');
  await app.open('MealEditor', { mealId: 'lunch' });
  await app.press('Delete');
  await answerAlert('Delete');
  await app.findByText('Deleted carbs are still in Health');
  await app.press('Permissions');
  await waitFor(() => expect(openAlert()?.detail).toContain('Carbohydrates'));
  await answerAlert('Open settings');
  await app.press('Dismiss');
  await gone(app, 'carbs-notice');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the timeline and the meal say that an edit lost', async () => {
  const cloud = createMemoryCloud();
  const app = await openWithLunch({}, { name: 'iCloud', folder: cloud.folder });
  await returnToApp();
  await waitFor(() => expect(cloud.files.size).toBe(1));
  const tablet = await openSyncedDevice(cloud.folder, { now: () => Date.now() + MINUTE });
  await tablet.sync();

  cloud.problem = 'unreachable';
  await app.open('MealEditor', { mealId: 'lunch' });
  fireEvent.changeText(await app.findByTestId('meal-carbs'), '80');
  await app.save();
  await tablet.write('lunch', 'Lunch, outside');
  cloud.problem = null;
  await tablet.sync();
  await returnToApp();

  await app.findByText('An edit of your meals lost to a later change');
  await app.open('MealEditor', { mealId: 'lunch' });
  await app.findByText('An edit of this meal lost to a later change. Kept: 80 g · Lunch');
  await app.press('Review');
  expect(await app.findByTestId('conflict')).toHaveTextContent(/80 g.*In useLunch, outside.*45 g/s);
});
