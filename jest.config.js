const ignored = ['/node_modules/', '<rootDir>/(build|dist)/'];

/** Rules, formats, services and the command line, over the real core and real files. */
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  // Without this every Math call in a test of sound goes through the sandbox's slow global object.
  sandboxInjectedGlobals: ['Math'],
  testMatch: ['<rootDir>/**/*.test.js'],
  testPathIgnorePatterns: [...ignored, '\\.ios\\.test\\.js$', '/test/shared/'],
  moduleNameMapper: {
    '^@native/(.+)$': '<rootDir>/test/standIns/$1',
    '^lodash-es$': 'lodash',
  },
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!p-timeout/)'],
};

/** The same, for checks that read the reference files in ../shared. */
const shared = {
  ...logic,
  displayName: 'shared',
  testMatch: ['<rootDir>/test/shared/**/*.test.js'],
  testPathIgnorePatterns: ignored,
};

/** The app as an iPhone runs it: React Native's preset, and the natively built core. */
const ios = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/**/*.ios.test.js'],
  testPathIgnorePatterns: ignored,
  globalSetup: '<rootDir>/test/phone/build.js',
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  moduleNameMapper: {
    '^@native/(.+)$': '<rootDir>/native/ios/js/$1',
    // As Metro does. Its built files would have worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^lodash-es$': 'lodash',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    '/node_modules/(?!.*react-n|@gorhom|@reduxjs|immer|react-redux|p-timeout|standard-navigation)',
  ],
};

module.exports = {projects: [logic, ios, shared], testTimeout: 600000};
