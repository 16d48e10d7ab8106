import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { waitFor } from '@testing-library/react-native';
import { createDriveFolder } from '@/features/sync/cloud/drive-folder';
import { createGoogleAccount } from '@/features/sync/cloud/google-account.android';
import { content } from '../meals/support';
import { openApps, returnToApp } from '../sync/support/app';
import { startFakeDrive } from '../sync/support/fake-drive';

jest.mock('@/features/sync/cloud/cloud.platform', () => ({ findPersonalCloud: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));

const SYNC_OFF = 'Sync off — notes stay on this device';
const SYNCED = 'Synced with Google Drive';

let drive, person, app;

// The library's calls, as its Java source answers them.
const fakeGoogle = () => {
  let current = null;
  let scopes = [];
  let cachedToken = null;
  Object.assign(GoogleSignin, {
    configure: jest.fn((options) => ({ scopes } = options)),
    hasPlayServices: jest.fn(async () => true),
    getCurrentUser: () => current,
    signOut: async () => (current = null),
    async signIn() {
      if (!person.email) return { type: 'cancelled', data: null };
      current = { user: { email: person.email }, scopes: person.allowsDrive ? scopes : [] };
      return { type: 'success', data: current };
    },
    getTokens: jest.fn(async () => ({ accessToken: (cachedToken ??= drive.validToken) })),
    clearCachedAccessToken: async () => (cachedToken = null),
  });
};

beforeEach(async () => {
  drive = await startFakeDrive();
  person = { email: 'first@example.com', allowsDrive: true };
  fakeGoogle();
  const account = createGoogleAccount();
  const cloud = { name: 'Google Drive', folder: createDriveFolder(drive.url, account), signIn: account };
  [app] = await openApps([cloud], { prepare: ({ service }) => service.save('lunch', content()) });
});
afterEach(() => drive.close());

const connect = async (expected = SYNCED) => {
  await app.press('Connect Google Drive');
  await app.findByText(expected);
};

test('Google is not used until the person connects, and then only for the app-data folder', async () => {
  await returnToApp();
  await app.findByText(SYNC_OFF);
  expect(GoogleSignin.configure).not.toHaveBeenCalled();
  await connect();
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: ['https://www.googleapis.com/auth/drive.appdata'] });
  expect(drive.files.size).toBe(1);
  expect(Buffer.from(app.engine.export()).includes(drive.validToken)).toBe(false);
});

describe('the offer of Drive on the timeline', () => {
  const answer = async (button) => {
    await app.open('Timeline');
    await app.findByText(/Your meals are only on this phone/);
    await app.press(button);
    await waitFor(() => expect(app.preferences.values.getState().syncEnabled).toBe(button === 'Connect'));
    await returnToApp();
    expect(app.queryByTestId('sync-offer')).toBeNull();
  };

  test('connects, and uploads the first meal', async () => {
    await answer('Connect');
    await waitFor(() => expect(drive.files.size).toBe(1));
  });

  test('is made once, and declining never calls Google', async () => {
    await answer('Dismiss');
    expect(GoogleSignin.configure).not.toHaveBeenCalled();
  });
});

test('cancelling leaves sync off', async () => {
  person.email = null;
  await connect(SYNC_OFF);
  expect(drive.requests).toEqual([]);
});

test('a phone without Play services says so', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));
  await connect(/needs Google Play services.*notes are safe/);
});

test('signing in without allowing Drive is lost access', async () => {
  person.allowsDrive = false;
  await connect('Access to Google Drive was lost');
  expect(drive.requests).toEqual([]);
});

test('disconnecting keeps the notes, and another account is asked about by name', async () => {
  await connect();
  await app.press('Disconnect');
  await app.findByText(SYNC_OFF);
  expect([GoogleSignin.getCurrentUser(), drive.files.size, await app.service.count()]).toEqual([null, 1, 1]);
  drive.files.clear();
  person.email = 'second@example.com';
  await connect(/different Google Drive account \(second@example\.com\)/);
  expect(drive.files.size).toBe(0);
});

test("withdrawn access is named, and Google's consent screen is not opened again until the person connects", async () => {
  await connect();
  GoogleSignin.getTokens.mockClear();
  GoogleSignin.getTokens.mockRejectedValueOnce(
    new Error('Failed authentication recovery attempt, probably user-rejected.'),
  );
  await returnToApp();
  await app.findByText('Access to Google Drive was lost');
  await returnToApp();
  await app.findByText('Access to Google Drive was lost');
  expect(GoogleSignin.getTokens).toHaveBeenCalledTimes(1);
  await connect();
});

test('a token that cannot be fetched is not lost access', async () => {
  await connect();
  GoogleSignin.getTokens.mockRejectedValueOnce(new Error('NetworkError'));
  await app.press('Sync now');
  await app.findByText('Google Drive is not answering');
  await app.press('Sync now');
  await app.findByText(SYNCED);
});
