const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation|d3-|internmap';

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  roots: ['<rootDir>/tests'],
  testEnvironment: '<rootDir>/tests/support/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { ...require(`jest-expo/${platform}/jest-preset`).transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/react-native-reanimated/plugin/'],
});

// Tests run under the iOS preset; `.android.test` files under Android's, and `.phones.test` files under both.
module.exports = {
  projects: [
    project('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    project('android', ['**/*.{android,phones}.test.{ts,tsx}']),
  ],
  testTimeout: 60_000,
};
