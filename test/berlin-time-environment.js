const { TestEnvironment } = require('jest-environment-node')

/** Runs a test file in a time zone with daylight saving. A test cannot set it: its `process.env` is a copy. */
module.exports = class BerlinTimeEnvironment extends TestEnvironment {
    async setup() {
        await super.setup()
        this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
        process.env.TZ = 'Europe/Berlin'
    }

    async teardown() {
        process.env.TZ = this.originalTimeZone
        await super.teardown()
    }
}
