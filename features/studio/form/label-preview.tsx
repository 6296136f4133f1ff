import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Signature } from '@/components/creation/signature';
import { AppText } from '@/components/ui/app-text';
import { colorTokens, shadows } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { normalizeName, type CreationNames } from '@/domain/names';

interface LabelPreviewProps {
  names: CreationNames;
  createdAt: number;
}

/** The label on the plinth. It repeats the fields, so it is decorative. */
export function LabelPreview({ names, createdAt }: LabelPreviewProps): ReactElement {
  const { t } = useTranslation();
  const year = new Date(createdAt).getFullYear();
  const artistName = normalizeName(names.artistName);

  return (
    <View aria-hidden style={styles.label}>
      <Signature
        artistName={artistName || t('studio.form.signaturePlaceholder')}
        color={artistName ? 'text' : 'inputBorder'}
        fullSizeLength={8}
      />
      <View style={styles.titleRow}>
        <AppText variant="small" numberOfLines={3} allowFontScaling={false} style={styles.title}>
          {normalizeName(names.title) || t('studio.untitled')}
        </AppText>
        <AppText variant="small" color="textSecondary" allowFontScaling={false}>
          {year}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    maxWidth: '56%',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
