import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';
import { hasParts, isAtPartLimit } from '@/features/workshop/editor/editor-state';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { usePanelLayout } from './use-panel-layout';

export function PartActionBar(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const isEmpty = !useEditorState(hasParts);
  const hasSelection = useEditorState((state) => state.selectedPartId !== null);
  const isFull = useEditorState(isAtPartLimit);
  const showEditError = useEditErrorToast();

  return (
    <View style={styles.bar}>
      <ActionButton
        icon={isEmpty ? 'bulb-outline' : 'list-outline'}
        label={t(isEmpty ? 'workshop.ideas.title' : 'workshop.parts')}
        isEnabled
        onPress={() =>
          isEmpty ? showEditError(editor.setGuide(null)) : editor.setPanelView('parts')
        }
      />
      <ActionButton
        icon="copy-outline"
        label={t('workshop.duplicate')}
        isEnabled={hasSelection && !isFull}
        onPress={() => showEditError(editor.editSelectedPart({ type: 'duplicate' }))}
      />
      <ActionButton
        icon="swap-horizontal-outline"
        label={t('workshop.mirror')}
        isEnabled={hasSelection && !isFull}
        onPress={() => showEditError(editor.editSelectedPart({ type: 'mirror' }))}
      />
      <ActionButton
        icon="color-palette-outline"
        label={t('workshop.surface')}
        isEnabled={!isEmpty}
        onPress={() => showEditError(editor.beginSurface())}
      />
      <ActionButton
        icon="trash-outline"
        label={t('workshop.delete')}
        isEnabled={hasSelection}
        onPress={() => showEditError(editor.editSelectedPart({ type: 'delete' }))}
      />
    </View>
  );
}

interface ActionButtonProps {
  icon: IconName;
  label: string;
  isEnabled: boolean;
  onPress: () => void;
}

function ActionButton({ icon, label, isEnabled, onPress }: ActionButtonProps): ReactElement {
  const color = isEnabled ? 'text' : 'textDisabled';
  const iconSize = useHasLargeText() ? 30 : 24;
  const { maxLabelFontScale } = usePanelLayout();

  return (
    <Touchable
      label={label}
      disabled={!isEnabled}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} color={color} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={maxLabelFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
