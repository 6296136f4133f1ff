import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RenameScreen } from '@/features/studio/rename-screen';

export default function RenameRoute(): ReactElement {
  const { creationId } = useLocalSearchParams<{ creationId: string }>();
  return <RenameScreen key={creationId} creationId={creationId} />;
}
