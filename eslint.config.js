import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'app/src/testing/**', '**/testing/**'];
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'platform', 'constants', 'config'];
const SERVER_LAYERS = ['routes', 'services', 'db'];
const NOT_ON_HERMES = 'Hermes does not have this.';

/** No layer imports from one that is listed before it. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  }));
}

function banImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const lateZod = {
  regex: '(^zod|/schemas/)',
  allowTypeImports: true,
  message: 'zod is too large for the first screen. In the app, only services/validation/schemas.ts imports it.',
};
const barrels = { regex: '^(@expo/vector-icons|@expo-google-fonts/[a-z-]+)$', message: 'Import one icon set or font weight.' };

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'screenshots/', 'app/android/', 'app/ios/'] },
  expo,
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)) },
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } }, react: { version: '19.2' } },
    rules: {
      // The type checker covers these, and each of them parses every dependency.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'domain', from: ['app', 'server'] },
            { target: 'app/src', from: 'server' },
            { target: 'server/src', from: 'app' },
            ...oneWay('app/src', APP_LAYERS),
            ...oneWay('server/src', SERVER_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,domain}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_ON_HERMES },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use askToConfirm or a toast.' },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      ...banImports({ regex: '^(?!\\.|big\\.js$|zod$)', message: 'domain has no React and no I/O.' }),
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'domain has no clock of its own.' },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'domain has no clock of its own.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/services/validation/schemas.ts', 'app/src/constants/theme.ts'],
    rules: {
      ...banImports(lateZod, barrels),
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours belong in constants/theme.ts.' },
      ],
    },
  },
  {
    files: ['app/src/services/{sync,api}/**'],
    ignores: TESTS,
    rules: banImports(lateZod, { regex: '^(react|react-native|expo.*)$', message: 'The sync code also runs in Node.' }),
  },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' } },
);
