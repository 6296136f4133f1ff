import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n } from '@/locales/create-i18n';
import type { AppDependencies } from '@/services/app-dependencies';
import type { AppStores } from '@/store/create-app-stores';

import { DependenciesContext } from './dependencies-context';
import { StoresContext } from './stores-context';

interface AppProvidersProps {
  dependencies: AppDependencies;
  stores: AppStores;
  children: ReactNode;
}

export function AppProviders({ dependencies, stores, children }: AppProvidersProps): ReactElement {
  const language = useStore(
    stores.preferences,
    (state) => state.language ?? dependencies.deviceLanguage,
  );
  const [i18n] = useState(() => createI18n(language));

  // A layout effect, so that no frame shows the previous language.
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <DependenciesContext value={dependencies}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </StoresContext>
    </DependenciesContext>
  );
}
