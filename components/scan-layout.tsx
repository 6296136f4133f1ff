import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { navigateBack } from './navigate-back';
import { IconButton } from './ui/icon-button';
import { Viewfinder } from './viewfinder';

const STATUS_BAR_SHADE = [colorTokens.scrim, colorTokens.transparent] as const;
const MAX_PANEL_WIDTH = 520;

interface ScanLayoutProps {
  /** Follows the Close button. */
  header: ReactNode;
  hasViewfinder: boolean;
  /** Takes the position of the viewfinder. */
  notice: ReactNode;
  panels: ReactNode;
  /** True narrows the panels in landscape, where they would reach the centre of the screen. */
  hasNarrowPanels?: boolean;
  /** Shown in the area that the panels leave free. */
  children?: ReactNode;
}

/** The controls over a scanning camera. The panels stand below it in portrait, else beside it. */
export function ScanLayout({
  header,
  hasViewfinder,
  notice,
  panels,
  hasNarrowPanels,
  children,
}: ScanLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const panelWidth = useHasLargeText() ? '50%' : '40%';
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.lg) };

  return (
    <View style={[styles.controls, sidePadding, padding]}>
      <LinearGradient
        colors={STATUS_BAR_SHADE}
        style={[styles.shade, { height: 2 * insets.top }]}
      />
      <View style={styles.header}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigateBack}
        />
        {header}
      </View>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={styles.cameraPane}>
          {hasViewfinder && (
            <View style={[styles.viewfinder, isLandscape && styles.landscapeViewfinder]}>
              <Viewfinder />
            </View>
          )}
          {notice && (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notice}>
              {notice}
            </ScrollView>
          )}
          {children}
        </View>
        {panels && (
          <ScrollView
            alwaysBounceVertical={false}
            style={[
              styles.panelPane,
              isLandscape && [
                styles.landscapePanelPane,
                { width: hasNarrowPanels ? '32%' : panelWidth },
              ],
            ]}
            contentContainerStyle={styles.panels}
          >
            {panels}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  panes: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
  landscapePanes: { flexDirection: 'row', gap: spacing.lg },
  cameraPane: { flex: 1, minHeight: sizes.tile, pointerEvents: 'box-none' },
  viewfinder: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Extends into the header, beside the Close button: the marker needs a phone's whole height.
  landscapeViewfinder: { top: -sizes.touchTarget, left: sizes.touchTarget },
  notice: { flexGrow: 1, justifyContent: 'center' },
  // No larger than its content, so that touches around it reach an object in the camera image.
  panelPane: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: MAX_PANEL_WIDTH },
  landscapePanelPane: { alignSelf: 'flex-end', maxHeight: '100%' },
  panels: { gap: spacing.md },
});
