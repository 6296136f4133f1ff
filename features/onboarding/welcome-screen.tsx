import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import welcomeImage from '@/assets/images/welcome.webp';
import { LanguagePicker } from '@/components/language-picker';
import { AppText } from '@/components/ui/app-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { contentColumn, radii, spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';

export function WelcomeScreen(): ReactElement {
  const { deviceLanguage } = useDependencies();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);
  // Storing a language ends onboarding, so the choice stays local until it is confirmed.
  const [selectedLanguage, setSelectedLanguage] = useState(deviceLanguage);
  const { t } = useTranslation(undefined, { lng: selectedLanguage });
  const insets = useSafeAreaInsets();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <View style={[styles.stage, { paddingTop: insets.top + spacing.sm }]}>
        <Backdrop variant="stage" />
        <Image
          source={welcomeImage}
          accessible
          accessibilityLabel={t('onboarding.pictureDescription')}
          contentFit="contain"
          style={styles.picture}
        />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.column}>
          <View>
            <AppText
              role="heading"
              variant="wordmarkLarge"
              align="center"
              maxFontSizeMultiplier={1}
            >
              {t('common.appName')}
            </AppText>
            <AppText color="textSecondary" align="center" style={styles.introduction}>
              {t('onboarding.introduction')}
            </AppText>
          </View>
          <LanguagePicker
            selectedLanguage={selectedLanguage}
            selectedVariant="outlined"
            onSelect={setSelectedLanguage}
          />
          <Button label={t('onboarding.start')} onPress={() => setLanguage(selectedLanguage)} />
          <View style={styles.privacyNote}>
            <Icon name="lock-closed" size={13} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
              {t('onboarding.privacyNote')}
            </AppText>
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  stage: { flexGrow: 1, paddingBottom: radii.large + spacing.sm },
  picture: { flexGrow: 1, minHeight: 130 },
  panel: {
    marginTop: -radii.large,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colorTokens.page,
  },
  column: { ...contentColumn, gap: spacing.md },
  introduction: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
