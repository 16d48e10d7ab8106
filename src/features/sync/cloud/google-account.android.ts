import type * as GoogleLibrary from '@react-native-google-signin/google-signin';
import { ExplainedError, messageOf } from '@/lib/errors';
import { CloudFailure, type PersonalCloud } from './cloud.types';
import type { DriveAccount } from './drive-folder';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

// The library gives every token failure one code, so only its message tells these from a lost connection.
const NEEDS_THE_PERSON = /recovery|AccountNotPresent|BadAuthentication/i;

const NO_PLAY_SERVICES = 'Google Drive needs Google Play services. Install or update them, then try again.';
const NO_SIGN_IN = 'Google did not sign you in. Check the connection, then try again.';

const failWith = (reason: string) => (cause: unknown) => {
  throw new ExplainedError(`${reason} Your notes are safe on this device.`, { cause });
};

const google = () => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded on first use: it throws where it is not linked
  const { GoogleSignin }: typeof GoogleLibrary = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  return GoogleSignin;
};

/** The Google account that the person connected. Play services keeps its tokens; the app stores none. */
export const createGoogleAccount = (): DriveAccount & NonNullable<PersonalCloud['signIn']> => {
  // Asking for a token after access is withdrawn opens Google's consent screen. Once declined, it stays closed.
  let declined = false;

  return {
    async status() {
      const current = google().getCurrentUser();
      if (declined || !current?.scopes.includes(APP_DATA_SCOPE)) throw new CloudFailure('access-lost');
      return { account: current.user.email };
    },

    async token() {
      try {
        return (await google().getTokens()).accessToken;
      } catch (error) {
        declined = NEEDS_THE_PERSON.test(messageOf(error));
        throw new CloudFailure(declined ? 'access-lost' : 'unreachable');
      }
    },

    discard: async (token) => void (await google().clearCachedAccessToken(token)),

    async connect() {
      await google().hasPlayServices({ showPlayServicesUpdateDialog: true }).catch(failWith(NO_PLAY_SERVICES));
      // Without this, Google reuses the last account and its grants, and offers no choice.
      await google().signOut();
      const { type } = await google().signIn().catch(failWith(NO_SIGN_IN));
      declined = false;
      return type === 'success';
    },

    disconnect: async () => void (await google().signOut()),
  };
};
