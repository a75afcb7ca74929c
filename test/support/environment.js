const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/London';

// A test's own `process.env` is a copy, so only the environment can change the time zone.
function setTimeZone(timeZone) {
    process.env.TZ = timeZone;
}

/** Adds a global `setTimeZone`, which lasts until the end of the test. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        setTimeZone(DEFAULT_TIME_ZONE);
        this.global.setTimeZone = setTimeZone;
    }

    handleTestEvent(event) {
        if (event.name === 'test_done') {
            setTimeZone(DEFAULT_TIME_ZONE);
        }
    }
};
