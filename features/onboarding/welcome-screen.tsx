import { useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { createI18n } from '@/locales/create-i18n';

import { WelcomePanel } from './welcome-panel';
import { WelcomeStage } from './welcome-stage';

export function WelcomeScreen(): ReactElement {
  const { deviceLanguage } = useDependencies();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);
  const isLandscape = useIsLandscape();
  // Storing a language ends onboarding, so the choice stays local until it is confirmed.
  const [selectedLanguage, setSelectedLanguage] = useState(deviceLanguage);
  const i18n = useMemo(() => createI18n(selectedLanguage), [selectedLanguage]);

  return (
    <I18nextProvider i18n={i18n}>
      <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
        <WelcomeStage />
        <WelcomePanel
          selectedLanguage={selectedLanguage}
          onSelectLanguage={setSelectedLanguage}
          onStart={() => setLanguage(selectedLanguage)}
        />
      </View>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
});
