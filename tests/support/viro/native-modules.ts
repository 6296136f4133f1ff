import { NativeModules } from 'react-native';

// Viro reads its native modules when it loads, so import this file before anything that uses Viro.
export const viroNativeModules = {
  VRTARTrackingTargetsModule: { createTargets: jest.fn() },
  VRTMaterialManager: { setJSMaterials: jest.fn() },
  VRTAnimationManager: { setJSAnimations: jest.fn() },
  VRTARUtils: { isARSupported: jest.fn() },
  VRTARSceneNavigatorModule: {
    isARSupportedOnDevice: jest.fn(),
    unproject: jest.fn(),
    cleanup: jest.fn(),
  },
};

Object.assign(NativeModules, viroNativeModules);

// Viro's material module logs the result of that lookup.
const logSpy = jest.spyOn(console, 'log').mockImplementation();
jest.requireActual('@reactvision/react-viro');
logSpy.mockRestore();

beforeEach(() => {
  const { VRTARUtils, VRTARSceneNavigatorModule } = viroNativeModules;
  Object.values(viroNativeModules)
    .flatMap((nativeModule) => Object.values(nativeModule))
    .forEach((method) => method.mockReset());
  VRTARUtils.isARSupported.mockImplementation((reply) => reply(null, { isARSupported: true }));
  VRTARSceneNavigatorModule.isARSupportedOnDevice.mockImplementation((reply) => reply('SUPPORTED'));
  VRTARSceneNavigatorModule.unproject.mockReturnValue(new Promise(() => undefined));
});
