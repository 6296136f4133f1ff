import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureViewer } from '@/components/figure-viewer/figure-viewer';
import { ModelLoadNotice } from '@/components/model-load-notice';
import type { Part } from '@/domain/creation';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import type { ModelLibraryState } from '@/hooks/use-model-library';

interface CreationFigureProps {
  modelState: ModelLibraryState;
  /** Null while loading. */
  parts: readonly Part[] | null;
  frontAzimuthRad: number;
  turnsOnce?: boolean;
  onAzimuthChange?: (azimuthRad: number) => void;
}

/** Fills its parent with the rotatable figure. Memoised, so that typing a name draws no frame. */
export const CreationFigure = memo(function CreationFigure({
  modelState,
  parts,
  ...viewerProps
}: CreationFigureProps): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();

  if (modelState.status !== 'ready') {
    return <ModelLoadNotice state={modelState} />;
  }
  if (!parts) {
    return <ModelLoadNotice state={{ status: 'loading' }} />;
  }
  return (
    <FigureViewer
      // Signing again may choose another front.
      key={viewerProps.frontAzimuthRad}
      modelLibrary={modelState.modelLibrary}
      parts={parts}
      label={t('studio.figureLabel')}
      isVisible={isVisible}
      {...viewerProps}
    />
  );
});
