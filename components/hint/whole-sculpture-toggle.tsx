import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface WholeSculptureToggleProps {
  object: CollectibleObject;
  isWholeSculptureShown: boolean;
  isOnDark?: boolean;
  onToggle: () => void;
}

/** Switches a `HintPicture` between its two views. Absent when `object` has no close-up. */
export function WholeSculptureToggle({
  object,
  isWholeSculptureShown,
  isOnDark = false,
  onToggle,
}: WholeSculptureToggleProps): ReactElement | null {
  const { t } = useTranslation();
  const label = t(isWholeSculptureShown ? 'home.showCloseUp' : 'home.showWholeSculpture');
  const textVariant = useHasLargeText() ? 'caption' : 'callout';
  const color = isOnDark ? 'textOnDark' : 'textSecondary';

  if (object.closeUp === null) {
    return null;
  }
  return (
    <Touchable label={label} onPress={onToggle} style={styles.toggle}>
      <Icon name={isWholeSculptureShown ? 'search' : 'eye-outline'} size={20} color={color} />
      <AppText variant={textVariant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
