// The extension that handles the block screen's buttons.

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'shield-action',
  name: 'MawqutShieldAction',
  bundleIdentifier: '.shield-action',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: config.ios.entitlements,
});
