const { withAndroidManifest } = require('expo/config-plugins');

const MAX_SDK_VERSIONS = {
  // expo-image-picker needs this to open the camera before Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
  'android.permission.BLUETOOTH': '30',
  'android.permission.BLUETOOTH_ADMIN': '30',
};

/** Edits what other plugins add. Mods run in reverse order, so app.json lists this one first. */
module.exports = function withPermissionLimits(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = config.modResults;
    for (const { $: attributes } of manifest['uses-permission']) {
      const maxSdkVersion = MAX_SDK_VERSIONS[attributes['android:name']];
      if (maxSdkVersion) attributes['android:maxSdkVersion'] = maxSdkVersion;
    }
    // react-native-ble-plx declares location a second time, with a maxSdkVersion. Google Play
    // rejects two declarations that differ.
    delete manifest['uses-permission-sdk-23'];
    return config;
  });
};
