import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import foundGlow from '@/assets/lottie/found_glow.json';
import { playTickHaptic } from '@/components/feedback';
import { LottieAnimation } from '@/components/lottie-animation';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import type { AssetId } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

import { StabilityRing } from './stability-ring';

// The overlay is laid out once at this radius, and follows the object by transform alone.
const LAYOUT_RADIUS = 100;
const MIN_RADIUS = 44;
const MAX_RADIUS = 300;
const OFF_SCREEN_CIRCLE = { x: -LAYOUT_RADIUS, y: -LAYOUT_RADIUS, radius: 0 };

interface ObjectOverlayProps {
  circle: DerivedValue<ProjectedSphere | null>;
  isTappable: boolean;
  /** A picture of the object, for when no AR view draws it. */
  image?: AssetId;
  onPress: () => void;
}

/** The ring, glow and touch target around a hidden object. */
export function ObjectOverlay({
  circle,
  isTappable,
  image,
  onPress,
}: ObjectOverlayProps): ReactElement {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, radius } = circle.get() ?? OFF_SCREEN_CIRCLE;
    return {
      transform: [
        { translateX: x - LAYOUT_RADIUS },
        { translateY: y - LAYOUT_RADIUS },
        { scale: Math.min(Math.max(radius, MIN_RADIUS), MAX_RADIUS) / LAYOUT_RADIUS },
      ],
    };
  });

  useEffect(() => {
    if (isTappable) {
      playTickHaptic();
    }
  }, [isTappable]);

  return (
    <Animated.View style={[styles.overlay, positionStyle]}>
      {isTappable && (
        <LottieAnimation
          source={foundGlow}
          isLooping
          isPlaying={isScreenVisible}
          style={styles.glow}
        />
      )}
      <Touchable
        label={t('hunt.glowingObject')}
        feedback="tile"
        disabled={!isTappable}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, image !== undefined && styles.imageDisc]}
      >
        <StabilityRing isComplete={isTappable} />
        {image !== undefined && <Image source={image} contentFit="contain" style={styles.image} />}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 2 * LAYOUT_RADIUS,
    height: 2 * LAYOUT_RADIUS,
  },
  glow: { position: 'absolute', inset: -0.6 * LAYOUT_RADIUS },
  imageDisc: { borderRadius: LAYOUT_RADIUS, backgroundColor: colorTokens.cameraPanel },
  image: { position: 'absolute', inset: 0.24 * LAYOUT_RADIUS },
});
