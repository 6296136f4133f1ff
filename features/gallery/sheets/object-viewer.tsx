import { useMemo, type ReactElement } from 'react';

import { FigureViewer } from '@/components/figure-viewer/figure-viewer';
import type { CollectibleObject } from '@/domain/content';
import { createPart, type Part } from '@/domain/creation';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import type { ModelLibrary } from '@/services/model-library';

interface ObjectViewerProps {
  modelLibrary: ModelLibrary;
  object: CollectibleObject;
  label: string;
  isVisible: boolean;
}

/** A `FigureViewer` for one object, which stands on its shadow. */
export function ObjectViewer({ object, ...viewerProps }: ObjectViewerProps): ReactElement {
  const { modelLibrary } = viewerProps;
  const parts = useMemo(
    () => [createStandingPart(object.id, modelLibrary)],
    [object, modelLibrary],
  );

  return <FigureViewer parts={parts} turnsOnce hasPlinth={false} {...viewerProps} />;
}

function createStandingPart(objectId: string, modelLibrary: ModelLibrary): Part {
  const centeredPart = createPart({ id: objectId, creationId: '', objectId });
  const { min } = getFigureBounds([centeredPart], modelLibrary.getGeometry);
  return { ...centeredPart, position: [0, -min.y, 0] };
}
