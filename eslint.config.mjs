import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**'];
const BROWSER_ONLY = ['**/*.web.*', 'src/components/RichText/page/**'];

const NOT_IN_HERMES = ['Locale', 'Segmenter', 'PluralRules', 'RelativeTimeFormat'].map(
  property => ({
    object: 'Intl',
    property,
    message: 'Hermes lacks it.',
  }),
);

export default defineConfig(
  { ignores: ['build', 'dist', 'test-results', 'android', 'ios', '**/*.generated.js'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // What runs on phones. Browser tests would not notice these.
    files: ['src/**', 'App.tsx'],
    ignores: [...BROWSER_ONLY, ...TESTS],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'window', 'navigator', 'location'],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: ['src/models/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
          ].join(),
          message: 'Rules take the time and randomness as arguments.',
        },
      ],
    },
  },
);
