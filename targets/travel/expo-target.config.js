const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TravelWidget',
  displayName: config.name,
  bundleIdentifier: '.travel-widget',
  deploymentTarget: '17.0',
  frameworks: ['CoreLocation'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
