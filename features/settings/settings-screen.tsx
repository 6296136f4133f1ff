import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '@/components/language-picker';
import { SettingsColumns, SettingsPage } from '@/components/settings-page';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';

import { PrivacyNote } from './privacy-note';
import { ResetSheet } from './reset-sheet';
import { SettingsRow } from './settings-row';
import { SettingsSection } from './settings-section';
import { StaffSection } from './staff-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  const visitSections = (
    <>
      <SettingsSection title={t('common.language')} padding={spacing.sm}>
        <LanguagePicker selectedVariant="primary" onSelect={setLanguage} />
      </SettingsSection>
      <SettingsSection title={t('settings.tutorials')}>
        <SettingsRow
          icon="scan-outline"
          label={t('tutorial.titles.search')}
          onPress={() => router.navigate('/tutorial/search')}
        />
        <SettingsRow
          icon="hammer-outline"
          label={t('tutorial.titles.build')}
          onPress={() => router.navigate('/tutorial/build')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.privacy')} padding={spacing.lg}>
        <PrivacyNote />
      </SettingsSection>
    </>
  );
  const appSections = (
    <>
      <SettingsSection title={t('settings.aboutSection')}>
        <SettingsRow
          icon="information-circle-outline"
          label={t('settings.about')}
          onPress={() => router.navigate('/settings/about')}
        />
        <SettingsRow
          icon="document-text-outline"
          label={t('settings.licenses')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          icon="refresh"
          label={t('settings.reset.action')}
          isDestructive
          onPress={() => setIsResetSheetOpen(true)}
        />
      </SettingsSection>
      <StaffSection />
    </>
  );

  return (
    <SettingsPage title={t('common.settings')}>
      <SettingsColumns first={visitSections} second={appSections} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {isResetSheetOpen && <ResetSheet onClose={() => setIsResetSheetOpen(false)} />}
    </SettingsPage>
  );
}
