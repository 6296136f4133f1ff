import { ViroARSceneNavigator } from '@reactvision/react-viro';
import { useKeepAwake } from 'expo-keep-awake';
import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentPackage } from '@/domain/content';
import type { Size } from '@/domain/size';
import { registerMaterials } from '@/rendering/viro/materials';
import type { TrackingStore } from '@/services/ar/tracking-store';
import type { LogError } from '@/services/error-log';

import type { Unproject } from './field-of-view';
import type { AcquireLock } from './navigator-lock';
import { TrackedScene, type TrackedSceneProps } from './tracked-scene';

/** On iOS, the recognised marker and one neighbour. */
const TRACKED_IMAGE_COUNT = 2;

/** What all Viro views of the app share. */
export interface ViroRuntime {
  content: ContentPackage;
  trackingStore: TrackingStore;
  logError: LogError;
  acquireNavigatorLock: AcquireLock;
}

// The navigator reads `initialScene` once, so later props reach the scene through this context.
const ScenePropsContext = createContext<Omit<TrackedSceneProps, 'unproject'> | null>(null);

interface InitialSceneProps {
  arSceneNavigator: { unproject: Unproject };
}

function InitialScene({ arSceneNavigator }: InitialSceneProps): ReactElement {
  return <TrackedScene unproject={arSceneNavigator.unproject} {...use(ScenePropsContext)!} />;
}

// Viro's type for a scene omits the props that its navigator passes.
const INITIAL_SCENE = { scene: InitialScene as () => ReactElement };

interface ArHostProps extends Pick<
  TrackedSceneProps,
  'anchorDetectionTypes' | 'onCameraARHitTest' | 'onAnchorFound' | 'onAnchorUpdated' | 'children'
> {
  runtime: ViroRuntime;
}

/** The only component that mounts a Viro navigator. `children` are the nodes of its scene. */
export function ArHost({ runtime, ...sceneProps }: ArHostProps): ReactElement {
  const { content, trackingStore, logError, acquireNavigatorLock } = runtime;
  const [hasLock, setHasLock] = useState(false);
  const [viewSize, setViewSize] = useState<Size | null>(null);

  // Walking between works involves no touch, and a locked screen would end the session.
  useKeepAwake();

  useEffect(() => {
    // Waits for Retry. A navigator would reopen the install prompt that the visitor has just left.
    if (trackingStore.getState().wasStartInterrupted) {
      return () => trackingStore.dispatch({ type: 'sessionStopped' });
    }
    return acquireNavigatorLock(() => {
      registerMaterials(content);
      setHasLock(true);
    });
  }, [acquireNavigatorLock, content, trackingStore]);

  return (
    <View
      aria-hidden
      testID="ar-host"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSize({ width: layout.width, height: layout.height })
      }
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      {hasLock && viewSize && (
        <ScenePropsContext value={{ trackingStore, logError, viewSize, ...sceneProps }}>
          <ViroARSceneNavigator
            initialScene={INITIAL_SCENE}
            provider="none"
            autofocus
            numberOfTrackedImages={TRACKED_IMAGE_COUNT}
            bloomEnabled={false}
          />
        </ScenePropsContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On unmount, iOS frees Viro's input controller but keeps the gesture recognisers that call it.
  host: { pointerEvents: 'none' },
});
