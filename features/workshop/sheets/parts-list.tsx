import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { sizes, spacing } from '@/constants/layout';
import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { Side } from '@/domain/figure/edits';
import { getJoinCandidates } from '@/domain/figure/part-tree';
import { TILE_GAP, usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { ObjectButton } from '@/features/workshop/tray/object-button';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { usePartName } from '@/features/workshop/use-part-name';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { SheetRow } from './sheet-row';
import { StepButtons } from './step-buttons';
import { WorkshopSheet } from './workshop-sheet';

const TOOLS = ['move', 'rotate', 'join'] as const;
const SIDES: readonly Side[] = ['top', 'bottom', 'left', 'right', 'front', 'back'];
/** When the list opens, this many tiles are visible before the selected one. */
const LEADING_TILE_COUNT = 2;

/** Selects, moves, rotates and joins any part with taps alone, including a hidden part. */
export function PartsList(): ReactElement {
  const { t } = useTranslation();
  const getPartName = usePartName();
  const editor = useEditor();
  const showEditError = useEditErrorToast();
  const parts = useEditorState((state) => state.history.present);
  const selectedPartId = useEditorState((state) => state.selectedPartId);
  const selectedPart = findById(parts, selectedPartId);
  const { maxLabelFontScale } = usePanelLayout();
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('move');
  const rowRef = useRef<ScrollView>(null);
  const closeList = (): void => editor.setPanelView('actions');

  function describeJoin(part: Part): string {
    const parent = findById(parts, part.parentPartId);
    return parent
      ? t('workshop.joinedTo', { name: getPartName(parent, parts) })
      : t('workshop.notJoined');
  }

  function scrollToSelectedPart(): void {
    const selectedIndex = parts.findIndex(({ id }) => id === selectedPartId);
    const x = Math.max(selectedIndex - LEADING_TILE_COUNT, 0) * (sizes.tile + TILE_GAP);
    rowRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <WorkshopSheet onClose={closeList}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {selectedPart ? getPartName(selectedPart, parts) : t('workshop.parts')}
          </AppText>
          {selectedPart && (
            <AppText variant="caption" color="textSecondary">
              {describeJoin(selectedPart)}
            </AppText>
          )}
        </View>
        <IconButton
          variant="primary"
          icon="checkmark"
          label={t('common.done')}
          onPress={closeList}
        />
      </View>
      <View role="radiogroup" aria-label={t('workshop.parts')}>
        <SheetRow ref={rowRef} onLayout={scrollToSelectedPart}>
          {parts.map((part) => (
            <ObjectButton
              key={part.id}
              role="radio"
              objectId={part.objectId}
              label={getPartName(part, parts)}
              accessibilityHint={describeJoin(part)}
              aria-checked={part === selectedPart}
              onPress={() => showEditError(editor.selectPart(part.id))}
            />
          ))}
        </SheetRow>
      </View>
      <SegmentedControl
        label={t('workshop.tools.label')}
        options={TOOLS.map((value) => ({ value, label: t(`workshop.tools.${value}`) }))}
        value={tool}
        maxFontScale={maxLabelFontScale}
        onChange={setTool}
      />
      <View style={styles.tool}>
        {!selectedPart && <ToolHint message={t('workshop.errors.noSelection')} />}
        {selectedPart && tool === 'join' && <JoinTargets partId={selectedPart.id} />}
        {selectedPart && tool !== 'join' && <StepButtons tool={tool} />}
      </View>
    </WorkshopSheet>
  );
}

interface JoinTargetsProps {
  partId: string;
}

function JoinTargets({ partId }: JoinTargetsProps): ReactElement {
  const { t } = useTranslation();
  const getPartName = usePartName();
  const editor = useEditor();
  const showEditError = useEditErrorToast();
  const parts = useEditorState((state) => state.history.present);
  const { isSidePanel, maxLabelFontScale } = usePanelLayout();
  const hasHint = !useIsShortScreen() || isSidePanel;
  const [side, setSide] = useState<Side>('top');
  const targets = getJoinCandidates(parts, partId);

  if (targets.length === 0) {
    return <ToolHint message={t('workshop.noJoinTarget')} />;
  }
  return (
    <>
      <SheetRow>
        <SegmentedControl
          label={t('workshop.sides.label')}
          options={SIDES.map((value) => ({ value, label: t(`workshop.sides.${value}`) }))}
          value={side}
          maxFontScale={maxLabelFontScale}
          onChange={setSide}
          style={styles.sides}
        />
      </SheetRow>
      {hasHint && <ToolHint message={t('workshop.chooseJoinTarget')} />}
      <SheetRow>
        {targets.map((target) => (
          <ObjectButton
            key={target.id}
            objectId={target.objectId}
            label={t('workshop.stackOn', { name: getPartName(target, parts) })}
            onPress={() =>
              showEditError(
                editor.editSelectedPart({ type: 'join', parentPartId: target.id, side }),
              )
            }
          />
        ))}
      </SheetRow>
    </>
  );
}

interface ToolHintProps {
  message: string;
}

function ToolHint({ message }: ToolHintProps): ReactElement {
  return (
    <AppText variant="callout" color="textSecondary" align="center">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  sides: { flexGrow: 1 },
  // The height of the step buttons, so that a change of selection does not move the figure.
  tool: { justifyContent: 'center', gap: spacing.sm, minHeight: 68 },
});
