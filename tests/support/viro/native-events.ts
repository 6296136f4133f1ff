import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Vector3Tuple } from 'three';

import type { Sculpture } from '@/domain/content';
import { getTargetName } from '@/rendering/viro/hunt/marker-targets';

// Payloads follow VRTARScene.mm and VRTARUtils.m on iOS, and VRTARNode.java and ARUtils.java on
// Android.

export const TRACKING_STATES = { unavailable: 1, limited: 2, normal: 3 };
export const TRACKING_REASONS = { none: 1, excessiveMotion: 2, insufficientLight: 4 };
export const VIEW_SIZE = { width: 390, height: 844 };

const POSITION_AHEAD: Vector3Tuple = [0, 0, -0.7];
const UPRIGHT_ROTATION: Vector3Tuple = [90, 0, 0];

export function getNativeViews(viewName: string): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll((node: ReactTestInstance) => node.type === viewName);
}

export function emitNativeEvent(view: ReactTestInstance, eventName: string, nativeEvent: object) {
  act(() => view.props[eventName]({ nativeEvent }));
}

export function emitSceneEvent(eventName: string, nativeEvent: object) {
  emitNativeEvent(getNativeViews('VRTARScene')[0], eventName, nativeEvent);
}

export function layOutArHost(layout = VIEW_SIZE) {
  const host = screen.getByTestId('ar-host', { includeHiddenElements: true });
  fireEvent(host, 'layout', { nativeEvent: { layout } });
}

export function emitTrackingState(state: number, reason = TRACKING_REASONS.none) {
  emitSceneEvent('onTrackingUpdatedViro', { state, reason });
}

export function emitAmbientLight(intensity: number) {
  emitSceneEvent('onAmbientLightUpdateViro', { ambientLightInfo: { intensity, color: '#ffffff' } });
}

export function emitCameraPose({
  position = [0, 0, 0],
  forward = [0, 0, -1],
  up = [0, 1, 0],
}: Partial<Record<'position' | 'forward' | 'up', Vector3Tuple>> = {}) {
  const cameraTransform = [...position, 0, 0, 0, ...forward, ...up];
  emitSceneEvent('onCameraTransformUpdateViro', { cameraTransform });
}

export function startCamera() {
  layOutArHost();
  emitTrackingState(TRACKING_STATES.unavailable);
  emitTrackingState(TRACKING_STATES.normal);
  emitCameraPose();
}

export function getMarkerView(sculpture: Sculpture): ReactTestInstance {
  const markers = getNativeViews('VRTARImageMarker');
  return markers.find((marker) => marker.props.target === getTargetName(sculpture))!;
}

export function buildNativeAnchor(
  position = POSITION_AHEAD,
  trackingMethod = 'tracking',
  rotation = UPRIGHT_ROTATION,
) {
  const anchor = { anchorId: 'anchor', position, rotation, scale: [1, 1, 1] };
  return Platform.OS === 'ios'
    ? { ...anchor, type: 'anchor' }
    : { ...anchor, type: 'image', trackingMethod };
}

export function emitMarkerFound(
  sculpture: Sculpture,
  position?: Vector3Tuple,
  rotation?: Vector3Tuple,
) {
  const anchorFoundMap = buildNativeAnchor(position, 'tracking', rotation);
  emitNativeEvent(getMarkerView(sculpture), 'onAnchorFoundViro', { anchorFoundMap });
}

/** iOS reports only the camera's movement. Android also changes the marker's tracking method. */
export function turnCamera(direction: 'towards' | 'awayFrom', sculpture: Sculpture) {
  emitCameraPose({ forward: direction === 'towards' ? [0, 0, -1] : [1, 0, 0] });
  if (Platform.OS === 'android') {
    const trackingMethod = direction === 'towards' ? 'tracking' : 'lastKnownPose';
    const anchorUpdatedMap = buildNativeAnchor(POSITION_AHEAD, trackingMethod);
    emitNativeEvent(getMarkerView(sculpture), 'onAnchorUpdatedViro', { anchorUpdatedMap });
  }
}
