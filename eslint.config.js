import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const ABSENT_FROM_HERMES = 'This API is absent from Hermes, the JavaScript engine on the phone.';
const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: ABSENT_FROM_HERMES }));

const PHONE_SYNTAX = [
  {
    selector: 'MemberExpression[object.name="router"][property.name="push"]',
    message: 'Use router.navigate; push stacks the screen twice on a double tap.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: ABSENT_FROM_HERMES },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Read the time from the Clock service, or take it as an argument.',
  },
  {
    selector: 'MemberExpression[object.name="Date"][property.name="now"]',
    message: 'Read the time from the Clock service, or take it as an argument.',
  },
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
    message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', '**/i18n/locales']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['packages/core/src/**', 'apps/mobile/src/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/adapters/systemClock.ts'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'window', 'document'],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>; the root adds 2 MB.',
        },
        ...['zod', 'zod/mini', '@hookform/resolvers/zod'].map((name) => ({
          name,
          message: 'Use zod/v3 and standardSchemaResolver; Zod 4 adds over 1 MB of locales.',
        })),
      ],
    },
  },
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [lingui.configs['flat/recommended']],
  },
  {
    files: [...TEST_FILES, '**/*.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
