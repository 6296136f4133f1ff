import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { RotationIcon } from '@/features/workshop/controls/rotation-icon';
import { usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor } from '@/features/workshop/workshop-context';

const STEP_AXES = {
  move: ['right', 'up', 'forward'],
  rotate: ['roll', 'pitch', 'yaw'],
} as const;

const STEP_ICONS = {
  right: { decrease: <Icon name="arrow-back" />, increase: <Icon name="arrow-forward" /> },
  up: { decrease: <Icon name="arrow-down" />, increase: <Icon name="arrow-up" /> },
  forward: { decrease: <Icon name="expand" />, increase: <Icon name="contract" /> },
  roll: {
    decrease: <RotationIcon axis="roll" isReversed />,
    increase: <RotationIcon axis="roll" />,
  },
  pitch: {
    decrease: <RotationIcon axis="pitch" isReversed />,
    increase: <RotationIcon axis="pitch" />,
  },
  yaw: { decrease: <RotationIcon axis="yaw" isReversed />, increase: <RotationIcon axis="yaw" /> },
};

interface StepButtonsProps {
  tool: keyof typeof STEP_AXES;
}

/** A pair of buttons for each of the three axes of `tool`. */
export function StepButtons({ tool }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const { maxLabelFontScale } = usePanelLayout();
  const showEditError = useEditErrorToast();

  return (
    <View style={styles.axes}>
      {STEP_AXES[tool].map((axis) => (
        <View key={axis} style={styles.axis}>
          <View style={styles.pair}>
            {(['decrease', 'increase'] as const).map((direction) => (
              <Touchable
                key={direction}
                label={t(`workshop.steps.${axis}.${direction}`)}
                isRepeatable
                onPress={() => {
                  const stepCount = direction === 'increase' ? 1 : -1;
                  showEditError(editor.editSelectedPart({ type: 'step', axis, stepCount }));
                }}
                style={styles.button}
              >
                {STEP_ICONS[axis][direction]}
              </Touchable>
            ))}
          </View>
          <AppText
            aria-hidden
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={maxLabelFontScale}
          >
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
  button: { alignItems: 'center', justifyContent: 'center' },
  pair: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colorTokens.tile },
});
