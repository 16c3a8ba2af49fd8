const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone`. A test's `process.env` is a copy, so assigning `TZ` there has no
 * effect on `Date`. The default zone is restored after each test.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
