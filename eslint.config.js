const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEV_CODE = { regex: '(^|/)(dev|test|e2e|bench)/', message: 'The phone app ships without this code.' };
const DATE_FNS_ROOT = { regex: '^date-fns$', message: 'Import by function path to keep the bundle small.' };
const SERVICES = { regex: '/services/', message: 'Only entry points import services. Use useServices().' };
const REACT = { regex: '^(react$|react-native|@react-na)', message: 'This layer is independent of React.' };
const REDUX = { regex: 'redux|/store/', message: 'This layer is independent of the store.' };
const REPOSITORY = { regex: '/repository/', message: 'The domain layer does no I/O.' };
const UI = { regex: '/(components|hooks|navigation|screens|theme)/', message: 'This layer has no UI.' };

function restrictImports(files, patterns) {
    return {
        files,
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, DATE_FNS_ROOT, ...patterns] }] },
    };
}

const WEB_BRANCH = { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/.' };
const COLOR_LITERAL = {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Colours belong in src/theme/.',
};
const CLOCK_READ = {
    selector:
        'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
    message: 'The current time is a parameter in the domain layer.',
};

module.exports = [
    { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    {
        settings: { react: { version: 'detect' } },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'react/no-unescaped-entities': 'off',
            'react/prop-types': 'off',
        },
    },
    {
        files: ['src/**', 'index.js'],
        languageOptions: {
            globals: { clearTimeout: 'readonly', requestAnimationFrame: 'readonly', setTimeout: 'readonly' },
        },
        rules: {
            'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'URL', '__DEV__'],
            'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
        },
    },
    { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
    {
        files: ['src/domain/**'],
        rules: { 'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL, CLOCK_READ] },
    },
    restrictImports(['index.js'], []),
    restrictImports(['src/**'], [SERVICES]),
    restrictImports(['src/components/**'], [SERVICES, REDUX]),
    restrictImports(['src/store/**'], [SERVICES, UI]),
    restrictImports(['src/repository/**'], [SERVICES, UI, REACT, REDUX]),
    restrictImports(['src/domain/**', 'src/utils/**'], [SERVICES, UI, REACT, REDUX, REPOSITORY]),
    {
        files: ['*.config.js', '.prettierrc.js', 'scripts/**', 'dev/server/**', 'e2e/**', 'bench/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['dev/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
    {
        files: ['test/**'],
        languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
    },
];
