import { Platform } from 'react-native';

import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { checkArSupport } from './check-ar-support';

const { isARSupportedOnDevice } = viroNativeModules.VRTARSceneNavigatorModule;

async function runCheck(logError = jest.fn()) {
  jest.useFakeTimers();
  const result = checkArSupport(logError);
  await jest.runAllTimersAsync();
  return result;
}

test('resolves true on a supported device', async () => {
  expect(await runCheck()).toBe(true);
});

if (Platform.OS === 'ios') {
  test('resolves false when ARKit is unsupported', async () => {
    viroNativeModules.VRTARUtils.isARSupported.mockImplementation((reply) =>
      reply(null, { isARSupported: false }),
    );

    expect(await runCheck()).toBe(false);
  });
} else {
  test.each(['UNSUPPORTED', 'UNKNOWN'])('resolves false at once for %s', async (availability) => {
    isARSupportedOnDevice.mockImplementation((reply) => reply(availability));

    expect(await runCheck()).toBe(false);
    expect(isARSupportedOnDevice).toHaveBeenCalledTimes(1);
  });

  test('retries after TRANSIENT', async () => {
    isARSupportedOnDevice.mockImplementationOnce((reply) => reply('TRANSIENT'));

    expect(await runCheck()).toBe(true);
  });

  test('resolves false when TRANSIENT persists', async () => {
    isARSupportedOnDevice.mockImplementation((reply) => reply('TRANSIENT'));

    expect(await runCheck()).toBe(false);
  });

  test('logs a TRANSIENT that persists', async () => {
    isARSupportedOnDevice.mockImplementation((reply) => reply('TRANSIENT'));
    const logError = jest.fn();

    await runCheck(logError);

    expect(logError.mock.calls).toEqual([['ar.checkSupport', new Error('TRANSIENT')]]);
  });
}
