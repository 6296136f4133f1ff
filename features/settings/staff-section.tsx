import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { SettingsRow } from './settings-row';
import { SettingsSection } from './settings-section';

export function StaffSection(): ReactElement {
  const { t } = useTranslation();
  const { getTimestamp } = useDependencies();
  const hasLargeText = useHasLargeText();
  const isLoanModeEnabled = usePreferencesStore((state) => state.isLoanModeEnabled);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  return (
    <SettingsSection title={t('settings.staff')}>
      <SwitchRow
        icon={hasLargeText ? undefined : 'people-outline'}
        label={t('settings.loanMode')}
        description={t('settings.loanModeDescription')}
        isChecked={isLoanModeEnabled}
        onChange={(isChecked) =>
          updatePreferences({ isLoanModeEnabled: isChecked, lastUsedAt: getTimestamp() })
        }
        style={styles.switchRow}
      />
      <SettingsRow
        icon="pulse-outline"
        label={t('deviceCheck.title')}
        onPress={() => router.navigate('/settings/device-check')}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingVertical: spacing.lg, backgroundColor: colorTokens.transparent },
});
