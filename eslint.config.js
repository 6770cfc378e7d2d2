const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');

// Top to bottom. A layer may import only from those after it.
const layers = [
  'app',
  'src/features',
  'src/state',
  'src/ui',
  'src/db',
  'src/device',
  'src/lib',
  'src/i18n',
];
const upwardImports = layers.slice(1).map((layer, above) => ({
  target: layer,
  from: layers.slice(0, above + 1),
  message: 'Imports run only downward: see docs/architecture.md.',
}));

const missingOnPhones = 'Hermes lacks this on at least one phone platform.';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  prettier,
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: 'src/ui', from: 'src/db', message: 'The design system has no storage.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: missingOnPhones }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({
          property,
          message: missingOnPhones,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: missingOnPhones,
        })),
        { property: 'localeCompare', message: 'Too slow for long lists on Hermes.' },
        { object: 'Alert', property: 'alert', message: 'Does nothing on web. Use useConfirm.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: missingOnPhones },
      ],
    },
  },
]);
