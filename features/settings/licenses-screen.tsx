import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licenses from '@/assets/licenses.json';
import { SettingsColumns, SettingsPage } from '@/components/settings-page';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { SettingsSection } from './settings-section';

type LicensedPackage = (typeof licenses.packages)[number];

const LICENSE_TEXTS: Record<string, string> = licenses.licenseTexts;
const SPLIT_INDEX = Math.ceil(licenses.packages.length / 2);

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const closeSheet = (): void => setSelectedPackage(null);

  function renderPackages(packages: LicensedPackage[]): ReactElement {
    return (
      <SettingsSection padding={spacing.sm}>
        {packages.map((licensedPackage) => (
          <Touchable
            key={licensedPackage.name}
            label={`${licensedPackage.name}, ${licensedPackage.license}`}
            onPress={() => setSelectedPackage(licensedPackage)}
            style={[styles.row, hasLargeText && styles.stackedRow]}
          >
            <AppText variant="callout" style={!hasLargeText && styles.packageName}>
              {licensedPackage.name}
            </AppText>
            <Badge label={licensedPackage.license} style={!hasLargeText && styles.badge} />
          </Touchable>
        ))}
      </SettingsSection>
    );
  }

  return (
    <SettingsPage title={t('settings.licenses')}>
      <AppText variant="callout" color="textSecondary" style={styles.introduction}>
        {t('settings.licensesIntroduction')}
      </AppText>
      <SettingsColumns
        first={renderPackages(licenses.packages.slice(0, SPLIT_INDEX))}
        second={renderPackages(licenses.packages.slice(SPLIT_INDEX))}
      />
      {selectedPackage && (
        <ModalSheet onClose={closeSheet}>
          <SheetTitleBar title={selectedPackage.license} onClose={closeSheet} />
          <AppText variant="headline">{selectedPackage.name}</AppText>
          <AppText variant="callout">{selectedPackage.copyright}</AppText>
          <AppText variant="caption" color="textSecondary" accessibilityLanguage="en">
            {LICENSE_TEXTS[selectedPackage.license]}
          </AppText>
        </ModalSheet>
      )}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  packageName: { flex: 1 },
  badge: { maxWidth: '45%' },
});
