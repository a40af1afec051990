const getSharedConfig = require('../getSharedConfig');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  ...getSharedConfig(appConfig),
  type: 'watch',
  name: 'WatchApp',
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  icon: '../../assets/icon.png',
});
