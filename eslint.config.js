const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const SEEN = [
  'hooks',
  'components',
  'screens',
  'navigator',
  'theme',
  'context',
];
const OUTSIDE_SRC = [
  'dev',
  'test',
  'cli',
  'native/web',
  'native/ios',
  'native/node',
];

/** Holds one row of the "may use" table in docs/architecture.md. */
const layer = (folders, forbiddenFolders, {mayUseNative = false} = {}) => ({
  files: folders.map(folder => `src/${folder}/**/*.js`),
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${[...forbiddenFolders, ...OUTSIDE_SRC].join('|')})(/|$)`,
            message: 'This folder may not use that one.',
          },
          ...(mayUseNative
            ? []
            : [{regex: '^@native/', message: 'Go through src/services.'}]),
        ],
      },
    ],
  },
});

module.exports = [
  {
    ignores: [
      'build/',
      'dist/',
      'generated/',
      'test-results/',
      'ios/Pods/',
      'vendor/',
    ],
  },
  ...reactNative,
  {
    languageOptions: {globals: globals.es2023},
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // File formats and MIDI are made of bits.
      'no-bitwise': 'off',
    },
  },
  {
    files: ['src/**/*.js', 'native/ios/**/*.js'],
    ignores: ['**/*.test.js', '**/*.web.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
          'fetch',
        ],
        ...[
          'Blob',
          'File',
          'Worker',
          'WebAssembly',
          'TextDecoder',
          'structuredClone',
          'crypto',
        ],
        ...['process', 'Buffer', '__dirname'],
      ],
    },
  },
  layer(['music'], ['formats', 'stores', 'services', ...SEEN]),
  layer(['formats'], ['stores', 'services', ...SEEN]),
  layer(['stores'], ['formats', 'services', ...SEEN]),
  layer(['services'], SEEN, {mayUseNative: true}),
  layer(SEEN, []),
  {
    files: [
      '**/*.web.js',
      'web/**',
      'native/web/**',
      'native/wasm/**',
      'test/**',
      'bench/**',
    ],
    languageOptions: {
      globals: {...globals.browser, ...globals.audioWorklet, ...globals.worker},
    },
  },
  {
    files: [
      '*.js',
      '**/*.mjs',
      '**/*.test.js',
      '{cli,scripts,bench,test,native/node}/**',
    ],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
