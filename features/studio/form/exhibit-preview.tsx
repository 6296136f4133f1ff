import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ModelLoadNotice } from '@/components/model-load-notice';
import { Backdrop } from '@/components/ui/backdrop';
import { radii } from '@/constants/layout';
import type { Creation, Part } from '@/domain/creation';
import type { CreationNames } from '@/domain/names';
import { CreationFigure } from '@/features/studio/exhibit/creation-figure';
import { useModelLibrary } from '@/hooks/use-model-library';

import { LabelPreview } from './label-preview';

interface ExhibitPreviewProps {
  /** Null while loading. */
  parts: readonly Part[] | null;
  names: CreationNames;
  creation: Creation;
  onAzimuthChange: (azimuthRad: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The figure and its label, in the height that the form leaves free. */
export function ExhibitPreview({
  parts,
  names,
  creation,
  onAzimuthChange,
  style,
}: ExhibitPreviewProps): ReactElement {
  const modelState = useModelLibrary();
  const hasFailed = modelState.status === 'failed';

  return (
    <View style={[styles.preview, hasFailed && styles.failedPreview, style]}>
      <Backdrop variant="stage" />
      {hasFailed ? (
        <ModelLoadNotice state={modelState} />
      ) : (
        <>
          <View style={styles.figure}>
            <CreationFigure
              modelState={modelState}
              parts={parts}
              frontAzimuthRad={creation.frontAzimuthRad}
              onAzimuthChange={onAzimuthChange}
            />
          </View>
          <LabelPreview names={names} createdAt={creation.createdAt} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 168,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  failedPreview: { minHeight: 248 },
  // Left of centre, so that the label does not cover the figure.
  figure: { position: 'absolute', height: '100%', aspectRatio: 0.85, maxWidth: '80%' },
});
