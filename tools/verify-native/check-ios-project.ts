import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { parseFileSync } from 'bplist-parser';
import { IOSConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';

import type { Check } from './check';

const VIRO_KIT_INFO_PATH =
  'node_modules/@reactvision/react-viro/ios/dist/ViroRenderer/ViroKit.framework/Info.plist';

// Viro references each of these APIs, although the app uses only the camera.
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function checkBuildSettings(projectDirectory: string): Check[] {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(projectDirectory, file), 'utf8'));
  const [viroKitInfo] = parseFileSync<{ MinimumOSVersion: string }>(
    path.join(projectDirectory, VIRO_KIT_INFO_PATH),
  );
  const podProperties = readJson('ios/Podfile.properties.json') as Record<string, string>;
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
  const appVersions = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    appTarget.buildConfigurationList,
  ).map(([, { buildSettings }]) => String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET));
  const { expo } = readJson('package.json') as {
    expo: { autolinking: { ios?: { buildFromSource?: string[] } } };
  };

  return [
    {
      description: `targets iOS ${viroKitInfo.MinimumOSVersion}, ViroKit's minimum, in the app and its pods`,
      actual: [...new Set([...appVersions, podProperties['ios.deploymentTarget']])],
      expected: [viroKitInfo.MinimumOSVersion],
    },
    {
      // The precompiled framework ignores the feature flags in package.json.
      description: 'builds Reanimated from source',
      actual: expo.autolinking.ios?.buildFromSource?.includes('react-native-reanimated'),
      expected: true,
    },
  ];
}

export function checkIosProject(projectDirectory: string): Check[] {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readText = (file: string): string => readFileSync(path.join(sourceDirectory, file), 'utf8');
  const readPlist = (file: string): Record<string, unknown> => plist.parse(readText(file));
  const info = readPlist('Info.plist');
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  const readLocalizedStrings = (language: string): string =>
    readText(`Supporting/${language}.lproj/InfoPlist.strings`);

  return [
    ...checkBuildSettings(projectDirectory),
    {
      description: 'adopts the scene lifecycle',
      actual: [
        'UIApplicationSceneManifest' in info,
        readText('AppDelegate.swift').includes('ExpoReactNativeFactoryProvider'),
      ],
      expected: [true, true],
    },
    {
      description: 'supports every orientation',
      actual: info.UISupportedInterfaceOrientations,
      expected: [
        ...IOSConfig.Orientation.PORTRAIT_ORIENTATIONS,
        ...IOSConfig.Orientation.LANDSCAPE_ORIENTATIONS,
      ],
    },
    {
      description: 'has only the documented purpose strings',
      actual: Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
      // A build phase of expo-dev-client removes the local network string from release builds.
      expected: [...PURPOSE_KEYS, 'NSLocalNetworkUsageDescription'].sort(),
    },
    ...LANGUAGES.map((language) => ({
      description: `has every purpose string in "${language}"`,
      actual: readLocalizedStrings(language).match(/\w+UsageDescription/g),
      expected: PURPOSE_KEYS,
    })),
    {
      description: 'explains the camera in German',
      actual: /NSCameraUsageDescription = ".*Kamera/.test(readLocalizedStrings('de')),
      expected: true,
    },
    {
      description: 'explains the microphone with the text of app.config.ts',
      actual: readLocalizedStrings('en').includes(
        JSON.stringify(info.NSMicrophoneUsageDescription),
      ),
      expected: true,
    },
    {
      description: 'declares no collected data',
      actual: privacy.NSPrivacyCollectedDataTypes,
      expected: [],
    },
    { description: 'declares no tracking', actual: privacy.NSPrivacyTracking, expected: false },
    {
      description: 'excludes the database and thumbnails from backups',
      actual: readText('AppDelegate.swift').includes('isExcludedFromBackup = true'),
      expected: true,
    },
    {
      description: 'excludes preferences from backups',
      actual: info.disableMMKVBackup,
      expected: true,
    },
    {
      description: 'requires neither ARKit nor a camera',
      actual: info.UIRequiredDeviceCapabilities,
      expected: ['arm64'],
    },
    {
      description: 'has no update service',
      actual: readPlist('Supporting/Expo.plist').EXUpdatesEnabled,
      expected: false,
    },
    {
      description: "links Viro without Google's ARCore pods",
      actual: readText('../Podfile').match(/(?<=^\s*pod ')[^']+/gm),
      expected: ['ViroReact', 'ViroKit'],
    },
  ];
}
