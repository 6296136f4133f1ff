import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

const DISC_RISE = 19;

// Five labels share one row. A long press shows iOS's large content viewer instead.
const MAX_LABEL_SCALE = 1.2;

interface NavigationBarButtonProps {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  onPress: () => void;
}

export function NavigationBarButton({
  label,
  icon,
  activeIcon,
  isActive,
  onPress,
}: NavigationBarButtonProps): ReactElement {
  const riseProgress = useDerivedValue(() =>
    withTiming(isActive ? 1 : 0, { duration: durationsMs.normal }),
  );
  const discStyle = useAnimatedStyle(() => ({
    opacity: riseProgress.get(),
    transform: [
      { translateY: -DISC_RISE * riseProgress.get() },
      { scale: 0.5 + riseProgress.get() / 2 },
    ],
  }));

  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={isActive ? 'transparent' : 'textSecondary'} />
      <Animated.View style={[styles.disc, discStyle]}>
        <View style={styles.discFace}>
          <GradientFill name="activeDisc" />
          <Icon name={activeIcon} size={24} color="textOnDark" />
        </View>
      </Animated.View>
      <View style={styles.labelFrame}>
        <AppText
          variant="small"
          color={isActive ? 'text' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
  // The buttons are equally wide, so a long label extends into the space beside a short one.
  labelFrame: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -spacing.xs },
  disc: { position: 'absolute', top: 0, borderRadius: radii.pill, boxShadow: shadows.disc },
  discFace: {
    width: sizes.navigationDisc,
    height: sizes.navigationDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
