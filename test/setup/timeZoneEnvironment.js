const { TestEnvironment } = require('jest-environment-node');

/** Exposes `setTimeZone`: a test only sees a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
