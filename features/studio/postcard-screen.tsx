import type { ReactElement } from 'react';

import { Postcard } from '@/components/creation/postcard';
import { UnknownCreationScreen } from '@/components/creation-notice-screens';
import { navigateBack } from '@/components/navigate-back';

import { useCreation } from './use-creation';

interface PostcardScreenProps {
  creationId: string;
}

export function PostcardScreen({ creationId }: PostcardScreenProps): ReactElement {
  const creation = useCreation(creationId);

  if (!creation) {
    return <UnknownCreationScreen />;
  }
  return <Postcard creation={creation} onClose={navigateBack} />;
}
