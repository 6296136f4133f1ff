import { createContext, use } from 'react';

import type { ContentPackage } from '@/domain/content';
import type { AppDependencies } from '@/services/app-dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires an AppProviders ancestor');
  }
  return dependencies;
}

export function useContent(): ContentPackage {
  return useDependencies().content;
}
