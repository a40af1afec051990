const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The settings that every Apple target takes from the app's config. */
module.exports = function getSharedConfig(appConfig) {
  return {
    displayName: appConfig.name,
    entitlements: { [APP_GROUPS_KEY]: appConfig.ios.entitlements[APP_GROUPS_KEY] },
  };
};
