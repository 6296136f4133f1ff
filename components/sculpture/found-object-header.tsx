import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { GradientFill } from '@/components/ui/gradient-fill';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useLocalizeField } from '@/locales/use-language';

interface FoundObjectHeaderProps {
  object: CollectibleObject;
}

/** The new find and the count, above the Fact sheet's title on a tablet. */
export function FoundObjectHeader({ object }: FoundObjectHeaderProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { foundCount } = useProgressSummary();

  return (
    <View style={styles.header}>
      <View style={styles.disc}>
        <GradientFill name="gold" />
        <Image source={object.image} style={styles.image} />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="overline" color="overline">
          {t('facts.foundTitle')}
        </AppText>
        <AppText variant="title">{localizeField(object, 'name')}</AppText>
      </View>
      <Badge label={t('common.foundCount', { foundCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colorTokens.border,
  },
  disc: {
    width: 72,
    height: 72,
    padding: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  image: { flex: 1 },
  texts: { flexGrow: 1 },
});
