import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectFirstScreen } from '@/features/ending/collect-first-screen';
import type { WorkshopParameters } from '@/hooks/use-open-workshop';
import { useProgressSummary } from '@/hooks/use-progress-summary';

export default function CollectFirstRoute(): ReactElement {
  const parameters = useLocalSearchParams<WorkshopParameters>();

  return useProgressSummary().uncollectedCount > 0 ? (
    <CollectFirstScreen workshopParameters={parameters} />
  ) : (
    <Redirect href={{ pathname: '/workshop', params: parameters }} />
  );
}
