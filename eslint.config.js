import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoReactConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**', 'mobile/jest.*'];
const APP_FILES = ['mobile/**/*.{js,jsx}', 'dev/index.js', 'dev/app/**/*.{js,jsx}'];
const PORTABLE_FILES = ['packages/{domain,protocol,hub}/**/*.js'];
const WORKSPACES = ['domain', 'protocol', 'hub', 'device-kit', 'gateway', 'functions', 'mobile', 'dev'];
const NODE_MODULES = ['node:*', 'ws'];
const PLATFORM_MODULES = [...NODE_MODULES, 'react', 'react-native', 'expo', 'expo-*'];

// Code that works in the browser preview and in jest, but not on a phone.
const PHONE_RESTRICTIONS = [
    {
        selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
        message: 'Use accessibilityRole="adjustable": iOS gives role="slider" no trait.',
    },
    { selector: 'Property[key.name=/^skew[XY]$/]', message: 'Android ignores skew. Use SlantedView.' },
    { selector: 'Property[key.name=/^font(Weight|Style)$/]', message: 'Android needs a font family for each weight.' },
    {
        selector: 'MemberExpression[property.name="absoluteFillObject"]',
        message: 'React Native has only StyleSheet.absoluteFill.',
    },
    {
        selector:
            'MemberExpression[object.name="Intl"][computed=false]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
        message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
    },
    { selector: 'MemberExpression[object.name=/^(Buffer|crypto)$/]', message: 'Hermes has neither Buffer nor crypto.' },
];

/** Limits the production code in `directory` to `allowedWorkspaces`, so that imports point one way. */
function restrictImports(directory, allowedWorkspaces, forbiddenModules = []) {
    const forbiddenWorkspaces = WORKSPACES.filter((name) => !allowedWorkspaces.includes(name));
    const group = [...forbiddenWorkspaces.map((name) => `@ingle/${name}`), '../**/dev/**', ...forbiddenModules];
    return {
        files: [`${directory}/**/*.{js,jsx}`],
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
    };
}

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/', 'mobile/ios/', 'mobile/android/']),
    js.configs.recommended,
    { ignores: [...APP_FILES, ...PORTABLE_FILES], languageOptions: { globals: globals.nodeBuiltin } },
    { files: PORTABLE_FILES, languageOptions: { globals: globals['shared-node-browser'] } },
    {
        files: APP_FILES,
        extends: [expoReactConfig],
        // These rules parse every imported module; the bundle exports in CI check the same imports.
        rules: {
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
        settings: { 'import/ignore': ['node_modules'] },
    },
    { files: TEST_FILES, languageOptions: { globals: globals.node } },
    { basePath: 'mobile', files: [...TEST_FILES, 'jest.*'], languageOptions: { globals: globals.jest } },
    { files: ['e2e/**', 'benchmarks/**'], languageOptions: { globals: globals.browser } },
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['mobile/**/*.{js,jsx}', ...PORTABLE_FILES],
        ignores: TEST_FILES,
        rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS] },
    },
    restrictImports('packages/domain', [], PLATFORM_MODULES),
    restrictImports('packages/protocol', ['domain'], PLATFORM_MODULES),
    restrictImports('packages/hub', ['domain', 'protocol'], PLATFORM_MODULES),
    restrictImports('packages/device-kit', ['domain', 'protocol', 'device-kit']),
    restrictImports('functions', ['domain']),
    restrictImports('gateway', ['domain', 'protocol', 'hub', 'device-kit']),
    restrictImports('mobile', ['domain', 'protocol', 'hub'], NODE_MODULES),
]);
