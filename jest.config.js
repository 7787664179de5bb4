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

module.exports = {projects: [logic, shared], testTimeout: 120000};
