import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { canUseSymmetry } from '@/features/workshop/editor/editor-state';
import { IdeaPicker } from '@/features/workshop/guides/idea-picker';
import { PartsList } from '@/features/workshop/sheets/parts-list';
import { SurfacePicker } from '@/features/workshop/sheets/surface-picker';
import { ObjectTray } from '@/features/workshop/tray/object-tray';
import { useEditorState } from '@/features/workshop/workshop-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { PartActionBar } from './part-action-bar';
import { SymmetrySwitch } from './symmetry-switch';
import { usePanelLayout } from './use-panel-layout';

interface WorkshopPanelProps {
  isPartsListOpen: boolean;
  onPartsListToggle: (isOpen: boolean) => void;
}

/** Holds the actions and the tray, or the sheet that replaces them. It never covers the figure. */
export function WorkshopPanel({
  isPartsListOpen,
  onPartsListToggle,
}: WorkshopPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isSidePanel, sidePanelWidth, isSymmetrySwitchInPanel } = usePanelLayout();
  const hasObjects = useProgressSummary().collectedCount > 0;
  const isEmpty = useEditorState(({ history, guide }) => history.present.length === 0 && !guide);
  const isSurfacePickerOpen = useEditorState((state) => state.interaction.kind === 'surface');
  const [isFreeBuildChosen, setIsFreeBuildChosen] = useState(false);
  const isSheetOpen = isSurfacePickerOpen || isPartsListOpen;
  const hasHeader = !isSheetOpen && (hasObjects || !isEmpty);
  const hasSymmetrySwitch = useEditorState(canUseSymmetry) && isSymmetrySwitchInPanel;

  const contentPadding = {
    paddingTop: spacing.sm + (isSidePanel ? insets.top : 0),
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <View
      style={[styles.panel, isSidePanel ? [styles.side, { width: sidePanelWidth }] : styles.bottom]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {isSurfacePickerOpen && <SurfacePicker />}
        {isPartsListOpen && <PartsList onClose={() => onPartsListToggle(false)} />}
        {hasHeader && (
          <View>
            {hasSymmetrySwitch && <SymmetrySwitch style={styles.symmetrySwitch} />}
            {isEmpty && !isFreeBuildChosen ? (
              <IdeaPicker onChooseFreeBuild={() => setIsFreeBuildChosen(true)} />
            ) : (
              <PartActionBar onOpenPartsList={() => onPartsListToggle(true)} />
            )}
            <View style={styles.divider} />
          </View>
        )}
        <ObjectTray isHidden={isSheetOpen} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.large,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
  },
  bottom: { maxHeight: '58%', borderTopRightRadius: radii.large },
  side: { borderBottomLeftRadius: radii.large },
  content: { flexGrow: 1, justifyContent: 'center' },
  symmetrySwitch: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    backgroundColor: colorTokens.tile,
  },
  divider: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderColor: colorTokens.border },
});
