import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import foundGlow from '@/assets/lottie/found_glow.json';
import { LottieAnimation } from '@/components/lottie-animation';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { CollectibleObject } from '@/domain/content';
import type { ObjectStatus } from '@/domain/progress';
import { useLocalizeField } from '@/locales/use-language';

import { getSlotPosition, SLOT_PADDING, type GridLayout } from './grid-layout';

const GLOW_FADE = { duration: durationsMs.slow, reduceMotion: ReduceMotion.Never };

interface ObjectSlotProps {
  object: CollectibleObject;
  status: ObjectStatus;
  index: number;
  layout: GridLayout;
  /** True while the grid's canvas draws the collected objects in place of their images. */
  isCanvasDrawn: boolean;
  isAnimating: boolean;
  /** True while the object's Collect animation runs. */
  isCollecting: boolean;
  onPress: () => void;
}

/** One button in every status, so that a screen reader keeps its focus through Collect. */
export function ObjectSlot({
  object,
  status,
  index,
  layout,
  isCanvasDrawn,
  isAnimating,
  isCollecting,
  onPress,
}: ObjectSlotProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const name = localizeField(object, 'name');
  const { label, hint } = {
    locked: {
      label: t('gallery.lockedLabel', { number: index + 1, clue: localizeField(object, 'clue') }),
      hint: t('gallery.showsHint'),
    },
    found: { label: t('gallery.collectLabel', { name }), hint: undefined },
    collected: { label: name, hint: t('gallery.showsDetails') },
  }[status];
  const previewStyle = { width: layout.previewSize, height: layout.previewSize };

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      feedback="tile"
      onPress={onPress}
      style={[
        styles.slot,
        status === 'locked' ? styles.lockedSlot : styles.unlockedSlot,
        getSlotPosition(layout, index),
        { width: layout.slotWidth, height: layout.slotHeight },
      ]}
    >
      {status === 'locked' ? (
        <Image source={object.silhouette} tintColor={colorTokens.silhouette} style={previewStyle} />
      ) : (
        <>
          {(status === 'found' || isCollecting) && (
            <FoundGlow isVisible={status === 'found'} isAnimating={isAnimating} />
          )}
          <Image
            source={object.image}
            testID={`object-image-${object.id}`}
            style={[previewStyle, status === 'collected' && isCanvasDrawn && styles.hiddenImage]}
          />
          <View style={styles.label}>
            {status === 'found' ? (
              <Badge variant="primary" label={t('gallery.collect')} style={styles.collectPill} />
            ) : (
              <AppText
                variant="captionStrong"
                align="center"
                // A single word shrinks to fit. With a second line, it would break in the middle.
                numberOfLines={name.includes(' ') ? 2 : 1}
                adjustsFontSizeToFit
                style={{ fontSize: layout.nameFontSize }}
              >
                {name}
              </AppText>
            )}
          </View>
        </>
      )}
    </Touchable>
  );
}

interface FoundGlowProps {
  isVisible: boolean;
  isAnimating: boolean;
}

// No `exiting` animation, which would also keep the slot on screen when the album replaces the grid.
function FoundGlow({ isVisible, isAnimating }: FoundGlowProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, GLOW_FADE),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.glow, fadeStyle]}>
      <LottieAnimation source={foundGlow} isLooping isPlaying={isAnimating} style={styles.halo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center', borderRadius: radii.medium },
  lockedSlot: { justifyContent: 'center', backgroundColor: colorTokens.control },
  unlockedSlot: {
    paddingTop: SLOT_PADDING.top,
    paddingBottom: SLOT_PADDING.bottom,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.card,
  },
  glow: {
    borderWidth: 2,
    borderColor: colorTokens.gold,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.goldBackground,
    boxShadow: shadows.goldGlow,
  },
  halo: { alignSelf: 'center', height: '80%', aspectRatio: 1 },
  hiddenImage: { opacity: 0 },
  label: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  collectPill: {
    minHeight: 30,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: 0,
  },
});
