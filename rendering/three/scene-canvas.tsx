import { Canvas, type Camera } from '@react-three/fiber';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from 'three';

// A plain object: fiber's native Canvas spreads its style. Without it, the Canvas takes every touch.
const CANVAS_STYLE = { pointerEvents: 'none' } as const;

interface SceneCanvasProps {
  scene: Scene;
  camera: Camera;
  /** Components that update `scene` and request frames with fiber's `invalidate`. */
  children: ReactNode;
}

/** A transparent GL view that fills its parent, ignores touches and draws only on request. */
export function SceneCanvas({ scene, camera, children }: SceneCanvasProps): ReactElement {
  return (
    // Not collapsable: expo-gl on iOS destroys the context of a view that is re-parented.
    <View
      aria-hidden
      collapsable={false}
      testID="scene-canvas"
      style={[StyleSheet.absoluteFill, CANVAS_STYLE]}
    >
      {/* fiber reads `scene` once, so another scene needs another Canvas. */}
      <Canvas
        key={scene.uuid}
        flat
        frameloop="demand"
        scene={scene}
        camera={camera}
        style={CANVAS_STYLE}
      >
        {children}
      </Canvas>
    </View>
  );
}
