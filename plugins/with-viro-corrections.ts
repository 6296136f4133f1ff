import {
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Viro requires a camera, which hides the app from devices that could play with plaque codes.
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    for (const feature of manifestConfig.modResults.manifest['uses-feature'] ?? []) {
      if (feature.$['android:name'] === 'android.hardware.camera') {
        feature.$['android:required'] = 'false';
      }
    }
    return manifestConfig;
  });

// Viro adds CAMERA even when expo-camera has already done so.
const withUniquePermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const permissionsByName = new Map(
      manifest['uses-permission']?.map((permission) => [permission.$['android:name'], permission]),
    );
    manifest['uses-permission'] = [...permissionsByName.values()];
    return manifestConfig;
  });

const withoutPhotoSavingPurpose: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSPhotoLibraryAddUsageDescription;
    return plistConfig;
  });

/** Undoes what Viro's plugin declares with no option to turn it off. */
const withViroCorrections: ConfigPlugin = (config) =>
  withPlugins(config, [withOptionalCamera, withUniquePermissions, withoutPhotoSavingPurpose]);

export default withViroCorrections;
