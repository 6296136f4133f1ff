import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { Sculpture } from '@/domain/content';
import { getContainedSize } from '@/domain/photo-layout';
import { useLocalizeField } from '@/locales/use-language';

import { clampZoom, NO_ZOOM, scaleZoom } from './photo-zoom';

const BUTTON_ZOOM_FACTOR = 2;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const TIMING = { duration: durationsMs.normal };

interface PhotoViewerProps {
  sculpture: Sculpture;
  onClose: () => void;
}

/** The photo over the whole window. A pinch, a double tap or a button zooms, and a drag pans. */
export function PhotoViewer({ sculpture, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const photo = getContainedSize(viewport, sculpture.photoAspectRatio);
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
    zoom.set(clampZoom(scaleZoom(zoom.get(), scaleChange, focus), photo, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.section)
    .onEnd(({ x, y }) => {
      const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_ZOOM_FACTOR, focus);
      zoom.set(withTiming(clampZoom(target, photo, viewport), TIMING));
    });

  function zoomAtCenter(factor: number): void {
    const target = scaleZoom(zoom.get(), factor, { x: 0, y: 0 });
    zoom.set(withTiming(clampZoom(target, photo, viewport), TIMING));
  }

  // Clamped again, because a rotation changes the limits.
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampZoom(zoom.get(), photo, viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const right = insets.right + spacing.md;

  return (
    <ModalLayer onClose={onClose}>
      <StatusBar hidden />
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View
            accessible
            role="img"
            aria-label={localizeField(sculpture, 'altText') || localizeField(sculpture, 'title')}
            style={[photo, zoomStyle]}
          >
            {/* A bitmap downscaled to the view would be blurred once enlarged. */}
            <Image source={sculpture.photo} allowDownscaling={false} style={photo} />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="raised"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={[styles.control, { top: insets.top + spacing.sm, left: insets.left + spacing.md }]}
      />
      <View style={[styles.control, { bottom: insets.bottom + spacing.md, right }]}>
        <IconButton
          isRepeatable
          variant="raised"
          icon="add"
          label={t('album.zoomIn')}
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isRepeatable
          variant="raised"
          icon="remove"
          label={t('album.zoomOut')}
          onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colorTokens.text,
  },
  control: { position: 'absolute', gap: spacing.xs },
});
