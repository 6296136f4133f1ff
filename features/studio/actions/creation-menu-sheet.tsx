import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreationThumbnail } from '@/components/creation/creation-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import type { Creation } from '@/domain/creation';
import { openRenameForm } from '@/features/studio/studio-navigation';
import { useCreationTitle } from '@/hooks/use-creation-title';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';

interface CreationMenuSheetProps {
  creation: Creation;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function CreationMenuSheet({
  creation,
  onDuplicate,
  onDelete,
  onClose,
}: CreationMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = useCreationTitle(creation);
  const openWorkshop = useOpenWorkshop();
  const menuItems = [
    {
      action: 'open',
      icon: 'hammer-outline',
      onSelect: () => openWorkshop({ creationId: creation.id }),
    },
    { action: 'duplicate', icon: 'copy-outline', onSelect: onDuplicate },
    { action: 'rename', icon: 'pencil-outline', onSelect: () => openRenameForm(creation.id) },
    { action: 'delete', icon: 'trash-outline', onSelect: onDelete },
  ] as const;

  return (
    <ModalSheet onClose={onClose}>
      <View style={styles.header}>
        <CreationThumbnail creation={creation} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="callout" color="textSecondary">
            {creation.artistName ?? t('studio.unsigned')}
          </AppText>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View>
        {menuItems.map(({ action, icon, onSelect }) => {
          const label = t(`studio.actions.${action}`);
          const color = action === 'delete' ? 'error' : 'text';
          return (
            <Touchable
              key={action}
              label={label}
              style={styles.item}
              onPress={() => {
                onClose();
                onSelect();
              }}
            >
              <Icon name={icon} color={color} />
              <AppText variant="headline" color={color} style={styles.text}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.tile },
  text: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colorTokens.border,
  },
});
