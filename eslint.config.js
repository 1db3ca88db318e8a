const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'coverage', '**/.expo']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(txt|wav)$'] }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.ts', '{src,bench,dev,modules,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e'] },
            { target: './src/libs', from: './src/components' },
            { target: './src/utils', from: ['./src/components', './src/libs'] },
            { target: './src/types', from: ['./src/components', './src/libs', './src/utils'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Move this code to dev/.' }],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes implements it on Android only.' },
        { property: 'toSorted', message: 'Not every Hermes version implements it.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/NAME: the barrel adds 2.6 MB of bytecode.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{types,utils}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react*', '@react*', '@reduxjs/*', 'expo*'], allowTypeImports: true },
          ],
        },
      ],
    },
  },
]);
