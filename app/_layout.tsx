import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DoubleTapBlocker } from '@/components/ui/double-tap-guard';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast';
import { WriteFailureBanner } from '@/features/errors/write-failure-banner';
import { IdleMonitor } from '@/features/loan/idle-monitor';
import { AppStack } from '@/features/navigation/app-stack';
import { NarrationProvider } from '@/features/read-aloud/narration-provider';

export { RenderErrorScreen as ErrorBoundary } from '@/features/errors/render-error-screen';

export default function AppStackLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <NarrationProvider>
          <WriteFailureBanner>
            <IdleMonitor>
              <SheetHost>
                <AppStack />
              </SheetHost>
            </IdleMonitor>
            <ToastHost />
          </WriteFailureBanner>
        </NarrationProvider>
        <DoubleTapBlocker />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
