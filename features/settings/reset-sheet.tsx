import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { showToast } from '@/components/ui/toast';
import { useStores } from '@/context/stores-context';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ResetSheetProps {
  onClose: () => void;
}

/** Asks twice, and writes nothing until the second question is answered. */
export function ResetSheet({ onClose }: ResetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { resetProgress } = useStores();
  const [isProgressConfirmed, setIsProgressConfirmed] = useState(false);
  const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />;
  useAnnouncement(isProgressConfirmed ? t('settings.reset.creationsTitle') : null);

  function deleteEverything(): void {
    onClose();
    resetProgress({ deleteCreations: true });
  }

  function keepCreations(): void {
    onClose();
    resetProgress({ deleteCreations: false });
    showToast({ icon: 'checkmark-circle', message: t('settings.reset.completed') });
  }

  return (
    <ModalSheet onClose={onClose}>
      {isProgressConfirmed ? (
        <Notice
          icon="easel"
          title={t('settings.reset.creationsTitle')}
          message={t('settings.reset.creationsMessage')}
        >
          <Button
            variant="destructive"
            label={t('settings.reset.deleteCreations')}
            onPress={deleteEverything}
          />
          <Button label={t('settings.reset.keepCreations')} onPress={keepCreations} />
          {cancelButton}
        </Notice>
      ) : (
        <Notice
          icon="refresh"
          title={t('settings.reset.progressTitle')}
          message={t('settings.reset.progressMessage')}
        >
          {cancelButton}
          {/* Last, so that the second tap of a double tap lands on the next step's Cancel. */}
          <Button
            variant="destructive"
            label={t('settings.reset.progressConfirm')}
            onPress={() => setIsProgressConfirmed(true)}
          />
        </Notice>
      )}
    </ModalSheet>
  );
}
