import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreationThumbnail } from '@/components/creation/creation-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/layout';
import type { Creation } from '@/domain/creation';
import { openCreationDetail } from '@/features/studio/studio-navigation';
import { useCreationTitle } from '@/hooks/use-creation-title';

interface CreationCardProps {
  creation: Creation;
  width: number;
  dateFormat: Intl.DateTimeFormat;
  onOpenMenu: (creation: Creation) => void;
}

export const CreationCard = memo(function CreationCard({
  creation,
  width,
  dateFormat,
  onOpenMenu,
}: CreationCardProps): ReactElement {
  const { t } = useTranslation();
  const title = useCreationTitle(creation);
  const artistName = creation.artistName ?? t('studio.unsigned');
  const date = dateFormat.format(creation.createdAt);
  const { copyNumber } = creation;
  const isDraft = creation.status === 'draft';
  const label = [title, artistName, date, ...(isDraft ? [t('studio.draft')] : [])].join(', ');

  return (
    <Card style={{ width }}>
      <Touchable
        label={label}
        feedback="tile"
        onPress={() => openCreationDetail(creation.id)}
        style={styles.body}
      >
        <View>
          <CreationThumbnail creation={creation} style={styles.thumbnail} />
          <View style={styles.badges}>
            {isDraft && <Badge variant="raised" label={t('studio.draft')} />}
            {copyNumber !== null && (
              <Badge variant="raised" label={t('studio.copy', { copyNumber })} />
            )}
          </View>
        </View>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {creation.title ?? t('studio.untitled')}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {artistName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {date}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        label={t('studio.actions.menu', { title })}
        onPress={() => onOpenMenu(creation)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { flexGrow: 1, padding: spacing.sm, paddingBottom: spacing.md },
  thumbnail: { borderRadius: radii.large - spacing.sm },
  badges: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  title: { flexGrow: 1, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  details: { paddingLeft: spacing.xs, paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', right: 0, bottom: spacing.xs },
});
