const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from the layers before it. */
const layers = [
  ['domain'],
  ['database', 'services'],
  ['components', 'hooks', 'context'],
  ['screens'],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = layers.slice(0, -1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(layers.slice(index + 1).flat()),
  message: 'Imports point from screens towards domain.',
}));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'dev/public/',
      'src/services/api.generated.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
      '@typescript-eslint/no-empty-object-type': 'error',
    },
  },
  {
    files: ['*.js', '{dev,plugins}/*.js', 'test/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/internal/console/static/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './bench'],
              message: 'Stand-ins arrive from an entry point.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=type(string)])',
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react|axios)',
              message: 'domain has no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
]);
