// Checks the native projects that `expo prebuild` generates from app.config.ts.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { createTranslator } from '../../src/i18n/translator';
import { createProjectCopy, type ProjectCopy } from '../support/projectCopy';

const APPLE_TEAM_ID = 'AB12CD34EF';
const BUILD_NUMBER = '42';
const RELEASE_ENVIRONMENT = {
  APPLE_TEAM_ID,
  EAS_BUILD_PROFILE: 'production',
  EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER,
};
const EXTENSION_POINTS_BY_TARGET = {
  MawqutMonitor: 'com.apple.deviceactivity.monitor-extension',
  MawqutShieldAction: 'com.apple.ManagedSettings.shield-action-service',
  MawqutShieldConfiguration: 'com.apple.ManagedSettingsUI.shield-configuration-service',
};
const TARGET_NAMES = ['Mawqut', ...Object.keys(EXTENSION_POINTS_BY_TARGET)];
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let project: ProjectCopy;

function runCommand(command: string, environment = RELEASE_ENVIRONMENT): string {
  const { status, stdout, stderr } = project.runCommand(command, environment);
  if (status !== 0) throw new Error(`"${command}" exited with status ${status}:\n${stderr}`);
  return stdout;
}

const resolvePath = (...segments: string[]) => path.resolve(project.directory, ...segments);
const readText = (...segments: string[]) => readFileSync(resolvePath(...segments), 'utf8');
const readIosPlist = (relativePath: string) => plist.parse(readText('ios', relativePath));
const readManifest = (manifestPath: string) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(resolvePath(manifestPath));

function readTargets() {
  const projectPath = resolvePath('ios/Mawqut.xcodeproj/project.pbxproj');
  return XcodeProject.open(projectPath).rootObject.props.targets;
}

const readTarget = (name: string) => readTargets().find((target) => target.props.name === name);
const readBuildSettings = (targetName: string) =>
  readTarget(targetName).getDefaultConfiguration().props.buildSettings;
const readAppInfoPlist = () => readIosPlist('Mawqut/Info.plist');

function listLinkedModules(platform: 'apple' | 'android') {
  const command = `npx --no -- expo-modules-autolinking resolve --platform ${platform} --json`;
  return JSON.parse(runCommand(command)).modules;
}

beforeAll(() => {
  project = createProjectCopy(['app.config.ts', 'assets', 'modules', 'plugins', 'src', 'targets']);
  runCommand('npx --no -- expo prebuild --no-install');
});

afterAll(() => project.deleteDirectory());

