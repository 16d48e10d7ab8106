import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { keepEdits } from '@/features/sync/conflicts.repository';
import { migrateSync } from '@/features/sync/sync.schema';
import { version } from '../../package.json';
import { content, NOON } from '../meals/support';
import { answerAlert, openAlert } from '../support/alerts';
import { openApps, returnToApp } from '../sync/support/app';
import { createMemoryCloud } from '../sync/support/memory-cloud';

jest.mock('@/features/sync/cloud/cloud.platform', () => ({ findPersonalCloud: jest.fn() }));

const SYNC_OFF = 'Sync off — notes stay on this device';

let cloud;
beforeEach(() => {
  cloud = createMemoryCloud();
  NetInfo.addEventListener.mockClear();
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
});

const withLunch = ({ service }) => service.save('lunch', content());
const open = async (options = {}) =>
  (await openApps([{ name: 'iCloud', folder: cloud.folder }], { prepare: withLunch, ...options }))[0];
const setConnected = (isConnected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected });
  return act(async () => NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear({ isConnected })));
};

describe('sync', () => {
  test('runs unasked after launch, and shows when it last did', async () => {
    const app = await open();
    await app.findByText('Not synced yet 1 change waiting');
    await app.findByText('Synced with iCloud');
    await app.findByText(/^Last synced \w{3} \d+ \w{3} \d{4}, \d\d:\d\d$/);
    expect(cloud.files.size).toBe(1);
  });

  test('touches no cloud before the privacy notice is read', async () => {
    const status = jest.spyOn(cloud.folder, 'status');
    const app = await open({ onboardingDone: false });
    await returnToApp();
    await app.findByText('1 meal');
    expect(status).not.toHaveBeenCalled();
    await act(() => app.preferences.set('onboardingDone', true));
    await returnToApp();
    await app.findByText('Synced with iCloud');
  });

  test('is off when signed out', async () => {
    cloud.account = null;
    const app = await open();
    await app.findByText(SYNC_OFF);
    expect(app.getByText(/Sign in to iCloud/)).toBeOnTheScreen();
    expect(cloud.files.size).toBe(0);
  });

  test('stops at the switch, and catches up when switched on', async () => {
    const app = await open();
    await app.findByText('Synced with iCloud');
    fireEvent(app.getByRole('switch'), 'valueChange', false);
    await app.findByText(SYNC_OFF);
    await app.open('MealEditor', { time: NOON });
    fireEvent.changeText(await app.findByTestId('meal-note'), 'Private');
    await app.save();
    expect([...cloud.files.values()].join()).not.toContain('Private');
    fireEvent(app.getByRole('switch'), 'valueChange', true);
    await app.findByText('Synced with iCloud');
    expect([...cloud.files.values()].join()).toContain('Private');
  });

  test("waits offline, and resumes on reconnect without NetInfo's probe", async () => {
    const app = await open();
    await app.findByText('Synced with iCloud');
    await setConnected(false);
    cloud.files.clear();
    await app.press('Sync now');
    await app.findByText('Offline — sync resumes when you reconnect');
    await setConnected(true);
    await act(() => new Promise(setImmediate));
    expect(cloud.files.size).toBe(1);
    expect(NetInfo.configure.mock.calls.map(([{ reachabilityShouldRun }]) => reachabilityShouldRun())).toEqual([false]);
  });

  test('asks before it uploads to a different account', async () => {
    const app = await open();
    await app.findByText('Synced with iCloud');
    cloud.account = 'second';
    cloud.files.clear();
    await returnToApp();
    await app.findByText(/This is a different iCloud account/);
    expect(cloud.files.size).toBe(0);
    await app.press('Use this account');
    await app.findByText('Synced with iCloud');
    expect(cloud.files.size).toBe(1);
  });

  test('says when a file needs a newer app', async () => {
    cloud.files.set('newer', '{"format":2}');
    await (await open()).findByText(/Another device uses a newer version/);
  });
});

describe('conflicting edits', () => {
  const withConflict = async (device) => {
    await withLunch(device);
    await migrateSync(device.database);
    await keepEdits(device.database, [{ ...(await device.entries())[0], note: 'Lunch, with pudding', carbsG: 70 }]);
  };

  test.each([
    ['Restore', 'Lunch, with pudding', 70],
    ['Drop', 'Lunch', 45],
  ])('%s leaves "%s"', async (choice, note, grams) => {
    const app = await open({ prepare: withConflict });
    await app.press(/1 edit kept/);
    expect(await app.findByTestId('conflict')).toHaveTextContent(/Lunch, with pudding.*70 g.*In useLunch.*45 g/s);
    await app.press(choice);
    await answerAlert(choice);
    await app.findByText('No conflicting edits');
    expect(await app.entries()).toMatchObject([{ note }]);
    expect(app.health.carbs).toMatchObject([{ grams }]);
  });

  test('"Delete all app notes" gives the count, then deletes meals, kept edits, carbs and the cloud copy', async () => {
    const app = await open({ prepare: withConflict });
    await app.findByText('Synced with iCloud');
    await app.press(/Delete all app notes/);
    expect(openAlert().title).toBe('Delete 1 meal and 1 kept edit?');
    await answerAlert('Delete all');
    await app.findByText('There are no notes');
    expect(app.queryByTestId('open-conflicts')).toBeNull();
    expect(app.health.carbs).toEqual([]);
    await waitFor(() => expect([...cloud.files.values()].join()).toContain('"meal":null'));
    expect([...cloud.files.values()].join()).not.toContain('Lunch');
  });
});

test('a failed delete is shown, and the meals stay', async () => {
  const app = await open({ onboardingDone: false });
  await app.press(/Delete all app notes/);
  jest.spyOn(app.database, 'transaction').mockRejectedValueOnce(new Error('The disk is full.'));
  await answerAlert('Delete all');
  await app.findByText('The notes could not be deleted. The disk is full.');
  expect(await app.entries()).toMatchObject([{ deleted: false }]);
});

test('the health row opens the system settings, and the foot gives the version', async () => {
  const app = await open();
  const openSettings = jest.spyOn(app.health, 'openSettings');
  await app.press(/Health access/);
  await app.findByText('Synced with iCloud');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(app.getByTestId('app-version')).toHaveTextContent(`Glucose Timeline ${version}`);
});
