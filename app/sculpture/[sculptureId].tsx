import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SculptureScreen } from '@/features/album/sculpture-screen';

export default function SculptureRoute(): ReactElement {
  const { sculptureId } = useLocalSearchParams<{ sculptureId: string }>();
  return <SculptureScreen key={sculptureId} sculptureId={sculptureId} />;
}
