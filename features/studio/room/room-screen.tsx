import type { ReactElement } from 'react';

import { CreationLoader } from '@/features/studio/exhibit/creation-loader';
import { useCreation } from '@/features/studio/use-creation';

import { RoomView } from './room-view';

interface RoomScreenProps {
  creationId: string;
}

export function RoomScreen({ creationId }: RoomScreenProps): ReactElement {
  return (
    <CreationLoader creation={useCreation(creationId)}>
      {(creation, parts) => <RoomView creation={creation} parts={parts} />}
    </CreationLoader>
  );
}
