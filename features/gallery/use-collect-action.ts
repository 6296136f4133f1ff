import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage, playSuccessHaptic } from '@/components/feedback';
import { durationsMs } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

interface CollectAction {
  /** The objects whose Collect animation is running. */
  collectingObjects: readonly CollectibleObject[];
  collectObject: (object: CollectibleObject) => void;
  collectAllObjects: () => void;
}

/** Calls `onAnimationEnd` when the last Collect animation has ended. */
export function useCollectAction(onAnimationEnd: () => void): CollectAction {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const markObjectCollected = useProgressStore((state) => state.collectObject);
  const [collectingObjects, setCollectingObjects] = useState<readonly CollectibleObject[]>([]);
  const endAnimation = useEffectEvent(() => {
    setCollectingObjects([]);
    onAnimationEnd();
  });

  useEffect(() => {
    if (collectingObjects.length > 0) {
      const timeoutId = setTimeout(() => endAnimation(), durationsMs.reward);
      return () => clearTimeout(timeoutId);
    }
  }, [collectingObjects]);

  function collectObjects(foundObjects: CollectibleObject[], announcement: string): void {
    foundObjects.forEach(({ id }) => markObjectCollected(id));
    setCollectingObjects([...collectingObjects, ...foundObjects]);
    playSuccessHaptic();
    announceMessage(announcement);
  }

  return {
    collectingObjects,
    collectObject: (object) =>
      collectObjects([object], t('gallery.collected', { name: localizeField(object, 'name') })),
    collectAllObjects: () =>
      collectObjects(
        objects.filter(({ id }) => objectStates[id].status === 'found'),
        t('gallery.collectedAll'),
      ),
  };
}
