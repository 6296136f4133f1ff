import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import emptyWorkshopImage from '@/assets/images/empty_workshop.webp';
import { CameraStatusPill, TrackingWarningPill } from '@/components/camera-status-pill';
import { Button } from '@/components/ui/button';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { useViewStore, useWorkshopStore } from '@/features/workshop/workshop-context';
import { useArState } from '@/hooks/use-ar-state';

import { ObjectTray } from './object-tray';
import { PartActionBar, type PartActionBarProps } from './part-action-bar';
import { SaveIndicator } from './save-indicator';
import { ScaleControl } from './scale-control';

interface EditingControlsProps extends PartActionBarProps {
  isAr: boolean;
  /** False when there is neither a part to edit nor an object to add. */
  hasContent: boolean;
}

/** Everything below the toolbar while the figure can be edited. */
export function EditingControls({
  isAr,
  hasContent,
  ...actionBarProps
}: EditingControlsProps): ReactElement {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const updateLayout = useViewStore((state) => state.updateLayout);

  return (
    <>
      {hasContent ? (
        <FloatingControls isAr={isAr} />
      ) : (
        <Image source={emptyWorkshopImage} contentFit="contain" style={styles.illustration} />
      )}
      <View
        onLayout={({ nativeEvent }) => updateLayout({ panelHeight: nativeEvent.layout.height })}
        style={styles.panel}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: bottomOffset }}
        >
          {hasContent && <PartActionBar {...actionBarProps} />}
          <View style={[styles.separator, hasContent && styles.divider]} />
          <ObjectTray bottomOffset={bottomOffset} />
        </ScrollView>
      </View>
    </>
  );
}

function FloatingControls({ isAr }: Pick<EditingControlsProps, 'isAr'>): ReactElement {
  const { t } = useTranslation();
  const { arSession } = useDependencies();
  const { trackingWarning } = useArState();
  const isEmpty = useWorkshopStore((state) => state.parts.length === 0);
  const isSheetOpen = useViewStore((state) => state.layout.sheetHeight !== null);

  return (
    // Not collapsable: a change of opacity would otherwise re-parent the controls.
    <View collapsable={false} style={[styles.floatingControls, isSheetOpen && styles.hidden]}>
      {isEmpty ? (
        <View style={styles.hint}>
          <CameraStatusPill
            variant="raised"
            icon="arrow-down"
            message={t('workshop.firstPartHint')}
          />
        </View>
      ) : (
        <SaveIndicator isOverCamera={isAr} />
      )}
      {isAr && trackingWarning !== null && <TrackingWarningPill />}
      <View style={[StyleSheet.absoluteFill, styles.scaleColumn]}>
        <ScaleControl />
      </View>
      {isAr && (
        <Button
          variant="overlay"
          size="small"
          icon="locate"
          label={t('workshop.floor.replace')}
          onPress={() => arSession.requestFloorPlane()}
          style={styles.replaceButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, alignSelf: 'center', width: '80%', maxWidth: 440 },
  floatingControls: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 160,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  scaleColumn: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  hint: { marginTop: spacing.section, pointerEvents: 'none' },
  replaceButton: { alignSelf: 'flex-start', marginTop: 'auto' },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
  },
  separator: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  divider: { borderTopWidth: 1, borderColor: colorTokens.border },
});
