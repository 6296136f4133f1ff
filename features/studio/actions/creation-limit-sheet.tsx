import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { MAX_CREATION_COUNT } from '@/domain/creation';

interface CreationLimitSheetProps {
  onClose: () => void;
}

export function CreationLimitSheet({ onClose }: CreationLimitSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ModalSheet onClose={onClose}>
      <Notice
        icon="albums"
        title={t('studio.limit.title')}
        message={t('studio.limit.message', { maxCount: MAX_CREATION_COUNT })}
      >
        <Button label={t('studio.limit.confirm')} onPress={onClose} />
      </Notice>
    </ModalSheet>
  );
}
