import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/context/app-providers';
import type { Language } from '@/domain/language';
import { getStorageFailureCause } from '@/domain/storage-failure';
import { StorageFailureScreen } from '@/features/errors/storage-failure-screen';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { createI18n } from '@/locales/create-i18n';
import type { AppDependencies } from '@/services/app-dependencies';
import { DatabaseTooNewError, openStorage } from '@/services/open-storage';
import { createPreferencesRepository } from '@/services/preferences-repository';
import { createAppStores, getVisitorTexts, type AppStores } from '@/store/create-app-stores';

type LoadResult = { stores: AppStores } | { error: unknown; language: Language };

async function loadStores(
  dependencies: AppDependencies,
  { eraseVisitor = false } = {},
): Promise<LoadResult> {
  try {
    if (eraseVisitor) {
      // `openStorage` erases the rest when it finds no database.
      await dependencies.databaseFile.deleteFile();
    }
    const stores = createAppStores(dependencies, await openStorage(dependencies));
    dependencies.errorLog.setVisitorTextSource(() => getVisitorTexts(stores));
    return { stores };
  } catch (error) {
    dependencies.logError('storage.open', error);
    const { language } = createPreferencesRepository(dependencies).loadPreferences([]);
    return { error, language: language ?? dependencies.deviceLanguage };
  }
}

interface AppRootProps extends PropsWithChildren {
  dependencies: AppDependencies;
}

/** Renders `children` inside the providers once the fonts and the saved data have loaded. */
export function AppRoot({ dependencies, children }: AppRootProps): ReactElement | null {
  const areFontsReady = useAppFonts(dependencies.logError);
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

  async function reloadStores(options: { eraseVisitor: boolean }): Promise<void> {
    setLoadResult(null);
    setLoadResult(await loadStores(dependencies, options));
  }

  if (!isReady) {
    return null;
  }

  if ('error' in loadResult) {
    const { error } = loadResult;
    return (
      <I18nextProvider i18n={createI18n(loadResult.language)}>
        <SafeAreaProvider>
          <StorageFailureScreen
            cause={error instanceof DatabaseTooNewError ? 'tooNew' : getStorageFailureCause(error)}
            onRetry={() => reloadStores({ eraseVisitor: false })}
            onErase={() => reloadStores({ eraseVisitor: true })}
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
