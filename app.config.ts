import type { ExpoConfig } from 'expo/config';

import { museum } from './content/generated/content.json';
import { version } from './package.json';

// A museum sets the first two in its museum sheet and the third here: see docs/release.md.
const APP_NAME = museum.appName || 'Findling';
const APPLICATION_ID = museum.applicationId || 'org.example.findling';
const BUILD_NUMBER = 1;

const PAGE_COLOR = '#FAFAFA';
const ICON_BACKGROUND_COLOR = '#1C1C1E';

// The App Store requires a purpose string for each protected API that a binary references, called
// or not, and Viro references the location, the microphone and the photo library.
const PURPOSE_STRINGS = {
  de: {
    NSCameraUsageDescription: `${APP_NAME} erkennt mit der Kamera die Skulpturen und zeigt deine Figur im Raum. Kein Bild wird gespeichert oder gesendet.`,
    NSLocationWhenInUseUsageDescription: `${APP_NAME} fragt nie nach deinem Standort.`,
    NSMicrophoneUsageDescription: `${APP_NAME} nimmt nie Ton auf.`,
    NSPhotoLibraryUsageDescription: `${APP_NAME} greift nie auf deine Fotos zu.`,
  },
  en: {
    NSCameraUsageDescription: `${APP_NAME} uses the camera to recognise the sculptures and to show your figure in the room. No picture is saved or sent anywhere.`,
    NSLocationWhenInUseUsageDescription: `${APP_NAME} never asks for your location.`,
    NSMicrophoneUsageDescription: `${APP_NAME} never records sound.`,
    NSPhotoLibraryUsageDescription: `${APP_NAME} never accesses your photos.`,
  },
};

/** Expo writes each value between the quotes of InfoPlist.strings without escaping it. */
function escapeValues(strings: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, value.replace(/["\\]/g, '\\$&')]),
  );
}

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'findling',
  scheme: 'findling',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/app-icon/icon.png',
  updates: { enabled: false },
  locales: {
    de: { ios: escapeValues(PURPOSE_STRINGS.de) },
    en: { ios: escapeValues(PURPOSE_STRINGS.en) },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app-icon/adaptive_foreground.png',
      monochromeImage: './assets/app-icon/adaptive_monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Library manifests would merge these in. INTERNET must stay: Viro configures ARCore with
    // cloud anchors enabled, and that configuration fails without the permission.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.NFC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.oculus.permission.EYE_TRACKING',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // ViroKit's minimum.
    deploymentTarget: '17.6',
    // In Split View, iPadOS gives ARKit no camera.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PURPOSE_STRINGS.en, disableMMKVBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The reasons that React Native and the Expo modules give in their own manifests.
      NSPrivacyAccessedAPITypes: Object.entries({
        NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
        NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
        NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
        NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/app-icon/splash.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PURPOSE_STRINGS), supportsRTL: false }],
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-build-properties',
      {
        // Viro has no x86 binaries, and the app would crash at launch on such a device.
        android: { buildArchs: ['armeabi-v7a', 'arm64-v8a'] },
        // Built with Xcode 27, an app without the scene lifecycle crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/with-ios-backup-exclusion.ts',
    // Native edits run in reverse order of this list, so the corrections come before Viro.
    './plugins/with-viro-corrections.ts',
    ['@reactvision/react-viro', { provider: 'none', android: { xRMode: ['AR'] } }],
  ],
};

export default config;
