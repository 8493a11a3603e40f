const { copyFileSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'expo-sharing-extension';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function setDisplayName(plistPath, displayName) {
  const pattern = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
  writeFileSync(plistPath, readFileSync(plistPath, 'utf8').replace(pattern, displayName));
}

function addManifestToTarget(project) {
  const file = project.addFile(MANIFEST_NAME, project.findPBXGroupKey({ name: TARGET_NAME }), {
    lastKnownFileType: 'text.xml',
  });
  // An earlier prebuild has added it.
  if (file === null) return;

  const uuid = project.generateUuid();
  project.addToPbxBuildFileSection({ ...file, uuid, group: 'Resources' });
  const { PBXResourcesBuildPhase: resourcePhases } = project.hash.project.objects;
  const { buildPhases } = project.pbxTargetByName(TARGET_NAME);
  const phase = buildPhases.map(({ value }) => resourcePhases[value]).find(Boolean);
  phase.files.push({ value: uuid, comment: `${MANIFEST_NAME} in Resources` });
}

/**
 * Gives expo-sharing's iOS extension the app's name, and the privacy manifest that the App Store
 * requires of each executable. Mods run in reverse order, so list it before expo-sharing.
 */
module.exports = function withShareExtensionDetails(config) {
  return withXcodeProject(config, (modConfig) => {
    const directory = join(modConfig.modRequest.platformProjectRoot, TARGET_NAME);
    setDisplayName(join(directory, 'Info.plist'), modConfig.name);
    copyFileSync(require.resolve('./shareExtension.xcprivacy'), join(directory, MANIFEST_NAME));
    addManifestToTarget(modConfig.modResults);
    return modConfig;
  });
};
