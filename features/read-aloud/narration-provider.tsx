import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { useDependencies } from '@/context/dependencies-context';
import { NarrationContext } from '@/context/narration-context';
import { usePreferencesStore } from '@/context/stores-context';
import { createNarrationStore } from '@/store/narration-store';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

export function NarrationProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const { speech, logError } = useDependencies();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isEnabled =
    usePreferencesStore((state) => state.isReadAloudEnabled) && !isScreenReaderEnabled;
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  const [store] = useState(() => {
    function disableReadAloud(message: string): void {
      updatePreferences({ isReadAloudEnabled: false });
      showToast({ icon: 'volume-mute', message });
    }

    return createNarrationStore({
      speech,
      onMissingVoice: () => disableReadAloud(i18n.t('readAloud.missingVoice')),
      onError: (error) => {
        logError('speech.speak', error);
        disableReadAloud(i18n.t('readAloud.failure'));
      },
    });
  });

  useEffect(() => store.getState().setIsEnabled(isEnabled), [store, isEnabled]);

  return <NarrationContext value={store}>{children}</NarrationContext>;
}
