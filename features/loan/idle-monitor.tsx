import { useCallback, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { SheetHost } from '@/components/ui/sheet-host';
import { useDependencies } from '@/context/dependencies-context';
import { ScreenCoveredContext } from '@/context/screen-covered-context';
import { useIdlePromptStore, usePreferencesStore, useStores } from '@/context/stores-context';
import { isIdle } from '@/domain/loan';
import type { AppStores } from '@/store/create-app-stores';

import { IdlePrompt } from './idle-prompt';

/** The resolution of `lastUsedAt`, which keeps a touch from costing a write. */
const IDLE_CHECK_INTERVAL_MS = 15_000;

function hasVisitorData({ progress, creations, preferences }: AppStores): boolean {
  return (
    Object.keys(progress.getState().seenSculptures).length > 0 ||
    creations.getState().creations.length > 0 ||
    preferences.getState().lastArtistName !== ''
  );
}

/** In loan mode, covers `children` with `IdlePrompt` once they have gone unused for long. */
export function IdleMonitor({ children }: PropsWithChildren): ReactElement {
  const { getTimestamp } = useDependencies();
  const stores = useStores();
  const isLoanModeEnabled = usePreferencesStore((state) => state.isLoanModeEnabled);
  const isPromptOpen = useIdlePromptStore((state) => state.isOpen);

  const recordUse = useCallback(() => {
    const preferences = stores.preferences.getState();
    const elapsedMs = Math.abs(getTimestamp() - (preferences.lastUsedAt ?? 0));
    if (
      preferences.isLoanModeEnabled &&
      !stores.idlePrompt.getState().isOpen &&
      elapsedMs >= IDLE_CHECK_INTERVAL_MS
    ) {
      preferences.updatePreferences({ lastUsedAt: getTimestamp() });
    }
  }, [stores, getTimestamp]);

  useEffect(() => {
    if (!isLoanModeEnabled) {
      return;
    }
    function checkIdleTime(): void {
      const { lastUsedAt } = stores.preferences.getState();
      if (isIdle(lastUsedAt, getTimestamp()) && hasVisitorData(stores)) {
        stores.idlePrompt.getState().setIsOpen(true);
      }
    }
    checkIdleTime();
    const interval = setInterval(checkIdleTime, IDLE_CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', checkIdleTime);
    // A scan and a screen reader's actions involve no touch.
    const unsubscribers = [stores.progress, stores.creations].map((store) =>
      store.subscribe(recordUse),
    );
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [isLoanModeEnabled, stores, getTimestamp, recordUse]);

  function resumeVisit(): void {
    stores.idlePrompt.getState().setIsOpen(false);
    recordUse();
  }

  return (
    <View testID="idle-monitor" onTouchStart={recordUse} style={styles.content}>
      {/* A host of its own puts the prompt above the sheets that `children` have open. */}
      <SheetHost>
        <ScreenCoveredContext value={isPromptOpen}>{children}</ScreenCoveredContext>
        {isPromptOpen && <IdlePrompt onResume={resumeVisit} />}
      </SheetHost>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
