import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguagePicker } from '@/components/language-picker';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLanguage } from '@/locales/use-language';

export function WelcomePanel(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsShortScreen() && !isLandscape;
  const phoneVariant = isCompact ? 'callout' : 'body';
  const introduction = t('onboarding.introduction');
  useReadAloud([introduction]);

  const landscapeStyle: ViewStyle = {
    width: hasLargeText ? '62%' : '48%',
    paddingLeft: sidePadding.paddingLeft - insets.left,
    paddingTop: insets.top,
  };

  // Storing a language ends onboarding, so the choice changes only the texts until it is confirmed.
  const languagePicker = (
    <LanguagePicker selectedVariant="outlined" onSelect={(choice) => i18n.changeLanguage(choice)} />
  );
  const privacyNote = (
    <View style={styles.privacyNote}>
      <Icon name="lock-closed" size={13} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
        {t('onboarding.privacyNote')}
      </AppText>
    </View>
  );

  return (
    <View
      style={[
        styles.panel,
        sidePadding,
        { paddingBottom: insets.bottom + spacing.md },
        isLandscape ? landscapeStyle : styles.portraitPanel,
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        {/* With large text the picker comes first and the note scrolls, to keep both controls in view. */}
        {hasLargeText && languagePicker}
        <View>
          <AppText
            role="heading"
            variant={isCompact ? 'wordmark' : 'wordmarkLarge'}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {t('common.appName')}
          </AppText>
          <SpokenText
            variant={isTablet ? 'lead' : phoneVariant}
            color="textSecondary"
            align="center"
            style={styles.introduction}
          >
            {introduction}
          </SpokenText>
        </View>
        {!hasLargeText && languagePicker}
        {hasLargeText && privacyNote}
      </ScrollView>
      <Button label={t('onboarding.start')} onPress={() => setLanguage(language)} />
      {!hasLargeText && privacyNote}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', gap: spacing.md, backgroundColor: colorTokens.page },
  portraitPanel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingTop: spacing.md },
  tabletContent: { gap: spacing.xxl, paddingTop: spacing.xxl },
  introduction: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
