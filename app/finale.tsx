import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { FinaleScreen } from '@/features/ending/finale-screen';
import { useProgressSummary } from '@/hooks/use-progress-summary';

export default function FinaleRoute(): ReactElement {
  return useProgressSummary().nextObject ? <Redirect href="/" /> : <FinaleScreen />;
}
