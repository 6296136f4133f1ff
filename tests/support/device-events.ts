import { act } from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Dimensions,
  type AppStateStatus,
  type ScaledSize,
} from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

function createSubscriber<Listener>(listeners: Set<Listener>) {
  return (_eventName: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

export function installDeviceEventMocks() {
  setWindow({});
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(appStateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscriber(backListeners));
}

/** Omitted values are those of a phone in portrait, with regular text. */
export function setWindow(overrides: Partial<ScaledSize>) {
  act(() => Dimensions.set({ window: { ...PHONE_SIZE, scale: 3, fontScale: 1, ...overrides } }));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** As on Android, the latest listener runs first, and one that returns true consumes the event. */
export async function pressHardwareBack() {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

export function getDeviceListenerCount() {
  return appStateListeners.size + backListeners.size;
}
