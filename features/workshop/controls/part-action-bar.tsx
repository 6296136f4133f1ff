import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';
import { MAX_PART_COUNT } from '@/domain/creation';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface PartActionBarProps {
  onOpenPartsList: () => void;
}

export function PartActionBar({ onOpenPartsList }: PartActionBarProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const hasParts = useEditorState((state) => state.history.present.length > 0);
  const hasSelection = useEditorState((state) => state.selectedPartId !== null);
  const isFull = useEditorState((state) => state.history.present.length >= MAX_PART_COUNT);
  const hasLargeText = useHasLargeText();
  const showEditError = useEditErrorToast();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={[styles.bar, hasLargeText && styles.spacedBar]}
    >
      <ActionButton
        icon="list-outline"
        label={t('workshop.parts')}
        isEnabled={hasParts}
        onPress={onOpenPartsList}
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
        isEnabled={hasParts}
        onPress={() => showEditError(editor.beginSurface())}
      />
      <ActionButton
        icon="trash-outline"
        label={t('workshop.delete')}
        isEnabled={hasSelection}
        onPress={() => showEditError(editor.editSelectedPart({ type: 'delete' }))}
      />
    </ScrollView>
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

  return (
    <Touchable label={label} disabled={!isEnabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, paddingHorizontal: spacing.xs },
  spacedBar: { columnGap: spacing.md, paddingHorizontal: spacing.md },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
