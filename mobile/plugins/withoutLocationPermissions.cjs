const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * react-native-ble-plx declares location in uses-permission-sdk-23 elements, which
 * android.blockedPermissions does not cover.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const otherElements = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (element) => !LOCATION_PERMISSIONS.includes(element.$['android:name']),
    );
    const removalElements = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    manifest['uses-permission-sdk-23'] = [...otherElements, ...removalElements];
    return manifestConfig;
  });
};
