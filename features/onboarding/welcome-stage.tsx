import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Illustration } from '@/components/illustration';
import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { AppText } from '@/components/ui/app-text';
import { Backdrop } from '@/components/ui/backdrop';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLocalizeField } from '@/locales/use-language';

const LOGO_HEIGHT = 40;

/** The museum's logo and name above a picture. */
export function WelcomeStage(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { museum } = useContent();
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const isShortScreen = useIsShortScreen();
  // Large text would leave it the size of an icon.
  const isPictureHidden = useHasLargeText() && isShortScreen && !isLandscape;
  const [logoAspectRatio, setLogoAspectRatio] = useState(1);

  return (
    <View
      style={[
        styles.stage,
        sidePadding,
        { paddingTop: insets.top + spacing.sm },
        isLandscape ? styles.landscapeStage : styles.portraitStage,
      ]}
    >
      <Backdrop variant="stage" />
      <View style={styles.header}>
        {museum.logo !== null && (
          <Image
            testID="museum-logo"
            source={museum.logo}
            contentFit="contain"
            onLoad={({ source }) => setLogoAspectRatio(source.width / source.height)}
            style={[styles.logo, { width: LOGO_HEIGHT * logoAspectRatio }]}
          />
        )}
        <AppText variant={isTablet ? 'headline' : 'captionStrong'} style={styles.museumName}>
          {localizeField(museum, 'name')}
        </AppText>
        <ReadAloudToggle variant="raised" />
      </View>
      {!isPictureHidden && (
        <Illustration
          name="welcome"
          description={t('onboarding.pictureDescription')}
          style={styles.picture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel overlaps the stage by `radii.large`.
  stage: { flexGrow: 1, paddingBottom: radii.large + spacing.sm },
  portraitStage: { marginBottom: -radii.large },
  landscapeStage: { flexBasis: 0, paddingRight: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { height: LOGO_HEIGHT, maxWidth: '36%' },
  museumName: { flex: 1 },
  picture: { flexGrow: 1, minHeight: 64 },
});
