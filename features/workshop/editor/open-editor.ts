import { findById } from '@/domain/content';
import type { Creation } from '@/domain/creation';
import type { AppStores } from '@/store/create-app-stores';

import { createEditor, type Editor } from './create-editor';
import type { EditorOptions } from './editor-core';

type OpenEditorOptions = Pick<
  EditorOptions,
  'creationId' | 'initialParts' | 'screenSize' | 'getGeometry' | 'generateId'
>;

/** Creates an editor that reads the visitor's progress from `stores` and saves to them. */
export function openEditor(
  { creations, progress }: Pick<AppStores, 'creations' | 'progress'>,
  options: OpenEditorOptions,
): Editor {
  const { creationId } = options;
  const findCreation = (): Creation | undefined =>
    findById(creations.getState().creations, creationId);

  return createEditor({
    ...options,
    frontAzimuthRad: findCreation()?.frontAzimuthRad ?? 0,
    getCollectedObjectIds: () =>
      Object.values(progress.getState().objectStates)
        .filter(({ status }) => status === 'collected')
        .map(({ objectId }) => objectId),
    isCreationFinished: () => findCreation()?.status === 'finished',
    saveParts: (parts) => creations.getState().saveParts(creationId, parts),
    saveFrontAzimuth: (azimuthRad) => creations.getState().setFrontAzimuth(creationId, azimuthRad),
  });
}
