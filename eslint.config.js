const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');

// Top to bottom. A layer may import only from those after it, so features cannot form a cycle.
const features = [
  'backup',
  'rounds',
  'trials',
  'caves',
  'makes',
  'makeDay',
  'milk',
  'wheels',
  'notes',
  'salt',
  'tasks',
];
const screens = [
  'app',
  'src/shell',
  ...features.map((name) => `src/features/${name}`),
  'src/frames',
];
const layers = [
  ...screens,
  'src/state',
  'src/ui',
  'src/actions',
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

const pastTheRules = 'Change records through an entity’s save or delete, with useChange.';
const boundaries = [
  {
    target: 'src/ui',
    from: ['src/actions', 'src/db'],
    message: 'The design system has no storage.',
  },
  { target: 'src/db', from: 'src/i18n', message: 'Wording belongs in src/actions or src/lib.' },
  { target: screens, from: 'src/actions/perform.ts', message: pastTheRules },
  {
    target: [...screens, 'src/state'],
    from: ['src/actions/put.ts', 'src/db/rowWrites.ts'],
    message: pastTheRules,
  },
];

const missingOnPhones = 'Hermes lacks this on at least one phone platform.';

const signDisplay = { selector: 'Property[key.name="signDisplay"]', message: missingOnPhones };
const sql = {
  selector: 'MemberExpression[object.name="session"][property.name=/^(all|first|count|run)$/]',
  message: 'SQL belongs in src/db.',
};
const strayText = {
  selector:
    'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal, JSXFragment > JSXExpressionContainer > Literal',
  message: 'On a phone, even a space must be inside a Text.',
};
const transaction = {
  selector: [
    'CallExpression[callee.property.name="write"][arguments.0.type="ArrayExpression"]',
    'Identifier[name="changeRecords"]',
  ].join(),
  message: pastTheRules,
};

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
      'no-restricted-syntax': ['error', signDisplay],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, ...boundaries] }],
    },
  },
  {
    files: ['src/actions/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', signDisplay, sql] },
  },
  {
    files: [...screens, 'src/state'].map((layer) => `${layer}/**`),
    rules: { 'no-restricted-syntax': ['error', signDisplay, sql, transaction, strayText] },
  },
]);
