const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test's `process.env` is a copy, so only code outside its sandbox can change the time zone.
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
