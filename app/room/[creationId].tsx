import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoomScreen } from '@/features/studio/room/room-screen';

export default function RoomRoute(): ReactElement {
  const { creationId } = useLocalSearchParams<{ creationId: string }>();
  return <RoomScreen key={creationId} creationId={creationId} />;
}
