const DEFAULT_TIME_ZONE = "Europe/Lisbon";

/**
 * Extends a Jest environment with the global `setTimeZone(name)`, reset before each test. A test
 * cannot set `process.env.TZ` itself, because Jest gives it only a copy of the environment.
 */
module.exports = function addTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = DEFAULT_TIME_ZONE;
      this.global.setTimeZone = (name) => {
        process.env.TZ = name;
      };
    }

    handleTestEvent(event) {
      if (event.name === "test_start") {
        process.env.TZ = DEFAULT_TIME_ZONE;
      }
    }
  };
};
