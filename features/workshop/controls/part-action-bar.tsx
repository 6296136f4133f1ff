import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { contentColumn, spacing } from '@/constants/layout';
import { useEditorStores, useWorkshopStore } from '@/features/workshop/workshop-context';
import { isAtPartLimit } from '@/store/workshop/edit-refusals';

import { useRefusalToast } from './use-refusal-toast';

export interface PartActionBarProps {
  onOpenPartsList: () => void;
  onOpenSurfacePicker: () => void;
}

export function PartActionBar({
  onOpenPartsList,
  onOpenSurfacePicker,
}: PartActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { workshopStore } = useEditorStores();
  const hasParts = useWorkshopStore((state) => state.parts.length > 0);
  const hasSelection = useWorkshopStore((state) => state.selectedPartId !== null);
  const isFull = useWorkshopStore((state) => isAtPartLimit(state.parts));
  const showRefusal = useRefusalToast();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={contentColumn}
      contentContainerStyle={styles.bar}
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
        onPress={() => showRefusal(workshopStore.getState().duplicateSelectedPart())}
      />
      <ActionButton
        icon="swap-horizontal-outline"
        label={t('workshop.mirror')}
        isEnabled={hasSelection && !isFull}
        onPress={() => showRefusal(workshopStore.getState().mirrorSelectedPart())}
      />
      <ActionButton
        icon="color-palette-outline"
        label={t('workshop.surface')}
        isEnabled={hasParts}
        onPress={onOpenSurfacePicker}
      />
      <ActionButton
        icon="trash-outline"
        label={t('workshop.delete')}
        isEnabled={hasSelection}
        onPress={() => showRefusal(workshopStore.getState().deleteSelectedPart())}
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
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
