import { useEffect, useState } from 'react';

import type { GestureSession } from './editor/editor-core';

/** An object, because the worklets Babel plugin gives each callback a copy of a captured variable. */
export interface SessionHolder<Input> {
  session: GestureSession<Input> | null;
}

/**
 * Holds the session of a control's drag, and finishes it when the control unmounts: its handler then
 * receives no end event, and the editor would reject every later action.
 */
export function useSessionHolder<Input>(): SessionHolder<Input> {
  const [holder] = useState<SessionHolder<Input>>({ session: null });
  useEffect(() => () => holder.session?.finish(), [holder]);
  return holder;
}
