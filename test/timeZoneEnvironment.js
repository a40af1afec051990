const { TestEnvironment } = require('jest-environment-node');

/** Exposes `setTimeZone` to tests, whose own `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    this.global.getTimeZone = () => process.env.TZ;
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};

const DEFAULT_TIME_ZONE = 'Europe/London';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}
