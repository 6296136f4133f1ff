import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { usePreferencesStore } from '@/context/stores-context';

interface ReadAloudToggleProps {
  /** The look while off. The toggle is gold while on. */
  variant?: 'secondary' | 'raised' | 'overlay';
  style?: StyleProp<ViewStyle>;
}

export function ReadAloudToggle({
  variant = 'secondary',
  style,
}: ReadAloudToggleProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((state) => state.isReadAloudEnabled);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  return (
    <IconButton
      role="switch"
      aria-checked={isEnabled}
      label={t('readAloud.toggle')}
      icon={isEnabled ? 'volume-high' : 'volume-medium-outline'}
      variant={isEnabled ? 'gold' : variant}
      onPress={() => updatePreferences({ isReadAloudEnabled: !isEnabled })}
      style={style}
    />
  );
}
