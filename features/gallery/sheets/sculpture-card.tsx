import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { AssetId } from '@/domain/content';

interface SculptureCardProps {
  photo: AssetId;
  overline: string;
  title: string;
  /** Empty strings are left out. */
  details: readonly string[];
  children?: ReactNode;
}

export function SculptureCard({
  photo,
  overline,
  title,
  details,
  children,
}: SculptureCardProps): ReactElement {
  const detailText = details.filter(Boolean).join(' · ');

  return (
    <View style={styles.card}>
      <View accessible style={styles.summary}>
        <Image source={photo} style={styles.photo} />
        <View style={styles.texts}>
          <AppText variant="overline" color="overline">
            {overline}
          </AppText>
          <AppText variant="headline">{title}</AppText>
          {detailText !== '' && (
            <AppText variant="caption" color="textSecondary">
              {detailText}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colorTokens.border,
    borderRadius: radii.large,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 68, height: 84, borderRadius: radii.small, backgroundColor: colorTokens.tile },
  texts: { flex: 1, gap: 2 },
});
