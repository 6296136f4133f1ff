import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';

/** Replaces the hint once no object is locked. */
export function AllFoundPanel(): ReactElement {
  const { t } = useTranslation();
  const { objects } = useContent();
  const { uncollectedCount } = useProgressSummary();

  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.objects}>
        {objects.map(({ id, image }) => (
          <Image key={id} source={image} contentFit="contain" style={styles.object} />
        ))}
      </View>
      <AppText role="heading" variant="headline" color="textOnDark" align="center">
        {t('common.allFound')}
      </AppText>
      <View style={styles.actions}>
        {uncollectedCount > 0 && (
          <Button
            variant="raised"
            size="medium"
            label={t('hunt.collectFirst')}
            onPress={() => router.dismissTo('/gallery')}
            style={styles.action}
          />
        )}
        <Button
          variant="gold"
          size="medium"
          label={t('common.workshop')}
          onPress={() => router.replace('/workshop')}
          style={styles.action}
        />
      </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
