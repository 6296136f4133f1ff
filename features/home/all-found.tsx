import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CollectionPicture } from '@/components/collection-picture';
import { SpokenText } from '@/components/spoken-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { HomeLayout, useHeadingVariant } from './home-layout';

/** Home once no object is locked. */
export function AllFound(): ReactElement {
  const { t } = useTranslation();
  const headingVariant = useHeadingVariant();
  const { isTablet } = useScreenLayout();
  const hasUncollected = useProgressSummary().uncollectedCount > 0;
  const hasSeenFinale = usePreferencesStore((state) => state.hasSeenFinale);
  const title = t('common.allFound');
  const message = t('home.allFoundMessage');
  useReadAloud([title, message]);

  // For a visitor who left the Hunt, or closed the app, before the twelfth quiz ended.
  useFocusEffect(
    useCallback(() => {
      if (!hasSeenFinale) {
        router.navigate('/finale');
      }
    }, [hasSeenFinale]),
  );

  const picture = (
    <>
      <Backdrop variant="stage" />
      <CollectionPicture icon="checkmark" />
    </>
  );

  return (
    <HomeLayout picture={picture}>
      <SpokenText role="heading" variant={headingVariant}>
        {title}
      </SpokenText>
      <SpokenText variant={isTablet ? 'lead' : 'callout'} color="textSecondary">
        {message}
      </SpokenText>
      <Button
        icon={hasUncollected ? 'grid' : 'hammer-outline'}
        label={t(hasUncollected ? 'home.collectFirst' : 'home.openWorkshop')}
        onPress={() => router.navigate(hasUncollected ? '/gallery?section=objects' : '/workshop')}
        style={styles.button}
      />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
