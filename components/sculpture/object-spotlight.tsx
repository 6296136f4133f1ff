import { Image } from 'expo-image';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { Circle, Defs, Line, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { CollectibleObject } from '@/domain/content';
import {
  getLeaderLine,
  getRegionCircle,
  type LeaderLine,
  type PhotoCircle,
  type PhotoRectangle,
} from '@/domain/photo-layout';
import type { Size } from '@/domain/size';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLocalizeField } from '@/locales/use-language';

import { FlyingObject } from './flying-object';
import { usePictureInsets } from './photo-page';

const PIN_IMAGE_SIZE = 32;
/** The pin repeats a name that the panel shows in full size, and must leave the photo visible. */
const MAX_PIN_FONT_SCALE = 1.3;
/** The light fades out between the region's radius and this multiple of it. */
const FALLOFF_TO_RADIUS_RATIO = 1.6;
const SHADE_OPACITY = 0.42;

interface ObjectSpotlightProps {
  object: CollectibleObject;
  photo: PhotoRectangle;
  container: Size;
  /** True first animates the object's image from the centre of the screen to its position. */
  isJustFound: boolean;
}

/** Labels `object` in its sculpture's photo, and highlights its `photoRegion` if it has one. */
export function ObjectSpotlight({
  object,
  photo,
  container,
  isJustFound,
}: ObjectSpotlightProps): ReactElement {
  const localizeField = useLocalizeField();
  const insets = usePictureInsets();
  const isMotionReduced = useReducedMotion();
  const [pinSize, handlePinLayout] = useLayoutSize();
  const hasFlight = isJustFound && !isMotionReduced;
  const circle = object.photoRegion && getRegionCircle(photo, object.photoRegion);
  const left = insets.left + spacing.lg;
  const { width: pinWidth = 0, height: pinHeight = 0 } = pinSize ?? {};
  const upperTop = insets.top + spacing.md;
  const lowerTop = container.height - insets.bottom - spacing.sm - pinHeight;
  // On a small photo, the pin would cover the sculpture's head, so the plinth is preferred.
  const coversHead = !photo.isFullBleed && left + pinWidth > container.width / 2;
  const [preferredTop, fallbackTop] = coversHead ? [lowerTop, upperTop] : [upperTop, lowerTop];
  const coversObject =
    circle !== null &&
    circle.x - circle.radius < left + pinWidth &&
    Math.abs(circle.y - preferredTop - pinHeight / 2) < circle.radius + pinHeight / 2;
  const top = coversObject ? fallbackTop : preferredTop;
  const maxWidth = container.width - left - insets.right - sizes.touchTarget - spacing.xl;
  const pinImageCircle = {
    x: left + spacing.xs + PIN_IMAGE_SIZE / 2,
    y: top + spacing.xs + PIN_IMAGE_SIZE / 2,
    radius: PIN_IMAGE_SIZE / 2,
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.slow).delay(hasFlight ? durationsMs.slow : 0)}
        style={StyleSheet.absoluteFill}
      >
        {circle && pinSize && (
          <Spotlight
            circle={circle}
            line={getLeaderLine({ left, top, ...pinSize }, circle)}
            container={container}
          />
        )}
        <View
          testID="object-pin"
          onLayout={handlePinLayout}
          style={[styles.pin, { left, top, maxWidth }]}
        >
          <GradientFill name="gold" />
          <View style={styles.pinDisc}>
            <Image source={object.image} style={styles.pinImage} />
          </View>
          <AppText
            variant="label"
            maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}
            numberOfLines={1}
            style={styles.pinLabel}
          >
            {localizeField(object, 'name')}
          </AppText>
        </View>
      </Animated.View>
      {hasFlight && <FlyingObject image={object.image} target={circle ?? pinImageCircle} />}
    </View>
  );
}

interface SpotlightProps {
  circle: PhotoCircle;
  line: LeaderLine;
  container: Size;
}

function Spotlight({ circle, line, container }: SpotlightProps): ReactElement {
  const gradientId = useId();

  return (
    <Svg testID="spotlight" {...container}>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={circle.x}
          cy={circle.y}
          r={circle.radius * FALLOFF_TO_RADIUS_RATIO}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colorTokens.goldLight} stopOpacity={0.08} />
          <Stop offset={0.55} stopColor={colorTokens.goldLight} stopOpacity={0.12} />
          <Stop offset={0.7} stopColor="black" stopOpacity={0.04} />
          <Stop offset={1} stopColor="black" stopOpacity={SHADE_OPACITY} />
        </RadialGradient>
      </Defs>
      <Rect {...container} fill={`url(#${gradientId})`} />
      <Line {...line} stroke={colorTokens.goldLight} strokeWidth={2} />
      <Circle
        cx={line.x2}
        cy={line.y2}
        r={5}
        fill={colorTokens.gold}
        stroke={colorTokens.card}
        strokeWidth={2}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  pinDisc: {
    width: PIN_IMAGE_SIZE,
    height: PIN_IMAGE_SIZE,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
  },
  pinImage: { flex: 1 },
  pinLabel: { flexShrink: 1 },
});
