const LOGIC_TESTS =
    '__tests__/(dev|dsp|engine|models|scripts|services/(data|local)|utils)/'
const RECORDING_TESTS = '__tests__/recordings/'

// These packages publish untranspiled ES modules.
const transformIgnorePatterns = [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|@sayem314|@reduxjs|immer|react-redux|react-error-boundary|color|d3-|image-dimensions|internmap|uuid))',
]

const transform = { '\\.(mjs|[jt]sx?)$': 'babel-jest' }

module.exports = {
    testTimeout: 30000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testRegex: `${LOGIC_TESTS}.*\\.test\\.ts$`,
            // A lookup of `Math` through the sandbox's global object dominates signal-processing loops.
            sandboxInjectedGlobals: ['Math'],
            transform,
            transformIgnorePatterns,
        },
        {
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testEnvironment: '@shopify/react-native-skia/jestEnv.js',
            testEnvironmentOptions: {
                customExportConditions: ['require', 'react-native'],
            },
            testRegex: '__tests__/.*\\.test\\.tsx?$',
            testPathIgnorePatterns: [
                'node_modules',
                LOGIC_TESTS,
                RECORDING_TESTS,
            ],
            sandboxInjectedGlobals: ['Math'],
            fakeTimers: { enableGlobally: true },
            resolver: 'react-native-reanimated/jest/resolver.js',
            setupFiles: [
                'react-native-gesture-handler/jestSetup.js',
                '@shopify/react-native-skia/jestSetup.js',
            ],
            setupFilesAfterEnv: ['./test/jest-setup.js'],
            transform: {
                ...transform,
                '\\.ttf$':
                    '@react-native/jest-preset/jest/assetFileTransformer.js',
            },
            transformIgnorePatterns,
        },
    ],
}
