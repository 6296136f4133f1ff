import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/feedback';
import { ObjectsNotice } from '@/components/objects-notice';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { usePreferencesStore } from '@/context/stores-context';
import { OBJECT_COUNT } from '@/domain/content';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';

interface BuildInvitationSheetProps {
  onClose: () => void;
}

/** Leads to the Workshop: once after the first few objects, and again when all are collected. */
export function BuildInvitationSheet({ onClose }: BuildInvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const openWorkshop = useOpenWorkshop();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const { collectedObjects } = useProgressSummary();
  const variant = collectedObjects.length === OBJECT_COUNT ? 'celebration' : 'invitation';
  const title = t(`gallery.${variant}Title`);
  const message = t(`gallery.${variant}Message`);
  useReadAloud([title, message]);

  useEffect(() => {
    playSuccessHaptic();
    updatePreferences({ hasSeenBuildInvitation: true });
  }, [updatePreferences]);

  function acceptInvitation(): void {
    onClose();
    openWorkshop();
  }

  return (
    <ModalSheet onClose={onClose}>
      <ObjectsNotice objects={collectedObjects} status="collected" title={title} message={message}>
        <Button
          icon="hammer-outline"
          label={t('gallery.openWorkshop')}
          onPress={acceptInvitation}
        />
        <Button
          variant="plain"
          size="medium"
          label={t(`gallery.${variant}Dismiss`)}
          onPress={onClose}
        />
      </ObjectsNotice>
    </ModalSheet>
  );
}
