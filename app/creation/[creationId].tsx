import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CreationDetailScreen } from '@/features/studio/creation-detail-screen';

export default function CreationDetailRoute(): ReactElement {
  const { creationId, signed } = useLocalSearchParams<{ creationId: string; signed?: string }>();
  return (
    <CreationDetailScreen key={creationId} creationId={creationId} isJustSigned={signed === '1'} />
  );
}
