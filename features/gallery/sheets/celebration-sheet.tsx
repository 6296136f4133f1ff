import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import celebration from '@/assets/lottie/celebration.lot';
import { playSuccessHaptic } from '@/components/feedback';
import { LottieAnimation } from '@/components/lottie-animation';
import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';
import type { CollectibleObject } from '@/domain/content';
import { useAnimationAsset } from '@/hooks/use-animation-asset';
import { useAnnouncement } from '@/hooks/use-announcement';

const RING_TO_SCREEN_HEIGHT_RATIO = 0.38;
const OBJECT_TO_RING_SIZE_RATIO = 0.165;
const RADIUS_TO_RING_SIZE_RATIO = 0.37;
const MEDAL_TO_RING_SIZE_RATIO = 0.3;
const OBJECT_STAGGER_MS = 60;

interface CelebrationSheetProps {
  onClose: () => void;
}

export function CelebrationSheet({ onClose }: CelebrationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { objects } = useContent();
  const frame = useSafeAreaFrame();
  const ringSize = Math.min(
    frame.height * RING_TO_SCREEN_HEIGHT_RATIO,
    frame.width - 2 * spacing.xl,
  );
  useAnnouncement(t('gallery.celebrationTitle'));
  useEffect(() => playSuccessHaptic(), []);

  function openWorkshop(): void {
    onClose();
    router.navigate('/workshop');
  }

  return (
    <ModalSheet onClose={onClose}>
      <ObjectRing objects={objects} size={ringSize} />
      <Notice title={t('gallery.celebrationTitle')} message={t('gallery.celebrationMessage')}>
        <Button
          icon="hammer-outline"
          label={t('gallery.celebrationAction')}
          onPress={openWorkshop}
        />
        <Button
          variant="plain"
          size="medium"
          label={t('gallery.celebrationDismiss')}
          onPress={onClose}
        />
      </Notice>
    </ModalSheet>
  );
}

interface ObjectRingProps {
  objects: readonly CollectibleObject[];
  size: number;
}

/** The objects appear one after another around a medal, clockwise from the top. */
function ObjectRing({ objects, size }: ObjectRingProps): ReactElement {
  const confetti = useAnimationAsset(celebration);
  const objectSize = size * OBJECT_TO_RING_SIZE_RATIO;
  const medalSize = size * MEDAL_TO_RING_SIZE_RATIO;
  const radius = size * RADIUS_TO_RING_SIZE_RATIO;
  const centerOffset = (size - objectSize) / 2;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {confetti && <LottieAnimation source={confetti} style={styles.confetti} />}
      <View style={[styles.medal, { width: medalSize, height: medalSize }]}>
        <GradientFill name="gold" />
        <Icon name="trophy" size={medalSize / 2} />
      </View>
      {objects.map((object, index) => {
        const angle = (2 * Math.PI * index) / objects.length;
        const position = {
          left: centerOffset + radius * Math.sin(angle),
          top: centerOffset - radius * Math.cos(angle),
        };
        return (
          <Animated.View
            key={object.id}
            entering={ZoomIn.delay(durationsMs.normal + index * OBJECT_STAGGER_MS)}
            style={[styles.object, position]}
          >
            <Image source={object.image} style={{ width: objectSize, height: objectSize }} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colorTokens.goldBackground,
  },
  confetti: { position: 'absolute', width: '130%', height: '130%' },
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    boxShadow: shadows.goldGlow,
  },
  object: { position: 'absolute' },
});
