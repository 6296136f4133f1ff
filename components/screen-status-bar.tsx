import { StatusBar, type StatusBarProps } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useHasWriteFailure } from '@/hooks/use-has-write-failure';

/** `style` gives way to dark text while the pale `WriteFailureBanner` lies under the status bar. */
export function ScreenStatusBar({ style, hidden }: StatusBarProps): ReactElement {
  const hasWriteFailure = useHasWriteFailure();

  return <StatusBar style={hasWriteFailure ? 'dark' : style} hidden={hidden} />;
}
