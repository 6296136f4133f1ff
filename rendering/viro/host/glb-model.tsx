import { Viro3DObject } from '@reactvision/react-viro';
import { createContext, use, type ComponentProps, type ReactElement } from 'react';

import type { LogError } from '@/services/error-log';

export const LogErrorContext = createContext<LogError | null>(null);

type GlbModelProps = Omit<ComponentProps<typeof Viro3DObject>, 'type' | 'onError'>;

/** Logs a failed load, after which Viro draws nothing. Requires a `TrackedScene` above it. */
export function GlbModel(props: GlbModelProps): ReactElement {
  const logError = use(LogErrorContext)!;

  return (
    <Viro3DObject
      type="GLB"
      onError={({ nativeEvent }) => logError('ar.loadModel', nativeEvent.error)}
      {...props}
    />
  );
}
