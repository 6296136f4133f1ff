import { useNavigation } from 'expo-router';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colorTokens } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

export interface ClosableScreenProps {
  onClose: () => void;
}

interface EmbeddedScreenProps extends ClosableScreenProps {
  component: ComponentType<ClosableScreenProps>;
}

/**
 * Shows a whole screen above Hunt. Pushing it as a route would detach the AR view from its window,
 * which ends the session, and the next one would register every marker again.
 */
export function EmbeddedScreen({ component: Screen, onClose }: EmbeddedScreenProps): ReactElement {
  const navigation = useNavigation();

  useBackButton(onClose, useIsScreenVisible());

  // The back swipe of iOS would close Hunt itself.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(durationsMs.normal)}
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <Screen onClose={onClose} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colorTokens.page },
});
