const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds a setTimeZone global. Inside a test, process.env is a copy that Date does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
