import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/context/app-providers';
import { StorageFailureScreen } from '@/features/errors/storage-failure-screen';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { createI18n } from '@/locales/create-i18n';
import type { AppDependencies } from '@/services/app-dependencies';
import { DatabaseTooNewError, openStorage } from '@/services/open-storage';
import { createAppStores, type AppStores } from '@/store/create-app-stores';

type LoadResult = { stores: AppStores } | { error: unknown };

async function loadStores(
  dependencies: AppDependencies,
  { eraseDatabase = false } = {},
): Promise<LoadResult> {
  try {
    if (eraseDatabase) {
      await dependencies.databaseFile.deleteFile();
    }
    return { stores: createAppStores(dependencies, await openStorage(dependencies)) };
  } catch (error) {
    return { error };
  }
}

interface AppRootProps extends PropsWithChildren {
  dependencies: AppDependencies;
}

/** Renders `children` inside the providers once the fonts and the saved data have loaded. */
export function AppRoot({ dependencies, children }: AppRootProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [loadResult, setLoadResult] = useState<LoadResult | null>(null);
  const isReady = areFontsReady && loadResult !== null;

  useEffect(() => {
    void loadStores(dependencies).then(setLoadResult);
  }, [dependencies]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  async function reloadStores(options: { eraseDatabase: boolean }): Promise<void> {
    setLoadResult(null);
    setLoadResult(await loadStores(dependencies, options));
  }

  if (!isReady) {
    return null;
  }

  if ('error' in loadResult) {
    return (
      <I18nextProvider i18n={createI18n(dependencies.deviceLanguage)}>
        <SafeAreaProvider>
          <StorageFailureScreen
            cause={loadResult.error instanceof DatabaseTooNewError ? 'tooNew' : 'unreadable'}
            onRetry={() => reloadStores({ eraseDatabase: false })}
            onErase={() => reloadStores({ eraseDatabase: true })}
          />
        </SafeAreaProvider>
      </I18nextProvider>
    );
  }

  return (
    <AppProviders dependencies={dependencies} stores={loadResult.stores}>
      {children}
    </AppProviders>
  );
}
