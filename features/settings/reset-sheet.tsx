import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostcardOffer } from '@/components/loan/use-postcard-offer';
import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { showToast } from '@/components/ui/toast';
import { useCreationsStore, usePreferencesStore, useStores } from '@/context/stores-context';
import { useEraseVisitor } from '@/hooks/use-erase-visitor';
import { useIsLandscape } from '@/hooks/use-is-landscape';

interface ResetSheetProps {
  onClose: () => void;
}

/** Asks twice, and writes nothing until the second question is answered. */
export function ResetSheet({ onClose }: ResetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { resetProgress } = useStores();
  const eraseVisitor = useEraseVisitor();
  const hasCreations = useCreationsStore((state) => state.creations.length > 0);
  const isLoanModeEnabled = usePreferencesStore((state) => state.isLoanModeEnabled);
  const { previews, postcardLayer } = usePostcardOffer();
  const question = hasCreations ? 'creations' : 'visitor';
  const [isProgressConfirmed, setIsProgressConfirmed] = useState(false);
  const isLandscape = useIsLandscape();
  const deleteButton = (
    <Button
      variant="destructive"
      label={t(`settings.reset.${question}.delete`)}
      onPress={deleteEverything}
    />
  );
  const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />;

  function deleteEverything(): void {
    onClose();
    void eraseVisitor();
  }

  async function resetOnlyProgress(): Promise<void> {
    onClose();
    const message = t(
      hasCreations ? 'settings.reset.completedWithCreations' : 'settings.reset.completed',
    );
    showToast(
      (await resetProgress())
        ? { icon: 'checkmark-circle', message }
        : { icon: 'alert-circle', message: t('errors.eraseFailed') },
    );
  }

  if (postcardLayer) {
    return postcardLayer;
  }
  return (
    // The key starts the second question at its top, also for a screen reader.
    <ModalSheet key={String(isProgressConfirmed)} onClose={onClose}>
      {isProgressConfirmed && isLoanModeEnabled && previews}
      {isProgressConfirmed ? (
        <Notice
          icon={hasCreations ? 'easel' : 'people'}
          title={t(`settings.reset.${question}.title`)}
          message={t(`settings.reset.${question}.message`)}
        >
          {/* Never where the first question's confirmation was, so that a repeated tap is safe. */}
          {!isLandscape && deleteButton}
          <Button label={t(`settings.reset.${question}.keep`)} onPress={resetOnlyProgress} />
          {cancelButton}
          {isLandscape && deleteButton}
        </Notice>
      ) : (
        <Notice
          icon="refresh"
          title={t('settings.reset.progressTitle')}
          message={t('settings.reset.progressMessage')}
        >
          <Button
            variant="destructive"
            label={t('settings.reset.progressConfirm')}
            onPress={() => setIsProgressConfirmed(true)}
          />
          {cancelButton}
        </Notice>
      )}
    </ModalSheet>
  );
}
