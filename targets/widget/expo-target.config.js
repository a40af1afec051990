const getSharedConfig = require('../getSharedConfig');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  ...getSharedConfig(appConfig),
  type: 'widget',
  name: 'PhoneWidget',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
});
