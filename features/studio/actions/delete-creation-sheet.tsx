import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreationThumbnail } from '@/components/creation/creation-thumbnail';
import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import type { Creation } from '@/domain/creation';
import { useCreationTitle } from '@/hooks/use-creation-title';
import { useThumbnailRefresh } from '@/hooks/use-thumbnail-refresh';

interface DeleteCreationSheetProps {
  creation: Creation;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteCreationSheet({
  creation,
  onConfirm,
  onClose,
}: DeleteCreationSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = useCreationTitle(creation);
  useThumbnailRefresh();

  return (
    <ModalSheet onClose={onClose}>
      <Notice
        picture={<CreationThumbnail creation={creation} style={styles.thumbnail} />}
        title={t('studio.deleteConfirmation.title', { title })}
        message={t('studio.deleteConfirmation.message')}
      >
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('studio.actions.delete')}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Notice>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'center', width: 112 },
});
