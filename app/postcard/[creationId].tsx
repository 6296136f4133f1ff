import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostcardScreen } from '@/features/studio/postcard-screen';

export default function PostcardRoute(): ReactElement {
  const { creationId } = useLocalSearchParams<{ creationId: string }>();
  return <PostcardScreen key={creationId} creationId={creationId} />;
}
