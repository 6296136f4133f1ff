import type { ContentPackage } from '@/domain/content';
import type { ArSession, ArViews } from '@/services/ar-session';

import { checkArSupport } from './check-ar-support';
import { createNavigatorLock } from './host/navigator-lock';
import { ViroHuntView } from './hunt/viro-hunt-view';
import { createArSession } from './session/create-ar-session';
import { createTrackingStore } from './session/tracking-store';
import { ViroWorkshopView } from './workshop/viro-workshop-view';

/** AR through ARKit and ARCore. docs/ar.md lists the Viro behaviour that this directory handles. */
export function createViroAr(content: ContentPackage): { arSession: ArSession; arViews: ArViews } {
  const trackingStore = createTrackingStore();
  const runtime = { content, trackingStore, acquireNavigatorLock: createNavigatorLock() };

  return {
    arSession: createArSession(trackingStore, checkArSupport),
    arViews: {
      HuntView: (props) => <ViroHuntView runtime={runtime} {...props} />,
      WorkshopView: (props) => <ViroWorkshopView runtime={runtime} {...props} />,
    },
  };
}
