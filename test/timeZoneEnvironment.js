const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the zone that its `@time-zone` docblock pragma names. A test cannot set TZ
 * itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
