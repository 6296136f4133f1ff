import type { AppDependencies } from '@/services/app-dependencies';
import { createArSession } from '@/services/ar/create-ar-session';
import { createTrackingStore } from '@/services/ar/tracking-store';

import { checkArSupport } from './check-ar-support';
import { createNavigatorLock } from './host/navigator-lock';
import { ViroHuntView } from './hunt/viro-hunt-view';
import { ViroWorkshopView } from './workshop/viro-workshop-view';

type ViroDependencies = Pick<AppDependencies, 'content' | 'getMonotonicTime' | 'logError'>;

/** AR through ARKit and ARCore. docs/ar.md lists the Viro behaviour that this directory handles. */
export function createViroAr({
  content,
  getMonotonicTime,
  logError,
}: ViroDependencies): Pick<AppDependencies, 'arSession' | 'arViews'> {
  const trackingStore = createTrackingStore(getMonotonicTime);
  const runtime = { content, trackingStore, logError, acquireNavigatorLock: createNavigatorLock() };

  return {
    arSession: createArSession(trackingStore, () => checkArSupport(logError)),
    arViews: {
      HuntView: (props) => <ViroHuntView runtime={runtime} {...props} />,
      WorkshopView: (props) => <ViroWorkshopView runtime={runtime} {...props} />,
    },
  };
}
