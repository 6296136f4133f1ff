import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemNotice } from '@/components/camera-problem-notice';
import { CameraStatusPill, TrackingWarningPill } from '@/components/camera-status-pill';
import { FloorPrompt } from '@/components/floor-prompt';
import { ModelLoadNotice } from '@/components/model-load-notice';
import { navigateBack } from '@/components/navigate-back';
import { ScreenStatusBar } from '@/components/screen-status-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import type { Creation, Part } from '@/domain/creation';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { CreationLoader } from '@/features/studio/exhibit/creation-loader';
import { useCreation } from '@/features/studio/use-creation';
import { useArCamera } from '@/hooks/use-ar-camera';
import { useArState } from '@/hooks/use-ar-state';
import { useModelLibrary } from '@/hooks/use-model-library';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { getLifeSizeScale } from './life-size';

interface RoomScreenProps {
  creationId: string;
}

/** The creation life-size on the floor, with no editing controls. */
export function RoomScreen({ creationId }: RoomScreenProps): ReactElement {
  return (
    <CreationLoader creation={useCreation(creationId)}>
      {(creation, parts) => <RoomView creation={creation} parts={parts} />}
    </CreationLoader>
  );
}

interface RoomViewProps {
  creation: Creation;
  /** Null while loading. */
  parts: readonly Part[] | null;
}

function RoomView({ creation, parts }: RoomViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const { arSession, arViews } = useDependencies();
  const camera = useArCamera();
  const { floorStatus, trackingWarning } = useArState();
  const modelState = useModelLibrary();
  const figureScale = useMemo(
    () =>
      modelState.status === 'ready' && parts && parts.length > 0
        ? getLifeSizeScale(getFigureBounds(parts, modelState.modelLibrary.getGeometry))
        : 1,
    [modelState, parts],
  );
  const isFigureShown = camera.problem === null && floorStatus === 'confirmed';
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };

  function renderStatus(): ReactElement {
    if (camera.problem) {
      return (
        <ScrollView contentContainerStyle={[styles.notice, sidePadding, bottomPadding]}>
          <CameraProblemNotice problem={camera.problem} camera={camera} purpose="workshop">
            <Button
              variant="secondary"
              label={t('studio.postcard.title')}
              onPress={() => router.replace(`/postcard/${creation.id}`)}
            />
          </CameraProblemNotice>
        </ScrollView>
      );
    }
    if (modelState.status !== 'ready') {
      return <ModelLoadNotice state={modelState} />;
    }
    if (!isFigureShown) {
      return <FloorPrompt confirmLabel={t('studio.room.confirm')} />;
    }
    return (
      <View style={[styles.caption, sidePadding, bottomPadding]}>
        {trackingWarning ? (
          <TrackingWarningPill />
        ) : (
          <CameraStatusPill icon="people" message={t('studio.room.hint')} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="light" />
      {camera.viewKey !== null && parts && (
        <arViews.WorkshopView
          key={camera.viewKey}
          parts={parts}
          frontAzimuthRad={creation.frontAzimuthRad}
          figureScale={figureScale}
        />
      )}
      <View style={[styles.header, sidePadding, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigateBack}
        />
        {isFigureShown && (
          <Button
            variant="overlay"
            size="medium"
            icon="move"
            label={t('studio.room.move')}
            onPress={arSession.requestFloorPlane}
          />
        )}
      </View>
      <View style={styles.status}>{renderStatus()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  status: { flex: 1 },
  notice: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
  caption: { marginTop: 'auto' },
});
