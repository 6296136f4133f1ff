import { modelName, osName, osVersion } from 'expo-device';

/** "iPhone 13 · iOS 18.2". It leaves out the device's name, which often holds its owner's. */
export function getDeviceDescription(): string {
  return [modelName, `${osName} ${osVersion}`].filter(Boolean).join(' · ');
}
