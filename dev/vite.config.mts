import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

const extensions = [
    '.web.tsx',
    '.web.ts',
    '.web.js',
    '.tsx',
    '.ts',
    '.mjs',
    '.js',
    '.json',
]

/** Reanimated needs the closure metadata that the worklets Babel plugin adds, in the app and in its libraries. */
const workletsPlugin: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    transform: {
        filter: {
            id: /\.[jt]sx?$/,
            code: /react-native-reanimated|react-native-gesture-handler|['"]worklet['"]/,
        },
        async handler(code, filename) {
            const result = await transformAsync(code, {
                filename,
                babelrc: false,
                configFile: false,
                sourceMaps: true,
                parserOpts: {
                    plugins: filename.endsWith('.ts')
                        ? ['typescript']
                        : ['jsx', 'typescript'],
                },
                plugins: [
                    [
                        'react-native-worklets/plugin',
                        { omitNativeOnlyData: true },
                    ],
                ],
            })
            return { code: result?.code ?? code, map: result?.map }
        },
    },
}

export default defineConfig({
    root: `${import.meta.dirname}/preview`,
    plugins: [workletsPlugin],
    define: { global: 'globalThis', __DEV__: 'true' },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions,
        tsconfigPaths: true,
    },
    optimizeDeps: {
        rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
    },
    server: { host: '127.0.0.1', port: 5391, strictPort: true },
})
