import { useState, type ReactElement } from 'react';

import type { Creation } from '@/domain/creation';

import { CreationActionBar } from './actions/creation-action-bar';
import { CreationExhibit } from './exhibit/creation-exhibit';
import { CreationLoader } from './exhibit/creation-loader';
import { returnToStudio } from './studio-navigation';
import { useCreation } from './use-creation';

interface CreationDetailScreenProps {
  creationId: string;
  /** Turns the figure once while its caption slides in. */
  isJustSigned: boolean;
}

export function CreationDetailScreen({
  creationId,
  isJustSigned,
}: CreationDetailScreenProps): ReactElement {
  const storedCreation = useCreation(creationId);
  // Shown while the screen slides out, in place of the notice for an unknown creation.
  const [deletedCreation, setDeletedCreation] = useState<Creation>();

  function handleDeleted(creation: Creation): void {
    setDeletedCreation(creation);
    returnToStudio();
  }

  return (
    <CreationLoader creation={storedCreation ?? deletedCreation}>
      {(creation, parts) => (
        <CreationExhibit creation={creation} parts={parts} isJustSigned={isJustSigned}>
          <CreationActionBar creation={creation} onDeleted={handleDeleted} />
        </CreationExhibit>
      )}
    </CreationLoader>
  );
}
