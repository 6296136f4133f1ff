import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';
import type { Creation } from '@/domain/creation';
import { openRenameForm, openSignForm, returnToStudio } from '@/features/studio/studio-navigation';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';

import { PresentationTiles } from './presentation-tiles';
import { useCreationActions } from './use-creation-actions';

interface CreationActionBarProps {
  creation: Creation;
}

export function CreationActionBar({ creation }: CreationActionBarProps): ReactElement {
  const { t } = useTranslation();
  const openWorkshop = useOpenWorkshop();
  const { requestDuplicate, requestDelete, actionSheets } = useCreationActions({
    onDuplicated: returnToStudio,
  });

  return (
    <>
      {creation.status === 'draft' ? (
        <Button
          variant="gold"
          icon="create-outline"
          label={t('studio.form.signTitle')}
          onPress={() => openSignForm(creation.id)}
        />
      ) : (
        <PresentationTiles creationId={creation.id} />
      )}
      <Button
        variant="secondary"
        icon="hammer-outline"
        label={t('studio.actions.openInWorkshop')}
        onPress={() => openWorkshop({ creationId: creation.id })}
      />
      <View style={styles.row}>
        <ActionTile
          icon="copy-outline"
          label={t('studio.actions.duplicate')}
          onPress={() => requestDuplicate(creation)}
        />
        <ActionTile
          icon="pencil-outline"
          label={t('studio.actions.rename')}
          onPress={() => openRenameForm(creation.id)}
        />
        <ActionTile
          icon="trash-outline"
          label={t('studio.actions.delete')}
          onPress={() => requestDelete(creation)}
        />
      </View>
      {actionSheets}
    </>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

// The icon is above the label, so that three German labels fit in one row at 320 points.
function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable label={label} feedback="tile" onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs / 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
