import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20240122 });

// Each opened database is a new, real SQLite engine.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(() => jest.requireActual('./sqlite').openEngine()) }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID: () => randomUUID(),
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.', digitGroupingSeparator: ',' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true, timeZone: 'UTC' }],
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  // The library's mock forgets a shared value at each render.
  return { ...mock, useReducedMotion: () => true, useSharedValue: (first) => useState(mock.useSharedValue(first))[0] };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
