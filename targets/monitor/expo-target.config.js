// The extension that iOS launches when a lock starts or ends.

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'device-activity-monitor',
  name: 'MawqutMonitor',
  bundleIdentifier: '.monitor',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: config.ios.entitlements,
});
