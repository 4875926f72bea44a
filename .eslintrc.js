const BASE_LAYERS = ['types', 'models', 'utils']
const REACT_PACKAGES = ['react', 'react-*', '@react-*', '@shopify/*']

/** Restricts `directories` to importing the project layers in `allowedLayers`. */
function restrictImports(directories, allowedLayers, forbiddenPackages = []) {
    const layerGroup = [
        '@tonefall/*',
        '!@tonefall/services',
        '@tonefall/services/*',
        ...allowedLayers.map(layer => `!@tonefall/${layer}`),
    ]
    const patterns = [
        { group: ['../*'], message: 'Import through the @tonefall alias.' },
        {
            group: layerGroup,
            message: `Allowed layers: ${allowedLayers.join(', ')}.`,
        },
        ...forbiddenPackages.map(packageName => ({
            group: [packageName],
            message: 'This layer must not depend on React or React Native.',
        })),
    ]
    return {
        files: directories.map(directory => `src/${directory}/**`),
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    }
}

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:prettier/recommended'],
    plugins: ['i18next', 'simple-import-sort'],
    env: { es2022: true },
    ignorePatterns: ['build', 'coverage', 'android', 'ios', 'vendor', '!.*.js'],
    rules: {
        'no-bitwise': 'off',
        'no-void': 'off',
        'simple-import-sort/imports': 'error',
    },
    overrides: [
        {
            files: ['*.ts', '*.mts', '*.tsx'],
            parser: '@typescript-eslint/parser',
            rules: { '@typescript-eslint/no-explicit-any': 'error' },
        },
        {
            files: ['{src,dev,scripts,bench}/**/*.{ts,mts,tsx}'],
            rules: {
                '@typescript-eslint/explicit-function-return-type': [
                    'error',
                    { allowExpressions: true },
                ],
            },
        },
        {
            files: ['src/**'],
            rules: {
                'no-restricted-syntax': [
                    'error',
                    {
                        selector:
                            "ImportDeclaration[source.value='d3-array'] > ImportSpecifier[imported.name=/^(median|quantile)$/]",
                        message:
                            'It returns undefined on Hermes: use dsp/quantiles.',
                    },
                ],
                'no-restricted-globals': [
                    'error',
                    'document',
                    'window',
                    'navigator',
                    'fetch',
                ],
                'no-restricted-imports': [
                    'error',
                    {
                        patterns: [
                            {
                                group: ['../*'],
                                message: 'Import through the @tonefall alias.',
                            },
                            {
                                group: ['@tonefall/services/native'],
                                message:
                                    'Only index.js imports the native services.',
                            },
                        ],
                    },
                ],
            },
        },
        {
            files: ['src/**/*.tsx'],
            rules: {
                'i18next/no-literal-string': [
                    'error',
                    {
                        mode: 'jsx-only',
                        // Text without letters, and identifiers such as colour tokens and icon names.
                        words: {
                            exclude: [/^\P{L}*$/u, /^[a-z][\w-]*$/, 'Hz'],
                        },
                        'jsx-attributes': {
                            include: [
                                'label',
                                'title',
                                'message',
                                'description',
                                'placeholder',
                                '.*Label',
                                '.*Hint',
                            ],
                        },
                    },
                ],
            },
        },
        restrictImports(BASE_LAYERS, BASE_LAYERS),
        restrictImports(['dsp'], [...BASE_LAYERS, 'dsp'], REACT_PACKAGES),
        restrictImports(
            ['engine'],
            [...BASE_LAYERS, 'dsp', 'engine'],
            REACT_PACKAGES,
        ),
        restrictImports(['services/local'], [...BASE_LAYERS, 'services/local']),
        restrictImports(
            ['services/data'],
            [
                ...BASE_LAYERS,
                'dsp',
                'engine',
                'services/local',
                'services/data',
            ],
        ),
        restrictImports(
            ['services/native'],
            ['types', 'utils', 'services/native'],
        ),
        {
            files: ['dev/**', 'e2e/**'],
            env: { browser: true, node: true },
        },
        {
            files: ['__tests__/**', 'test/**'],
            env: { jest: true, node: true },
        },
        {
            files: ['__tests__/**'],
            rules: {
                'jest/expect-expect': [
                    'error',
                    { assertFunctionNames: ['expect', 'expect*'] },
                ],
                'jest/no-disabled-tests': 'error',
            },
        },
    ],
}
