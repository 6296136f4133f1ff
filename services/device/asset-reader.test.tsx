jest.mock('expo-file-system', () => ({}));

/** Loads expo-asset over a native module that copies a resource to the cache directory. */
function loadModules() {
  jest.resetModules();
  const nativeModule = {
    downloadAsync: async (name, _hash, type) => `file:///cache/${name}.${type}`,
  };
  const requireNativeModule = jest
    .spyOn(require('expo-modules-core'), 'requireNativeModule')
    .mockReturnValue(nativeModule);
  const modules = { ...require('expo-asset'), ...require('./asset-reader') };
  requireNativeModule.mockRestore();
  return modules;
}

test('extracts an Android drawable that expo-asset reports as downloaded', async () => {
  const { Asset, deviceAssetReader } = loadModules();
  const drawable = new Asset({ name: 'wood', type: 'jpg', uri: 'wood', width: 512, height: 256 });
  // The state in which a release build returns an image.
  Object.assign(drawable, { localUri: drawable.uri, downloaded: true });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(drawable);

  expect(await deviceAssetReader.readImage(1)).toMatchObject({
    localUri: 'file:///cache/wood.jpg',
    width: 512,
    height: 256,
  });
});
