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
import type { Language } from '@/domain/language';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

interface WelcomePanelProps {
  selectedLanguage: Language;
  onSelectLanguage: (language: Language) => void;
  onStart: () => void;
}

export function WelcomePanel({
  selectedLanguage,
  onSelectLanguage,
  onStart,
}: WelcomePanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const introduction = t('onboarding.introduction');
  useReadAloud([introduction]);

  const landscapeStyle: ViewStyle = {
    width: hasLargeText ? '62%' : '48%',
    paddingLeft: sidePadding.paddingLeft - insets.left,
    paddingTop: insets.top,
  };

  // With large text the picker comes first and the note scrolls, so that both controls are in view.
  const languagePicker = (
    <LanguagePicker
      selectedLanguage={selectedLanguage}
      selectedVariant="outlined"
      onSelect={onSelectLanguage}
    />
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
        contentContainerStyle={styles.content}
      >
        {hasLargeText && languagePicker}
        <View>
          <AppText role="heading" variant="wordmarkLarge" align="center" maxFontSizeMultiplier={1}>
            {t('common.appName')}
          </AppText>
          <SpokenText
            variant={isTablet ? 'lead' : 'body'}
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
      <Button label={t('onboarding.start')} onPress={onStart} />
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
  introduction: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
