import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackingWarningPill } from '@/components/camera-status-pill';
import { playTickHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useArState } from '@/hooks/use-ar-state';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

interface FloorPromptProps {
  confirmLabel: string;
}

/** Guides the visitor until the figure stands on the floor. The AR view draws the reticle. */
export function FloorPrompt({ confirmLabel }: FloorPromptProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const { arSession } = useDependencies();
  const { status, floorStatus, trackingWarning } = useArState();
  const isDetected = floorStatus === 'detected';
  const step = isDetected ? 'detected' : 'searching';
  const title = status === 'starting' ? t('hunt.starting') : t(`workshop.floor.${step}.title`);
  const message = t(`workshop.floor.${step}.message`);
  useAnnouncement(title);
  useReadAloud(status === 'starting' ? [] : [title, message]);

  function confirmFloor(): void {
    arSession.confirmFloorPlane();
    playTickHaptic();
  }

  return (
    <View
      style={[styles.column, sidePadding, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      {trackingWarning !== null && <TrackingWarningPill />}
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, isLandscape && styles.sidePanel]}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="headline" color="textOnDark" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="textOnDark" align="center">
          {message}
        </AppText>
        <Button
          variant={isDetected ? 'gold' : 'secondary'}
          label={confirmLabel}
          disabled={!isDetected}
          onPress={confirmFloor}
          style={styles.button}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingTop: spacing.lg, pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    marginTop: 'auto',
    borderRadius: radii.large,
    backgroundColor: colorTokens.cameraPanel,
  },
  // Leaves the centre of the screen, where the reticle lies, uncovered.
  sidePanel: { alignSelf: 'flex-end', width: '35%' },
  content: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.sm },
});
