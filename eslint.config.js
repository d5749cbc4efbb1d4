const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

const LAYERS = ['app', 'src/modules', 'src/data', 'src/db', 'src/domain']
const FEATURE_MODULES = [
    'auth',
    'dayLogs',
    'ghosts',
    'hikes',
    'history',
    'map',
    'people',
    'resume',
    'settings',
    'sync',
    'transfer',
]

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports follow the order ${LAYERS.join(' -> ')}.`,
}))

const moduleZones = ['core', ...FEATURE_MODULES].map((moduleName) => ({
    target: `src/modules/${moduleName}`,
    from: 'src/modules',
    except: [...new Set(['./core', `./${moduleName}`])],
    message: 'Feature modules share code through core, data or domain.',
}))

const entryPointZones = [
    {
        target: ['index.tsx', 'app', 'src'],
        from: ['dev', 'src/test'],
        message: 'Product code must not import development or test code.',
    },
    {
        target: [...LAYERS, 'src/AppRoot.tsx', 'dev'],
        from: 'src/adapters/native',
        message: 'Only index.tsx imports the native adapters.',
    },
]

module.exports = defineConfig([
    { ignores: ['**/dist', '**/.expo', '.output', 'android', 'ios', 'server', 'src/data/api/generated'] },
    expoConfig,
    { settings: { 'import/resolver': { typescript: true } } },
    {
        files: ['index.tsx', '{app,src,dev}/**/*.{ts,tsx}'],
        ignores: ['**/__tests__/**', 'src/test/**'],
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, ...moduleZones, ...entryPointZones] }],
        },
    },
])
