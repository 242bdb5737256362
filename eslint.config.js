import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import playwright from 'eslint-plugin-playwright'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

const DEV_IMPORTS = {
    regex: '^@tapcrib/(dev|preview)|/dev/|^sql\\.js|^react-native-web',
    message: 'Only tests may import development code.',
}
const SERVER_IMPORTS = {
    regex: '^@tapcrib/server|\\.\\./server/',
    message: 'The phone app must not import the server.',
}
const MOBILE_IMPORTS = {
    regex: '^@tapcrib/mobile|\\.\\./mobile/',
    message: 'The server must not import the phone app.',
}
const NON_DOMAIN_IMPORTS = {
    regex: '^(?!\\.|yup$|date-fns)|/(apps|dev)/',
    message: 'The domain package imports no other workspace and does no I/O.',
}
const DATA_LAYER_IMPORTS = {
    regex: '^drizzle-orm|\\.\\./(db|services/device)/|/api/createApiClient',
    message: 'Screens and components use store hooks and services.',
    allowTypeImports: true,
}

const MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { property: 'formatToParts' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'DisplayNames' },
    { object: 'Intl', property: 'Segmenter' },
    { object: 'Intl', property: 'supportedValuesOf' },
    { object: 'crypto', property: 'randomUUID' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }))

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
        },
    }
}

export default defineConfig(
    globalIgnores([
        '**/{dist,coverage,.expo,.cache,.data,test-results}/',
        'apps/mobile/{android,ios}/',
    ]),
    eslint.configs.recommended,
    tseslint.configs.strictTypeChecked,
    sonarjs.configs.recommended,
    {
        languageOptions: {
            parserOptions: {
                projectService: true,
                tsconfigRootDir: import.meta.dirname,
            },
        },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true },
            ],
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true, allowNullish: false, allowAny: false },
            ],
            '@typescript-eslint/switch-exhaustiveness-check': [
                'error',
                { considerDefaultExhaustiveForUnions: true },
            ],
            // Aliases such as IsoDate document the format of a string.
            'sonarjs/redundant-type-aliases': 'off',
            // The compiler and typescript-eslint cover these rules.
            'sonarjs/deprecation': 'off',
            'sonarjs/different-types-comparison': 'off',
            'sonarjs/no-unused-vars': 'off',
        },
    },
    {
        files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            reactHooks.configs.flat.recommended,
        ],
        settings: { react: { version: 'detect' } },
        // ReactNode is a union type, so this rule reports most components.
        rules: { 'sonarjs/function-return-type': 'off' },
    },
    restrictImports(['packages/domain/src/**'], [NON_DOMAIN_IMPORTS]),
    restrictImports(['apps/server/src/**'], [DEV_IMPORTS, MOBILE_IMPORTS]),
    restrictImports(['apps/mobile/**'], [DEV_IMPORTS, SERVER_IMPORTS]),
    restrictImports(
        ['apps/mobile/src/{app,screens,components}/**'],
        [DEV_IMPORTS, SERVER_IMPORTS, DATA_LAYER_IMPORTS],
    ),
    {
        files: ['apps/mobile/src/**', 'packages/domain/src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
            'no-restricted-globals': [
                'error',
                { name: 'fetch', message: 'Use services.fetch.' },
            ],
        },
    },
    {
        // Drizzle's migrator is typed for one driver, but uses only their base class.
        files: ['apps/mobile/src/db/migrateDatabase.ts'],
        rules: {
            '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
        },
    },
    {
        files: [...TEST_FILES, '**/*.{js,mjs,cjs}'],
        extends: [tseslint.configs.disableTypeChecked],
        languageOptions: { globals: globals.node },
        rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    {
        files: ['**/{babel,jest,metro}.config.js'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['apps/mobile/**/*.test.{ts,tsx}'],
        extends: [
            jest.configs['flat/recommended'],
            testingLibrary.configs['flat/react'],
        ],
        settings: {
            'testing-library/custom-queries': 'off',
            'testing-library/custom-renders': 'off',
        },
        rules: {
            'react/prop-types': 'off',
            // fireEvent is asynchronous in React Native Testing Library.
            'testing-library/no-await-sync-events': 'off',
        },
    },
    {
        files: ['e2e/**/*.spec.ts'],
        extends: [playwright.configs['flat/recommended']],
        // It does not know expect.poll. playwright/expect-expect makes the same check.
        rules: { 'sonarjs/assertions-in-tests': 'off' },
    },
    prettier,
)
