// Removes what libraries declare for features that the app does not use.
// Mods run in reverse order, so this plugin must be listed before those libraries' plugins.
import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const RELEASE_PROFILES = ['preview', 'production'];

/** From expo-notifications' dependencies: Firebase Cloud Messaging, then ShortcutBadger. */
const PUSH_AND_BADGE_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Reminders are local notifications, with no badge. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, PUSH_AND_BADGE_PERMISSIONS),
    (modConfig) => {
      delete modConfig.modResults['aps-environment'];
      return modConfig;
    },
  );

/** expo-dev-client's build phase for this can run before Xcode writes Info.plist (expo/expo#46099). */
const withoutDevServerDiscovery: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) {
      delete modConfig.modResults.NSLocalNetworkUsageDescription;
      delete modConfig.modResults.NSBonjourServices;
    }
    return modConfig;
  });

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushNotifications, withoutDevServerDiscovery]);

export default withoutUnusedCapabilities;
