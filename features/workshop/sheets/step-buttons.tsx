import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor } from '@/features/workshop/workshop-context';

const STEP_AXES = {
  move: ['right', 'up', 'forward'],
  rotate: ['roll', 'pitch', 'yaw'],
} as const;

const STEP_ICONS = {
  right: { decrease: 'arrow-back', increase: 'arrow-forward' },
  up: { decrease: 'arrow-down', increase: 'arrow-up' },
  forward: { decrease: 'expand', increase: 'contract' },
  roll: { decrease: 'arrow-undo-outline', increase: 'arrow-redo-outline' },
  pitch: { decrease: 'chevron-up', increase: 'chevron-down' },
  yaw: { decrease: 'return-down-back', increase: 'return-down-forward' },
} as const;

interface StepButtonsProps {
  tool: keyof typeof STEP_AXES;
}

/** A pair of buttons for each of the three axes of `tool`. */
export function StepButtons({ tool }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const showEditError = useEditErrorToast();

  return (
    <View style={styles.axes}>
      {STEP_AXES[tool].map((axis) => (
        <View key={axis} style={styles.axis}>
          <View style={styles.pair}>
            {(['decrease', 'increase'] as const).map((direction) => (
              <IconButton
                key={direction}
                variant="plain"
                icon={STEP_ICONS[axis][direction]}
                label={t(`workshop.steps.${axis}.${direction}`)}
                isRepeatable
                onPress={() => {
                  const stepCount = direction === 'increase' ? 1 : -1;
                  showEditError(editor.editSelectedPart({ type: 'step', axis, stepCount }));
                }}
              />
            ))}
          </View>
          <AppText aria-hidden variant="small" color="textSecondary">
            {t(`workshop.steps.${axis}.caption`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xl,
  },
  axis: { alignItems: 'center', gap: spacing.xs },
  pair: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colorTokens.tile },
});
