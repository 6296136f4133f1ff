import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { playTickHaptic } from '@/components/feedback';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/layout';
import type { ScreenPoint } from '@/domain/figure/projection';
import { snapAngle } from '@/domain/figure/rotation';
import type { Editor } from '@/features/workshop/editor/create-editor';
import type { GestureSession } from '@/features/workshop/editor/editor-core';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useSessionHolder, type SessionHolder } from '@/features/workshop/use-session-holder';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';

import { RotationIcon } from './rotation-icon';
import { RoundControl } from './round-control';

const ACTIVATION_DISTANCE = 8;
const DEGREES_PER_POINT = 0.9;
/** In the 15° steps of the parts list. */
const TAP_STEP_COUNT = 3;
const ORIGIN = { x: 0, y: 0 };

type HandleKind = 'turn' | 'spin' | 'move';

/** Handles that keep their position on the screen, so that they never cover a part. */
export function PartHandles(): ReactElement {
  const editor = useEditor();
  const showEditError = useEditErrorToast();

  function stepPart(axis: 'roll' | 'spin'): void {
    showEditError(editor.editSelectedPart({ type: 'step', axis, stepCount: TAP_STEP_COUNT }));
  }

  return (
    <View style={styles.handles}>
      <Handle kind="turn" icon={<RotationIcon axis="roll" />} onTap={() => stepPart('roll')} />
      <Handle kind="spin" icon={<RotationIcon axis="yaw" />} onTap={() => stepPart('spin')} />
      <Handle kind="move" icon={<Icon name="move" />} onTap={() => editor.setPanelView('parts')} />
    </View>
  );
}

interface HandleProps {
  kind: HandleKind;
  icon: ReactElement;
  onTap: () => void;
}

function Handle({ kind, icon, onTap }: HandleProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const isActive = useEditorState((state) => state.interaction.kind === kind);
  const holder = useSessionHolder<ScreenPoint>();
  const gesture = useMemo(() => createHandleGesture(editor, kind, holder), [editor, kind, holder]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <RoundControl
          variant={isActive ? 'activeHandle' : 'handle'}
          icon={icon}
          label={t(`workshop.handles.${kind}`)}
          isRepeatable={kind !== 'move'}
          onPress={onTap}
        />
      </View>
    </GestureDetector>
  );
}

function createHandleGesture(
  editor: Editor,
  kind: HandleKind,
  holder: SessionHolder<ScreenPoint>,
): PanGesture {
  return Gesture.Pan()
    .withTestId(`workshop-${kind}-handle`)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => {
      holder.session = beginHandleDrag(editor, kind);
    })
    .onUpdate((event) => holder.session?.update({ x: event.translationX, y: event.translationY }))
    .onEnd(() => holder.session?.finish());
}

/** The input of the session is the finger's translation. */
function beginHandleDrag(editor: Editor, kind: HandleKind): GestureSession<ScreenPoint> | null {
  switch (kind) {
    case 'move':
      return editor.beginMove(ORIGIN);
    case 'turn':
      return createAngleSession(editor.beginTurn(), (roll) => ({ roll }));
    case 'spin':
      return createAngleSession(editor.beginSpin(), (degrees) => degrees);
  }
}

/** A drag to the right or upwards rotates clockwise. Plays a haptic tick at each snapped angle. */
function createAngleSession<Input>(
  session: GestureSession<Input> | null,
  getInput: (degrees: number) => Input,
): GestureSession<ScreenPoint> | null {
  let wasSnapped = true;

  function update({ x, y }: ScreenPoint): void {
    const angle = (x - y) * DEGREES_PER_POINT;
    const snappedAngle = snapAngle(angle);
    const isSnapped = snappedAngle !== angle;
    if (isSnapped && !wasSnapped) {
      playTickHaptic();
    }
    wasSnapped = isSnapped;
    session?.update(getInput(snappedAngle));
  }

  return session && { ...session, update };
}

const styles = StyleSheet.create({
  handles: { gap: spacing.xs },
});
