import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `onBack` instead of navigating on Android's back button. The latest subscriber takes the
 * event, so a changed `onBack` must not subscribe again: it would outrank the layers above it.
 */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
