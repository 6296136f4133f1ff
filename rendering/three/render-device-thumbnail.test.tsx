import { AppState } from 'react-native';

import { buildPart } from '@/tests/support/build-part';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { glRecord, GLView, resetGlRecord } from '@/tests/support/mock-expo-gl';

import { renderDeviceThumbnail } from './render-device-thumbnail';

jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));

const SNAPSHOT = { localUri: 'file:///cache/GLView/snapshot.png' };

async function renderThumbnail() {
  return renderDeviceThumbnail(await loadTestModelLibrary(), [buildPart()], 0);
}

beforeEach(() => {
  AppState.currentState = 'active';
  resetGlRecord();
  GLView.destroyContextAsync.mockReset();
  GLView.takeSnapshotAsync.mockReset().mockResolvedValue(SNAPSHOT);
});

test('draws part, plinth and shadow before the snapshot', async () => {
  let flushedDrawCallCounts: number[] = [];
  GLView.takeSnapshotAsync.mockImplementation(async () => {
    flushedDrawCallCounts = glRecord.drawCallCountsByFrame.slice(0, glRecord.flushedFrameCount);
    return SNAPSHOT;
  });

  await renderThumbnail();

  expect(flushedDrawCallCounts).toEqual([3]);
});

test('requests a PNG of an explicit framebuffer', async () => {
  await renderThumbnail();

  const [, options] = GLView.takeSnapshotAsync.mock.lastCall;
  expect(options).toMatchObject({ format: 'png', framebuffer: expect.any(Object) });
});

test('draws into the whole rectangle of the snapshot', async () => {
  await renderThumbnail();

  const [, { rect }] = GLView.takeSnapshotAsync.mock.lastCall;
  expect(glRecord.viewport).toEqual([rect.x, rect.y, rect.width, rect.height]);
});

test('requests a size that is whole in points at screen scales 2 and 3', async () => {
  await renderThumbnail();

  const [, { rect }] = GLView.takeSnapshotAsync.mock.lastCall;
  expect([rect.width % 6, rect.height % 6]).toEqual([0, 0]);
});

test('destroys the context when the snapshot fails', async () => {
  GLView.takeSnapshotAsync.mockRejectedValue(new Error('E_GL_CANT_SAVE_SNAPSHOT'));

  await expect(renderThumbnail()).rejects.toThrow('E_GL_CANT_SAVE_SNAPSHOT');

  expect(GLView.destroyContextAsync).toHaveBeenCalledTimes(1);
});

test('rejects without drawing while the app is inactive', async () => {
  AppState.currentState = 'inactive';

  await expect(renderThumbnail()).rejects.toThrow('"inactive"');

  expect(glRecord.drawCallCountsByFrame).toEqual([]);
});
