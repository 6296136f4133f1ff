import { Asset } from 'expo-asset';

import { deviceAssetReader } from './device-asset-reader';

test('extracts an Android drawable that expo-asset reports as downloaded', async () => {
  const drawable = new Asset({ name: 'wood', type: 'jpg', uri: 'wood', width: 512, height: 256 });
  // The state in which a release build returns an image.
  Object.assign(drawable, { localUri: drawable.uri, downloaded: true });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(drawable);
  const downloadAsync = jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation();

  await deviceAssetReader.readImage(1);

  expect(downloadAsync.mock.contexts).toMatchObject([
    { uri: 'wood', downloaded: false, width: 512, height: 256 },
  ]);
});
