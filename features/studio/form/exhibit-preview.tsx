import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TurnHint } from '@/components/figure-viewer/turn-hint';
import { ModelLoadNotice } from '@/components/model-load-notice';
import { Backdrop } from '@/components/ui/backdrop';
import { radii } from '@/constants/layout';
import type { Creation, Part } from '@/domain/creation';
import type { CreationNames } from '@/domain/names';
import { CreationFigure } from '@/features/studio/exhibit/creation-figure';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useModelLibrary } from '@/hooks/use-model-library';

import { LabelPreview } from './label-preview';

/** At `figure`, the whole form fits the smallest phone. */
const MIN_HEIGHTS = { figure: 132, notice: 248, largeTextNotice: 352 };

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
  const noticeHeight = useHasLargeText() ? MIN_HEIGHTS.largeTextNotice : MIN_HEIGHTS.notice;
  const minHeight = hasFailed ? noticeHeight : MIN_HEIGHTS.figure;

  return (
    <View style={[styles.preview, { minHeight }, style]}>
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
          <TurnHint edge="top" />
          <LabelPreview names={names} createdAt={creation.createdAt} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  // Left of centre, so that the label does not cover the figure.
  figure: { position: 'absolute', height: '100%', aspectRatio: 0.85, maxWidth: '80%' },
});
