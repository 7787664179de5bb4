const {execSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');
const {SIZES} = require('./test/e2e/support/sizes');

const PORT = 5290;
/** Set to test a server that is already running, such as `npm run dev`. */
const givenUrl = process.env.KILNBEAT_URL;
const baseURL = givenUrl ?? `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testMatch: '*.spec.js',
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'shared', testDir: 'test/shared'},
  ],
  // The engine plays in real time, so each browser gets two cores. The limits are for slow machines.
  workers: '50%',
  retries: process.env.CI ? 2 : 0,
  timeout: 180000,
  expect: {timeout: 30000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: SIZES.phone,
    hasTouch: true,
    actionTimeout: 30000,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: execSync('command -v chromium').toString().trim(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: givenUrl
    ? undefined
    : {command: `node dist/cli/kilnbeat.mjs --port ${PORT}`, url: baseURL},
});
