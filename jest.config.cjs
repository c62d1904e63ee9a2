// Screens and device code, under both phone presets. The rules and the server use node:test.
const SHIPPED_AS_SOURCE = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@shopify',
];

process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
