/** Packages that ship ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
    '@expo',
    '@react-native',
    'expo',
    'gifted-charts-core',
    'kdbush',
    'react-native',
    'standard-navigation',
    'supercluster',
    'uuid',
]

function createProject(platform) {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        roots: ['<rootDir>/src'],
        testMatch: ['**/__tests__/**/*.test.tsx'],
        setupFilesAfterEnv: ['<rootDir>/src/test/jestSetup.ts'],
        // Node's Request and Response read their bodies through these.
        fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    }
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),
    // The first test of a file loads, and on a cold cache transforms, every route.
    testTimeout: 120_000,
}
