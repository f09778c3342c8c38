import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**'];

const words = '/[A-Za-z]{2}/';
const textProps =
  '/^(accessibilityLabel|accessibilityHint|aria-label|alt|placeholder|title|subtitle|label|hint|message)$/';
const untranslatedText = [
  `JSXText[value=${words}]`,
  `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=${words}]`,
  `JSXAttribute[name.name=${textProps}] > Literal[value=${words}]`,
].map((selector) => ({ selector, message: 'Text that people read goes through i18next.' }));

const typedBy = (files, project) => ({
  files,
  languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
});

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'test-results', '**/.expo', 'app/ios', 'app/android']),
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'], 'no-warning-comments': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['app/*.js'], languageOptions: { sourceType: 'commonjs' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // `async` with no `await` is how a function meets an interface that asks for a promise.
      '@typescript-eslint/require-await': 'off',
    },
  },
  typedBy(['**/*.{ts,tsx}'], 'tsconfig.lint.json'),
  typedBy(['app/**/*.{ts,tsx}'], 'app/tsconfig.lint.json'),
  typedBy(['app/worker/**/*.ts'], 'app/worker/tsconfig.json'),
  typedBy(['e2e/**/*.ts'], 'e2e/tsconfig.json'),
  typedBy(['bench/app/page/*.ts'], 'bench/app/page/tsconfig.json'),
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro bundles all that an index exports, used or not.
    files: ['{app,protocol}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/lexend'].map((name) => ({
          name,
          message: 'Import what you need by its own path.',
          allowTypeImports: true,
        })),
        {
          name: 'react-i18next',
          importNames: ['Trans', 'TransWithoutContext', 'IcuTrans', 'IcuTransWithoutContext'],
          message: 'app/metro.config.js leaves it out of the bundle. Use t().',
        },
        { name: 'react-native', importNames: ['Modal'], message: 'Use Overlay, which obeys the app lock.' },
      ],
    },
  },
  {
    files: ['app/src/components/common/Overlay.tsx', 'app/src/device/TopLayer.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  { files: ['app/**/*.tsx'], ignores: tests, rules: { 'no-restricted-syntax': ['error', ...untranslatedText] } },
  {
    files: ['app/src/stores/*.ts'],
    // These outlast a session on purpose.
    ignores: ['app/src/stores/{work,session,theme,destination,lock}Store.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportDeclaration[source.value="zustand"]', message: 'Use workStore, which signing out resets.' },
      ],
    },
  },
  {
    // Tests need no annotations, so their values may be untyped.
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
      // Fixtures that depend on no other are declared with an empty pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
