import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreationThumbnail } from '@/components/creation/creation-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DISPLAY_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import type { Creation } from '@/domain/creation';
import { openCreationDetail } from '@/features/studio/studio-navigation';
import { useCreationTitle } from '@/hooks/use-creation-title';

interface CreationCardProps {
  creation: Creation;
  width: number;
  isHorizontal: boolean;
  dateFormat: Intl.DateTimeFormat;
  onOpenMenu: (creation: Creation) => void;
}

export const CreationCard = memo(function CreationCard({
  creation,
  width,
  isHorizontal,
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

  const badgeVariant = isHorizontal ? 'secondary' : 'overlay';
  const badges = (
    <View style={[styles.badges, !isHorizontal && styles.overlaidBadges]}>
      {isDraft && <Badge variant={badgeVariant} label={t('studio.draft')} />}
      {copyNumber !== null && (
        <Badge variant={badgeVariant} label={t('studio.copy', { copyNumber })} />
      )}
    </View>
  );

  return (
    <Card style={{ width }}>
      <Touchable
        label={label}
        feedback="tile"
        onPress={() => openCreationDetail(creation.id)}
        style={[styles.body, isHorizontal && styles.horizontalBody]}
      >
        <View style={isHorizontal && styles.sidePicture}>
          <CreationThumbnail creation={creation} style={styles.thumbnail} />
          {!isHorizontal && badges}
        </View>
        <View style={[styles.texts, isHorizontal && styles.sideTexts]}>
          <AppText
            variant={isHorizontal ? 'title' : 'label'}
            numberOfLines={isHorizontal ? 3 : 2}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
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
          {isHorizontal && badges}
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
  body: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  horizontalBody: { flexDirection: 'row', gap: spacing.sm },
  sidePicture: { width: '34%' },
  thumbnail: { borderRadius: radii.large - spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingRight: spacing.xl },
  overlaidBadges: { position: 'absolute', bottom: spacing.xs, left: spacing.xs, right: 0 },
  texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', padding: spacing.xs },
  sideTexts: { justifyContent: 'center', gap: spacing.xs },
  details: { paddingRight: spacing.xl },
  menuButton: { position: 'absolute', right: 0, bottom: spacing.xs },
});