describe('iOS', () => {
  test('has the app and its three extensions', () => {
    const targetNames = readTargets().map((target) => target.props.name);
    expect(targetNames.sort()).toEqual(TARGET_NAMES);
  });

  test.each(TARGET_NAMES)('%s is entitled to Family Controls and the App Group only', (name) => {
    expect(readIosPlist(readBuildSettings(name).CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [readAppInfoPlist().AppGroupIdentifier],
    });
  });

  test.each(TARGET_NAMES)('%s has the Apple team and targets iOS 16.4', (name) => {
    const buildSettings = readBuildSettings(name);
    expect(buildSettings.DEVELOPMENT_TEAM).toBe(APPLE_TEAM_ID);
    expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
  });

  test('adopts the scene life cycle, without which a build from Xcode 27 crashes at launch', () => {
    const { UISceneConfigurations } = readAppInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    expect(readText('ios/Mawqut/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test("names the block screen's extension as its check for the app's own token expects", () => {
    expect(readBuildSettings('MawqutShieldConfiguration').PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${readBuildSettings('Mawqut').PRODUCT_BUNDLE_IDENTIFIER}.shield-configuration`,
    );
  });

  describe.each(Object.entries(EXTENSION_POINTS_BY_TARGET))('%s', (name, extensionPoint) => {
    test('names its extension point and a class that it defines', () => {
      const infoPlistPath = readBuildSettings(name).INFOPLIST_FILE;
      const { NSExtension } = readIosPlist(infoPlistPath);
      const className = NSExtension.NSExtensionPrincipalClass.split('.')[1];

      expect(NSExtension.NSExtensionPointIdentifier).toBe(extensionPoint);
      expect(readText('ios', path.dirname(infoPlistPath), `${className}.swift`)).toContain(
        `class ${className}:`,
      );
    });

    test("has the app's version and build number", () => {
      const { CURRENT_PROJECT_VERSION, MARKETING_VERSION } = readBuildSettings(name);

      expect(String(CURRENT_PROJECT_VERSION)).toBe(BUILD_NUMBER);
      expect(readAppInfoPlist()).toMatchObject({
        CFBundleVersion: BUILD_NUMBER,
        CFBundleShortVersionString: MARKETING_VERSION,
      });
    });

    test('compiles the shared Swift sources', () => {
      const sourceDirectories = readTarget(name).props.fileSystemSynchronizedGroups.map((group) =>
        resolvePath('ios', group.props.path),
      );
      expect(sourceDirectories).toContain(resolvePath('modules/shield/ios/Shared'));
    });

    test('reads the same App Group as the app', () => {
      const { INFOPLIST_FILE, APP_GROUP_IDENTIFIER } = readBuildSettings(name);
      expect(readIosPlist(INFOPLIST_FILE).AppGroupIdentifier).toBe('$(APP_GROUP_IDENTIFIER)');
      expect(APP_GROUP_IDENTIFIER).toBe(readAppInfoPlist().AppGroupIdentifier);
    });
  });

  test('has no microphone, local network or background location prompt', () => {
    const promptKeys = Object.keys(readAppInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // App Store Connect requires the motion key, which the app never prompts for.
    expect(promptKeys.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('browses for no Bonjour service', () => {
    expect(readAppInfoPlist().NSBonjourServices).toBeUndefined();
  });

  test('keeps the local network prompt in a development build', () => {
    const configJson = runCommand('npx --no -- expo config --type introspect --json', {
      APPLE_TEAM_ID,
      EAS_BUILD_PROFILE: 'development',
    });
    expect(JSON.parse(configJson).ios.infoPlist).toHaveProperty('NSLocalNetworkUsageDescription');
  });

  test('requests approximate location', () => {
    expect(readAppInfoPlist().NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test.each(LANGUAGE_CODES)('has the location prompt in %s', (language) => {
    const strings = readText(`ios/Mawqut/Supporting/${language}.lproj/InfoPlist.strings`);
    const prompt = createTranslator(language).t('shield.locationPermission');
    expect(strings).toBe(`NSLocationWhenInUseUsageDescription = ${JSON.stringify(prompt)};`);
  });

  test('has no background mode', () => {
    expect(readAppInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  test('handles mawqut:// links', () => {
    expect(readAppInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('mawqut');
  });

  test('leaves the layout direction to the app', () => {
    expect(readAppInfoPlist().ExpoLocalization_supportsRTL).toBe(false);
    // expo-localization enables system mirroring if this key has any value, even false.
    expect(readAppInfoPlist().ExpoLocalization_forcesRTL).toBeUndefined();
  });

  test.each(['Shield', 'Backup'])('autolinks the %s module', (name) => {
    expect(listLinkedModules('apple')).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: [`Mawqut${name}`],
        modules: [expect.objectContaining({ class: `${name}Module` })],
      }),
    );
  });
});

describe('Android', () => {
  const listGradleProjects = () =>
    listLinkedModules('android').flatMap((linkedModule) => linkedModule.projects ?? []);

  /** Merges the permissions of the app and its Expo modules, as Gradle does. */
  async function readMergedPermissions(): Promise<string[]> {
    const modulePaths = listGradleProjects()
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const manifests = await Promise.all([APP_MANIFEST_PATH, ...modulePaths].map(readManifest));
    const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

    const permissions = new Set(elements.map((element) => element.$['android:name']));
    for (const element of elements) {
      if (element.$['tools:node'] === 'remove') permissions.delete(element.$['android:name']);
    }
    return [...permissions].sort();
  }

  test('requests exactly the permissions that the app uses', async () => {
    expect(await readMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.PACKAGE_USAGE_STATS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test("removes the push permission that expo-notifications' Firebase library declares", () => {
    expect(readText(APP_MANIFEST_PATH)).toMatch(/c2dm\.permission\.RECEIVE" tools:node="remove"/);
  });

  test('has a monochrome icon for reminders', () => {
    expect(readText(APP_MANIFEST_PATH)).toContain('notifications.default_notification_icon');
  });

  test('has no background audio service', () => {
    expect(readText(APP_MANIFEST_PATH)).not.toContain('<service');
  });

  test('is excluded from Auto Backup', () => {
    expect(readText(APP_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('handles mawqut:// links', () => {
    expect(readText(APP_MANIFEST_PATH)).toContain('<data android:scheme="mawqut"/>');
  });

  test('leaves the layout direction to the app', () => {
    expect(readText('android/app/src/main/res/values/strings.xml')).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
    // Without this attribute, Android ignores a view's own layout direction.
    expect(readText(APP_MANIFEST_PATH)).toContain('android:supportsRtl="true"');
  });

  test('autolinks the Shield module', () => {
    expect(listGradleProjects().flatMap(({ modules }) => modules)).toContainEqual(
      expect.objectContaining({ classifier: 'expo.modules.shield.ShieldModule' }),
    );
  });
});
