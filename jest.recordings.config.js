module.exports = {
    testEnvironment: 'node',
    testRegex: '__tests__/recordings/.*\\.test\\.ts$',
    testTimeout: 300000,
    globalSetup: './test/recordings/check-prerequisites.ts',
    sandboxInjectedGlobals: ['Math'],
    transform: { '\\.(mjs|js|ts)$': 'babel-jest' },
    // These packages publish untranspiled ES modules.
    transformIgnorePatterns: ['node_modules/(?!(@litertjs|d3-|internmap))'],
}
