const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { default: plist } = require('@expo/plist');
const { AndroidConfig, IOSConfig, withAndroidManifest, withXcodeProject } = require('expo/config-plugins');

const EXTENSION = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/** Apple wants a privacy manifest in each bundle. The extension has no network, and so collects nothing. */
const withExtensionManifest = (config) =>
  withXcodeProject(config, (mod) => {
    const manifest = { ...config.ios.privacyManifests, NSPrivacyCollectedDataTypes: [] };
    writeFileSync(join(mod.modRequest.platformProjectRoot, EXTENSION, MANIFEST), plist.build(manifest));
    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST,
      groupName: EXTENSION,
      project,
      isBuildFile: true,
      targetUuid,
    });
    return mod;
  });

/** Firebase would otherwise register every phone with Google at its first launch, before any opt-in. */
const withQuietFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });

module.exports = (config) => withQuietFirebase(withExtensionManifest(config));
