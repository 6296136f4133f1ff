import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import type { Check } from './check';

export function checkIosProject(projectDirectory: string): Check[] {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readText = (file: string): string => readFileSync(path.join(sourceDirectory, file), 'utf8');
  const readPlist = (file: string): Record<string, unknown> => plist.parse(readText(file));
  const info = readPlist('Info.plist');
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  const readCameraText = (language: string): string | undefined =>
    /NSCameraUsageDescription = "(.*)";/.exec(
      readText(`Supporting/${language}.lproj/InfoPlist.strings`),
    )?.[1];

  return [
    {
      description: 'has only the documented purpose strings',
      actual: Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
      // A build phase of expo-dev-client removes the local network string from release builds.
      expected: [
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    },
    {
      description: 'explains the camera in German',
      actual: readCameraText('de')?.includes('Kamera'),
      expected: true,
    },
    {
      description: 'explains the camera in English',
      actual: readCameraText('en')?.includes('camera'),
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
