// The extension that supplies the block screen's text and colours.

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'shield-config',
  name: 'MawqutShieldConfiguration',
  bundleIdentifier: '.shield-configuration',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: config.ios.entitlements,
  images: { Mark: { '3x': '../../assets/mark.png' } },
});
