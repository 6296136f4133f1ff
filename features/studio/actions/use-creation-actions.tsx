import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useDependencies } from '@/context/dependencies-context';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation } from '@/domain/creation';
import { isAtCreationLimit } from '@/domain/creation-rules';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';

import { CreationLimitSheet } from './creation-limit-sheet';
import { DeleteCreationSheet } from './delete-creation-sheet';

interface CreationActionCallbacks {
  onDuplicated: () => void;
}

interface CreationActions {
  requestNewFigure: () => void;
  requestDuplicate: (creation: Creation) => Promise<void>;
  requestDelete: (creation: Creation) => void;
  /** The confirmation or limit sheet that a request opened. The caller renders it. */
  actionSheets: ReactElement;
}

export function useCreationActions({ onDuplicated }: CreationActionCallbacks): CreationActions {
  const { t } = useTranslation();
  const { logError } = useDependencies();
  const openWorkshop = useOpenWorkshop();
  const isAtLimit = useCreationsStore((state) => isAtCreationLimit(state.creations));
  const duplicateCreation = useCreationsStore((state) => state.duplicateCreation);
  const deleteCreation = useCreationsStore((state) => state.deleteCreation);
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const [creationToDelete, setCreationToDelete] = useState<Creation | null>(null);
  const isDuplicatingRef = useRef(false);

  function requestNewFigure(): void {
    if (isAtLimit) {
      setIsLimitSheetOpen(true);
    } else {
      openWorkshop({ new: '1' });
    }
  }

  async function requestDuplicate(creation: Creation): Promise<void> {
    if (isDuplicatingRef.current) {
      return;
    }
    if (isAtLimit) {
      setIsLimitSheetOpen(true);
      return;
    }
    isDuplicatingRef.current = true;
    try {
      await duplicateCreation(creation.id);
      showToast({ icon: 'copy', message: t('studio.actions.duplicated') });
      onDuplicated();
    } catch (error) {
      logError('creation.duplicate', error);
      showToast({ icon: 'alert-circle', message: t('studio.actions.duplicateFailed') });
    }
    isDuplicatingRef.current = false;
  }

  async function confirmDelete(creation: Creation): Promise<void> {
    setCreationToDelete(null);
    showToast(
      (await deleteCreation(creation.id))
        ? { icon: 'trash', message: t('studio.actions.deleted') }
        : { icon: 'alert-circle', message: t('studio.actions.deleteFailed') },
    );
  }

  const actionSheets = (
    <>
      {isLimitSheetOpen && <CreationLimitSheet onClose={() => setIsLimitSheetOpen(false)} />}
      {creationToDelete && (
        <DeleteCreationSheet
          creation={creationToDelete}
          onConfirm={() => confirmDelete(creationToDelete)}
          onClose={() => setCreationToDelete(null)}
        />
      )}
    </>
  );

  return { requestNewFigure, requestDuplicate, requestDelete: setCreationToDelete, actionSheets };
}
