import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { Check } from './check';

const { Manifest, Paths, Properties } = AndroidConfig;

function checkAndroidManifest(androidManifest: AndroidConfig.Manifest.AndroidManifest): Check[] {
  const { manifest } = androidManifest;
  const application = Manifest.getMainApplicationOrThrow(androidManifest);
  const activity = Manifest.getMainActivityOrThrow(androidManifest);
  const getPermissionNames = (mergeRule: 'remove' | undefined): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  const cameraFeature = manifest['uses-feature']?.find(
    ({ $ }) => $['android:name'] === 'android.hardware.camera',
  );
  const getMetadata = (name: string): string | null =>
    Manifest.getMainApplicationMetaDataValue(androidManifest, name);

  return [
    {
      description: 'requests only the documented permissions',
      actual: getPermissionNames(undefined),
      expected: ['CAMERA', 'INTERNET', 'VIBRATE'],
    },
    {
      description: 'removes the permissions that libraries would merge in',
      actual: getPermissionNames('remove'),
      expected: [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'NFC',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'WRITE_EXTERNAL_STORAGE',
        'com.oculus.permission.EYE_TRACKING',
      ],
    },
    {
      description: 'does not lock the orientation',
      actual: activity.$['android:screenOrientation'],
      expected: 'unspecified',
    },
    {
      description: 'keeps its activity through a rotation',
      actual: activity.$['android:configChanges']?.match(/\b(orientation|screenSize)\b/g)?.sort(),
      expected: ['orientation', 'screenSize'],
    },
    {
      description: 'allows no backup',
      actual: application.$['android:allowBackup'],
      expected: 'false',
    },
    {
      description: 'does not require ARCore',
      actual: getMetadata('com.google.ar.core'),
      expected: 'optional',
    },
    {
      description: 'does not require a camera',
      actual: cameraFeature?.$['android:required'],
      expected: 'false',
    },
    {
      description: 'has no update service',
      actual: getMetadata('expo.modules.updates.ENABLED'),
      expected: 'false',
    },
  ];
}

export async function checkAndroidProject(projectDirectory: string): Promise<Check[]> {
  const manifestPath = await Paths.getAndroidManifestAsync(projectDirectory);
  const mainApplication = await Paths.getMainApplicationAsync(projectDirectory);
  const gradleText = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  const gradleProperties = Object.fromEntries(
    Properties.parsePropertiesFile(gradleText).flatMap((item) =>
      item.type === 'property' ? [[item.key, item.value]] : [],
    ),
  );

  return [
    ...checkAndroidManifest(await Manifest.readAndroidManifestAsync(manifestPath)),
    {
      description: 'builds only ARM ABIs',
      actual: gradleProperties.reactNativeArchitectures,
      expected: 'armeabi-v7a,arm64-v8a',
    },
    {
      description: 'leaves out the ML Kit barcode scanner',
      actual: gradleProperties['expo.camera.barcode-scanner-enabled'],
      expected: 'false',
    },
    {
      description: 'registers Viro for AR only',
      actual: mainApplication.contents.match(/ViroPlatform\.\w+/g),
      expected: ['ViroPlatform.AR'],
    },
  ];
}
