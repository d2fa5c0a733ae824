const DEV_ONLY_IMPORTS = ['**/dev/**', '**/test/**', '**/bench/**'];
const FIREBASE_IMPORTS = ['firebase', 'firebase/*', 'firebase-*'];
const REACT_IMPORTS = ['react', 'react-*', '@react-*', 'expo', 'expo-*'];

const restrictLayerImports = (files, group) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...DEV_ONLY_IMPORTS, ...group],
            message: 'See the layer rules in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

// A leading slash anchors a pattern, so that it matches package names only.
const matchPackages = names => names.map(name => `/${name}`);

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '.cache/',
    'android/',
    'ios/',
    'functions/lib/',
    'dev/functions/build/',
    'dev/web/dist/',
    '!.*.js',
  ],
  rules: {
    'react/react-in-jsx-scope': 'off',
    curly: 'error',
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'functions/**/*.ts'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['crypto', 'document', 'localStorage', 'window'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    restrictLayerImports(['src/*', 'index.js'], []),
    restrictLayerImports(
      ['src/domain/**'],
      [
        '**/data/**',
        '**/platform/**',
        '**/presentation/**',
        ...matchPackages([...FIREBASE_IMPORTS, ...REACT_IMPORTS]),
      ],
    ),
    restrictLayerImports(
      ['src/data/**'],
      ['**/platform/**', '**/presentation/**', ...matchPackages(REACT_IMPORTS)],
    ),
    restrictLayerImports(['src/platform/**'], ['**/data/**']),
    restrictLayerImports(
      ['src/presentation/**'],
      ['**/data/**', '**/platform/**', ...matchPackages(FIREBASE_IMPORTS)],
    ),
    restrictLayerImports(
      ['functions/**'],
      ['**/src/data/**', '**/src/platform/**', '**/src/presentation/**'],
    ),
  ],
};
