// Gives the iOS extensions the Shield module's shared Swift sources and its App Group identifier.
import { writeFileSync } from 'node:fs';

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod, withInfoPlist } from 'expo/config-plugins';

interface Options {
  appGroupIdentifier: string;
}

/**
 * Relative to ios/. These files cannot be in targets/_shared, because the module's pod compiles
 * them too and a podspec cannot list files outside its own directory.
 */
const SHARED_SOURCES_PATH = '../modules/shield/ios/Shared';

function configureExtensions(project: XcodeProject, { appGroupIdentifier }: Options): void {
  const { mainGroup, targets } = project.rootObject.props;
  const sharedSourcesGroup = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: SHARED_SOURCES_PATH,
    sourceTree: '<group>',
    explicitFileTypes: {},
    explicitFolders: [],
  });
  mainGroup.props.children.push(sharedSourcesGroup);

  const extensions = targets
    .filter((target) => PBXNativeTarget.is(target))
    .filter((target) => target.props.productType === 'com.apple.product-type.app-extension');

  for (const { props } of extensions) {
    props.fileSystemSynchronizedGroups ??= [];
    props.fileSystemSynchronizedGroups.push(sharedSourcesGroup);
    // Each extension's Info.plist expands this build setting into AppGroupIdentifier.
    for (const configuration of props.buildConfigurationList.props.buildConfigurations) {
      Object.assign(configuration.props.buildSettings, {
        APP_GROUP_IDENTIFIER: appGroupIdentifier,
      });
    }
  }
}

const withShieldExtensions: ConfigPlugin<Options> = (config, options) => {
  const configWithAppGroup = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.AppGroupIdentifier = options.appGroupIdentifier;
    return modConfig;
  });

  // The finalized mod is the only one that runs after @bacons/apple-targets adds the extensions.
  return withFinalizedMod(configWithAppGroup, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      configureExtensions(project, options);
      writeFileSync(projectPath, build(project.toJSON()));
      return modConfig;
    },
  ]);
};

export default withShieldExtensions;
