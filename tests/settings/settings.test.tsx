import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { keepEdits } from '@/features/sync/conflicts.repository';
import { migrateSync } from '@/features/sync/sync.schema';
import { version } from '../../package.json';
import { content, fillStorageOnce, NOON } from '../meals/support';
import { answerAlert, openAlert } from '../support/alerts';
import { openApps, returnToApp } from '../sync/support/app';
import { openSyncedDevice } from '../sync/support/device';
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

const openSynced = async (options = {}) => {
  const app = await open(options);
  await returnToApp();
  await app.findByText('Synced with iCloud');
  return app;
};

const askToDeleteAll = async (app) => {
  await app.press(/Delete all app notes/);
  await waitFor(() => expect(openAlert()).toBeDefined());
  return openAlert();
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
    const app = await openSynced();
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
    const app = await openSynced();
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
    const app = await openSynced();
    cloud.account = 'second';
    cloud.files.clear();
    await returnToApp();
    await app.findByText(/This is a different iCloud account/);
    expect(cloud.files.size).toBe(0);
    await app.press('Use this account');
    await app.findByText('Synced with iCloud');
    expect(cloud.files.size).toBe(1);
  });

  test('counts what it set aside, and leads to the meal', async () => {
    cloud.files.set('odd', '{"format":1,"entries":[{},7]}');
    const app = await open({ prepare: ({ service }) => service.save('odd', content({ carbsG: 900 })) });
    await returnToApp();
    await app.findByText(/^Set aside 2 damaged meals in your cloud storage/);
    await app.findByText(/^Set aside 1 damaged meal on this device/);
    await app.press('Open the damaged meal');
    expect(await app.findByTestId('meal-carbs')).toHaveDisplayValue('900');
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

  test('Restore swaps the two, and Drop then leaves the restored one', async () => {
    const app = await open({ prepare: withConflict });
    const shows = (text) => waitFor(() => expect(app.getByTestId('conflict')).toHaveTextContent(text));
    await app.press(/1 edit kept/);
    await shows(/Lunch, with pudding.*70 g.*In useLunch.*45 g/s);
    await app.press('Restore');
    await answerAlert('Restore');
    await shows(/Lunch.*45 g.*In useLunch, with pudding.*70 g/s);
    await app.press('Drop');
    await answerAlert('Drop');
    await app.findByText('No conflicting edits');
    expect(await app.entries()).toMatchObject([{ note: 'Lunch, with pudding' }]);
    expect(app.health.carbs).toMatchObject([{ grams: 70 }]);
    await app.press('Back');
    await app.findByText('1 meal');
  });

  test('"Delete all app notes" gives the count, then deletes meals, kept edits, carbs and the cloud copy', async () => {
    const app = await openSynced({ prepare: withConflict });
    expect((await askToDeleteAll(app)).title).toBe('Delete 1 meal and 1 kept edit?');
    await answerAlert('Delete all');
    await app.findByText('There are no notes');
    expect(app.queryByTestId('open-conflicts')).toBeNull();
    expect(app.health.carbs).toEqual([]);
    await waitFor(() => expect([...cloud.files.values()].join()).toContain('"meal":null'));
    expect([...cloud.files.values()].join()).not.toContain('Lunch');
  });
});

describe('"Delete all app notes"', () => {
  test('syncs first, so that it counts and deletes a meal which had not arrived', async () => {
    const app = await openSynced();
    const tablet = await openSyncedDevice(cloud.folder);
    await tablet.write('tea', 'Tea');
    await tablet.sync();
    expect(await askToDeleteAll(app)).toMatchObject({
      title: 'Delete 2 meals?',
      detail: expect.stringMatching(/all synced devices.*go too/s),
    });
    await answerAlert('Delete all');
    await app.findByText('There are no notes');
    await tablet.sync();
    expect(await tablet.notes()).toEqual({});
  });

  test.each([
    ['offline', () => setConnected(false), /iCloud cannot be reached just now/, 'all synced devices'],
    [
      'with sync off',
      (app) => act(() => app.preferences.set('syncEnabled', false)),
      /Sync is off, so the copies/,
      'all synced devices',
    ],
    ['with carb access off', (app) => (app.health.refuseWrites = true), /cannot reach its carbs/, 'go too'],
    ['beside a damaged file', () => cloud.files.set('odd', '{'), /cannot be read just now, and will stay/, 'reached'],
  ])('%s says what it cannot reach', async (_, cutOff, warning, untrue) => {
    const app = await openSynced();
    await cutOff(app);
    const { detail } = await askToDeleteAll(app);
    expect(detail).toMatch(warning);
    expect(detail).not.toContain(untrue);
  });

  test('shows a failure, and the meals stay', async () => {
    const app = await openSynced();
    await askToDeleteAll(app);
    fillStorageOnce(app);
    await answerAlert('Delete all');
    await app.findByText(/^The deletion did not finish. This device’s storage is full/);
    expect(await app.entries()).toMatchObject([{ deleted: false }]);
  });
});

test('the health row opens the system settings, and the foot gives the version', async () => {
  const app = await open();
  const openSettings = jest.spyOn(app.health, 'openSettings');
  await app.press(/Health access/);
  await app.findByText('Synced with iCloud');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(app.getByTestId('app-version')).toHaveTextContent(`Glucose Timeline ${version}`);
});
