import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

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
  // Retained after a deletion, so that the figure stays on the screen during its exit transition.
  const [lastCreation, setLastCreation] = useState(storedCreation);
  if (storedCreation && storedCreation !== lastCreation) {
    setLastCreation(storedCreation);
  }
  const isRemoved = !storedCreation && lastCreation !== undefined;
  const isFocused = useIsFocused();

  // A creation is removed by Delete, or by emptying a draft in the Workshop above this screen.
  useEffect(() => {
    if (isRemoved && isFocused) {
      returnToStudio();
    }
  }, [isRemoved, isFocused]);

  return (
    <CreationLoader creation={lastCreation}>
      {(creation, parts) => (
        <CreationExhibit creation={creation} parts={parts} isJustSigned={isJustSigned}>
          <CreationActionBar creation={creation} />
        </CreationExhibit>
      )}
    </CreationLoader>
  );
}
