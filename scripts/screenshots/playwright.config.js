const {timeout, expect, use} = require('../../playwright.config');

module.exports = {
  timeout: 3 * timeout,
  expect,
  use: {...use, deviceScaleFactor: 1.5},
};
