import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useContent, useDependencies } from '@/context/dependencies-context';
import { getMarkerOrder } from '@/domain/tracking/marker-order';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useArState } from '@/hooks/use-ar-state';
import { useModelLibrary } from '@/hooks/use-model-library';
import { FrameRateCanvas } from '@/rendering/three/frame-rate-canvas';

import { createProbeFigure } from './checks/probe-figure';
import type { DeviceCheck } from './use-device-check';

type CheckStageProps = Pick<DeviceCheck, 'runningCheckId' | 'reportFrameRate'>;

/** Mounts the GL canvas or the AR view that the running check measures, never both. */
export function CheckStage({ runningCheckId, reportFrameRate }: CheckStageProps): ReactElement {
  const { t } = useTranslation();
  const { arViews, content } = useDependencies();
  const { readyMarkerCount, markerCount } = useArState();
  const sculptureIds = useMemo(() => getMarkerOrder(content.sculptures, [], {}), [content]);
  const isArCheck = runningCheckId === 'arStart' || runningCheckId === 'markers';
  const instruction = t(isArCheck ? 'deviceCheck.stage.ar' : 'deviceCheck.stage.wait');
  useAnnouncement(instruction);

  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <AppText variant="captionStrong">{instruction}</AppText>
        {runningCheckId === 'markers' && (
          <AppText variant="caption" color="textSecondary">
            {t('hunt.preparing', { readyMarkerCount, markerCount })}
          </AppText>
        )}
      </View>
      <View style={styles.picture}>
        {runningCheckId === 'frameRate' ? (
          <ProbeFigure onMeasure={reportFrameRate} />
        ) : (
          <Icon name="pulse" size={56} color="overline" />
        )}
        {isArCheck && <arViews.HuntView sculptureIds={sculptureIds} isCovered />}
      </View>
    </Card>
  );
}

interface ProbeFigureProps {
  onMeasure: DeviceCheck['reportFrameRate'];
}

function ProbeFigure({ onMeasure }: ProbeFigureProps): ReactElement | null {
  const content = useContent();
  const { getMonotonicTime } = useDependencies();
  const modelState = useModelLibrary();
  const parts = useMemo(() => createProbeFigure(content), [content]);

  return modelState.status === 'ready' ? (
    <FrameRateCanvas
      modelLibrary={modelState.modelLibrary}
      parts={parts}
      getMonotonicTime={getMonotonicTime}
      onMeasure={onMeasure}
    />
  ) : null;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  picture: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colorTokens.tile,
  },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
