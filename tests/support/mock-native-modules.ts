import 'react-native-gesture-handler/jestSetup';

import { installDeviceEventMocks } from './device-events';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  // The library's mock has a fixed frame, which no rotation would reach.
  useSafeAreaFrame: () => ({ x: 0, y: 0, ...require('react-native').useWindowDimensions() }),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Completes Reanimated's own mock at its path, because expo-router's testing library loads it too.
jest.mock('react-native-reanimated/mock', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
    useReducedMotion: jest.fn(() => false),
    useFrameCallback: () => ({ setActive: () => undefined }),
    useScrollOffset: () => reanimatedMock.useSharedValue(0),
  };
});

beforeEach(installDeviceEventMocks);
