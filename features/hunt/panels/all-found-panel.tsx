import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';

/** Replaces the hint once no object is locked. */
export function AllFoundPanel(): ReactElement {
  const { t } = useTranslation();
  const { objects } = useContent();
  const { uncollectedCount } = useProgressSummary();
  const hasLargeText = useHasLargeText();
  // The pictures would make the panel cover the viewfinder.
  const isCompact = useIsShortScreen() || hasLargeText;
  useReadAloud([t('common.allFound')]);

  return (
    <View style={styles.panel}>
      {!isCompact && (
        <View aria-hidden style={styles.objects}>
          {objects.map(({ id, image }) => (
            <Image key={id} source={image} contentFit="contain" style={styles.object} />
          ))}
        </View>
      )}
      <SpokenText role="heading" variant="headline" color="textOnDark" align="center">
        {t('common.allFound')}
      </SpokenText>
      {uncollectedCount > 0 ? (
        <Button
          variant="gold"
          size="medium"
          label={t('hunt.collectFirst')}
          onPress={() => router.dismissTo('/gallery?section=objects')}
        />
      ) : (
        <Button
          variant="gold"
          size="medium"
          label={t('common.workshop')}
          onPress={() => router.replace('/workshop')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.large,
    backgroundColor: colorTokens.cameraPanel,
  },
  objects: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  object: { width: '16.6%', height: 40 },
});
