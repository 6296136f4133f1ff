import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { canUseSymmetry, isSheetOpen } from '@/features/workshop/editor/editor-state';
import { GuideCard } from '@/features/workshop/guides/guide-card';
import { IdeaPicker } from '@/features/workshop/guides/idea-picker';
import { PartsList } from '@/features/workshop/sheets/parts-list';
import { SurfacePicker } from '@/features/workshop/sheets/surface-picker';
import { ObjectTray } from '@/features/workshop/tray/object-tray';
import { useEditorState } from '@/features/workshop/workshop-context';

import { PartActionBar } from './part-action-bar';
import { SymmetrySwitch } from './symmetry-switch';
import { usePanelLayout } from './use-panel-layout';

interface WorkshopPanelProps {
  /** False when there is neither a part to edit nor an object to add. */
  hasContent: boolean;
}

/** Holds the ideas or the actions above the tray, or the sheet that replaces them. */
export function WorkshopPanel({ hasContent }: WorkshopPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isSidePanel, sidePanelWidth, isFigureAreaShort } = usePanelLayout();
  const panelView = useEditorState((state) => state.panelView);
  const isSurfacePickerOpen = useEditorState((state) => state.interaction.kind === 'surface');
  const hasSheet = useEditorState(isSheetOpen);
  const hasSymmetrySwitch = useEditorState(canUseSymmetry) && isFigureAreaShort;

  const contentPadding = {
    paddingTop: spacing.sm + (isSidePanel ? insets.top : 0),
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <View style={[styles.panel, isSidePanel ? { width: sidePanelWidth } : styles.bottom]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[contentPadding, !hasContent && styles.centered]}
      >
        {isSurfacePickerOpen && <SurfacePicker />}
        {panelView === 'parts' && <PartsList />}
        {hasContent && !hasSheet && (
          <View>
            {isFigureAreaShort && <GuideCard />}
            {hasSymmetrySwitch && <SymmetrySwitch style={styles.symmetrySwitch} />}
            {panelView === 'ideas' ? <IdeaPicker /> : <PartActionBar />}
            <View style={styles.divider} />
          </View>
        )}
        <ObjectTray isHidden={hasSheet} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colorTokens.card, boxShadow: shadows.floating },
  bottom: { maxHeight: '58%', borderTopLeftRadius: radii.large, borderTopRightRadius: radii.large },
  centered: { flexGrow: 1, justifyContent: 'center' },
  symmetrySwitch: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    backgroundColor: colorTokens.tile,
  },
  divider: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderColor: colorTokens.border },
});
