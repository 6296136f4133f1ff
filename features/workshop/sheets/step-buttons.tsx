import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { applyStep, type StepAxis } from '@/domain/figure/steps';
import { useEditorStores } from '@/features/workshop/workshop-context';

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
  partId: string;
  tool: keyof typeof STEP_AXES;
}

/** A pair of buttons for each of the three axes of `tool`. */
export function StepButtons({ partId, tool }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { workshopStore, viewStore } = useEditorStores();

  function stepPart(axis: StepAxis, stepCount: number): void {
    const { getFigure, commitParts } = workshopStore.getState();
    const { cameraPose } = viewStore.getState();
    if (!cameraPose) {
      return;
    }
    const figure = getFigure();
    const parts = applyStep(figure, partId, { axis, stepCount, cameraPose });
    if (parts === figure.parts) {
      showToast({ message: t('workshop.reachLimit') });
    }
    commitParts(parts);
  }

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
                onPress={() => stepPart(axis, direction === 'increase' ? 1 : -1)}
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
