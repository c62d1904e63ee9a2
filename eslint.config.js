import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer of the app may import only the layers after it.
const APP_LAYERS = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'actions',
    'api',
    'store',
    'i18n',
    'lib',
    'theme',
    'constants',
    'config',
].map((layer) => `./src/${layer}`);

const zones = [
    ...APP_LAYERS.slice(1).map((target, index) => ({
        target,
        from: APP_LAYERS.slice(0, index + 1),
    })),
    { target: ['./src/screens', './src/components'], from: './src/api' },
    { target: './core', from: ['./src', './server'] },
    { target: './server', from: './src' },
    { target: './src', from: './server' },
];

// Node and Chromium have these, so no test would show that a phone's Hermes lacks them.
const NOT_IN_HERMES = [
    ...['toSorted', 'groupBy', 'withResolvers', 'isWellFormed', 'toWellFormed'].map((property) => ({
        property,
    })),
    ...['Segmenter', 'ListFormat', 'DisplayNames', 'RelativeTimeFormat', 'Locale'].map(
        (property) => ({ object: 'Intl', property }),
    ),
];
const NOT_SHIPPED = ['**/*.test.js', '**/*.samples.js', '**/testing/**'];

export default [
    { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
    ...expo,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            // With no type checker, this is what finds an import of a name that has gone.
            'import/named': 'error',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    {
        files: ['{server,scripts,e2e,bench,plugins}/**', 'core/**/*.test.js', '*.cjs'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['src/**/*.test.js', 'src/testing/**'],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ['src/**/*.js'],
        ignores: NOT_SHIPPED,
        rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
    },
    {
        files: ['core/**/*.js'],
        ignores: NOT_SHIPPED,
        rules: {
            'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now' },
                ...NOT_IN_HERMES,
            ],
        },
    },
];
