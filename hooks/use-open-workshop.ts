import { router } from 'expo-router';

import { useProgressSummary } from './use-progress-summary';

/** A type alias, because expo-router's parameters need an index signature. */
export type WorkshopParameters = { creationId?: string; new?: '1' };

/** While a found object is uncollected, the returned function offers the Gallery first. */
export function useOpenWorkshop(): (parameters?: WorkshopParameters) => void {
  const { uncollectedCount } = useProgressSummary();
  const pathname = uncollectedCount > 0 ? '/collect-first' : '/workshop';
  return (parameters) => router.navigate({ pathname, params: parameters });
}
