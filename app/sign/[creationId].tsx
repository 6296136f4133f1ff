import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignScreen } from '@/features/studio/sign-screen';

export default function SignRoute(): ReactElement {
  const { creationId } = useLocalSearchParams<{ creationId: string }>();
  return <SignScreen key={creationId} creationId={creationId} />;
}
