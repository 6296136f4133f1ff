import { createDeviceKeyValueStorage } from './key-value-storage';

const mockMmkv = { getString: jest.fn(), setString: jest.fn(() => true) };

jest.mock('react-native-mmkv-storage', () => ({
  MMKVLoader: jest.fn(() => ({ withInstanceID: () => ({ initialize: () => mockMmkv }) })),
}));

test('throws when MMKV reports success without storing the value', () => {
  mockMmkv.getString.mockReturnValue('old');

  expect(() => createDeviceKeyValueStorage('default').setString('key', 'new')).toThrow('key "key"');
});

test('accepts a value that reads back equal', () => {
  mockMmkv.getString.mockReturnValue('new');

  createDeviceKeyValueStorage('default').setString('key', 'new');

  expect(mockMmkv.setString).toHaveBeenLastCalledWith('key', 'new');
});
