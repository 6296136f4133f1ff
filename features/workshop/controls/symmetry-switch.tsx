import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SwitchIndicator } from '@/components/ui/switch-row';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';

import { MAX_FLOATING_FONT_SCALE } from './round-control';

interface SymmetrySwitchProps {
  style?: StyleProp<ViewStyle>;
}

export function SymmetrySwitch({ style }: SymmetrySwitchProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const isEnabled = useEditorState((state) => state.isSymmetryEnabled);
  const showEditError = useEditErrorToast();

  return (
    <Touchable
      role="switch"
      label={t('workshop.symmetry.label')}
      accessibilityHint={t('workshop.symmetry.hint')}
      aria-checked={isEnabled}
      onPress={() => showEditError(editor.setSymmetry(!isEnabled))}
      style={[styles.pill, style]}
    >
      <Icon name="link" size={18} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
        {t('workshop.symmetry.label')}
      </AppText>
      <SwitchIndicator isChecked={isEnabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.card,
  },
});
