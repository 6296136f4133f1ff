import './native-modules';

import { act, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import type { Vector3Tuple } from 'three';

import type { Part } from '@/domain/creation';
import type { WorkshopViewProps } from '@/services/ar/ar-session';

import { emitSceneEvent, startCamera } from './native-events';
import { createTestViroAr } from './render-viro-hunt';

export const MODEL_URI = 'file:///cache/model.glb';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: MODEL_URI } as Asset);
});

export function expectCloseTo(actual: readonly number[], expected: readonly number[]) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 5)));
}

export function emitHitTest(position: Vector3Tuple, type = 'ExistingPlaneUsingExtent') {
  emitSceneEvent('onCameraARHitTestViro', {
    hitTestResults: [{ type, transform: { position } }],
    cameraOrientation: [0, 0, 0, 0, 0, 0, 0, 0, -1, 0, 1, 0],
  });
}

export async function renderWorkshopView(
  initialParts: Part[] = [],
  props: Partial<WorkshopViewProps> = {},
) {
  const logError = jest.fn();
  const { arSession, arViews } = createTestViroAr(logError);
  const reportPose = jest.fn();
  const createView = (parts: Part[]) => (
    <arViews.WorkshopView parts={parts} onCameraPoseChange={reportPose} {...props} />
  );
  render(createView(initialParts));
  startCamera();
  await act(async () => undefined);

  return {
    arSession,
    logError,
    getReportedPose: () => reportPose.mock.lastCall?.[0],
    setParts: (parts: Part[]) => screen.rerender(createView(parts)),
    confirmFloor: (position: Vector3Tuple = [0, -1, -1]) => {
      emitHitTest(position);
      act(() => arSession.confirmFloorPlane());
    },
  };
}
