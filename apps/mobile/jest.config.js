/** Name prefixes of the packages that are published as ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
    '@?expo',
    '@?react-native',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    'immer',
    'react-redux',
    'standard-navigation',
]

const sharedConfig = {
    setupFilesAfterEnv: ['<rootDir>/src/test/jestSetup.ts'],
    clearMocks: true,
    transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
        // Babel itself loads these.
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
}

module.exports = {
    // With an empty cache, the first test also transforms React Native.
    testTimeout: 120_000,
    // Without a limit a worker reaches 2 GB, and then exceeds Jest's exit timeout of 500 ms.
    workerIdleMemoryLimit: '700MB',
    projects: [
        {
            ...sharedConfig,
            preset: 'jest-expo/android',
            testMatch: ['**/*.test.ts?(x)', '!**/*.ios.test.ts?(x)'],
        },
        {
            ...sharedConfig,
            preset: 'jest-expo/ios',
            testMatch: ['**/*.ios.test.ts?(x)'],
        },
    ],
}
