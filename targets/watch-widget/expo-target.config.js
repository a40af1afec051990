const getSharedConfig = require('../getSharedConfig');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  ...getSharedConfig(appConfig),
  type: 'watch-widget',
  name: 'WatchWidget',
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
});
