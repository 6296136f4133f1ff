import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { radii } from '@/constants/layout';
import { getSteppedScale } from '@/domain/figure/scaling';
import type { Editor } from '@/features/workshop/editor/create-editor';
import { getSelectedPart, type EditorState } from '@/features/workshop/editor/editor-state';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';

import { ControlCaption, MAX_FLOATING_FONT_SCALE } from './round-control';

const HOLD_DELAY_MS = 350;
export const REPEAT_INTERVAL_MS = 160;

function getRoundedScale(state: EditorState): number | undefined {
  const part = getSelectedPart(state);
  return part && Number(part.scale.toPrecision(2));
}

export function SizeControl(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.control}>
      <Card style={styles.stepper}>
        <SizeButton stepCount={1} />
        <ScaleLabel />
        <SizeButton stepCount={-1} />
      </Card>
      <ControlCaption text={t('workshop.handles.size')} />
    </View>
  );
}

function ScaleLabel(): ReactElement {
  const { t } = useTranslation();
  const scale = useEditorState(getRoundedScale);

  return (
    <AppText variant="small" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
      {t('workshop.scale', { scale })}
    </AppText>
  );
}

interface SizeButtonProps {
  stepCount: 1 | -1;
}

function SizeButton({ stepCount }: SizeButtonProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const showEditError = useEditErrorToast();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(
    () => (isHeld ? startRepeatedScaling(editor, stepCount) : undefined),
    [isHeld, editor, stepCount],
  );

  function stepScale(): void {
    const error = editor.editSelectedPart({ type: 'scaleStep', stepCount });
    showEditError(error);
    if (!error) {
      announceMessage(t('workshop.scale', { scale: getRoundedScale(editor.getState()) }));
    }
  }

  return (
    <IconButton
      variant="plain"
      icon={stepCount > 0 ? 'add' : 'remove'}
      label={t(stepCount > 0 ? 'workshop.enlarge' : 'workshop.shrink')}
      isRepeatable
      delayLongPress={HOLD_DELAY_MS}
      onPress={stepScale}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

/** Steps the scale until the returned function is called. All steps form one undo step. */
function startRepeatedScaling(editor: Editor, stepCount: number): (() => void) | undefined {
  const part = getSelectedPart(editor.getState());
  const session = editor.beginScale();
  if (!part || !session) {
    return undefined;
  }
  let totalStepCount = 0;

  const stepScale = (): void => {
    totalStepCount += stepCount;
    session.update(getSteppedScale(part.scale, totalStepCount) / part.scale);
  };

  stepScale();
  const intervalId = setInterval(stepScale, REPEAT_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    session.finish();
  };
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 2 },
  stepper: { alignItems: 'center', borderRadius: radii.pill },
});
