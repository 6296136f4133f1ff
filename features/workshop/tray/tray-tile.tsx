import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { CollectibleObject } from '@/domain/content';
import type { ScreenPoint } from '@/domain/figure/projection';
import { usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import type { Editor } from '@/features/workshop/editor/create-editor';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useSessionHolder, type SessionHolder } from '@/features/workshop/use-session-holder';
import { useEditor } from '@/features/workshop/workshop-context';
import { useLocalizeField } from '@/locales/use-language';

import { ObjectButton } from './object-button';

/** Negative: a drag activates towards the figure, which lies above or left of the tray. */
const ACTIVATION_OFFSET = -10;
/** Checked before activation, so it must exceed the first step of a fast diagonal drag. */
const SCROLL_OFFSETS: [number, number] = [-40, 40];

interface TrayTileProps {
  object: CollectibleObject;
  isSuggested: boolean;
}

/** Adds `object` to the figure on a tap, or wherever the visitor drags it. */
export function TrayTile({ object, isSuggested }: TrayTileProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const editor = useEditor();
  const showEditError = useEditErrorToast();
  const { isSidePanel, tileSize } = usePanelLayout();
  const holder = useSessionHolder<ScreenPoint>();

  const gesture = useMemo(() => {
    const pan = createAddGesture(editor, object.id, holder);
    return isSidePanel
      ? pan.activeOffsetX(ACTIVATION_OFFSET).failOffsetY(SCROLL_OFFSETS)
      : pan.activeOffsetY(ACTIVATION_OFFSET).failOffsetX(SCROLL_OFFSETS);
  }, [editor, object.id, holder, isSidePanel]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="tray-tile">
        <ObjectButton
          objectId={object.id}
          size={tileSize}
          isSuggested={isSuggested}
          label={t('workshop.addObject', { name: localizeField(object, 'name') })}
          accessibilityHint={isSuggested ? t('workshop.guide.suggested') : undefined}
          onPress={() => showEditError(editor.addPart(object.id))}
        />
      </View>
    </GestureDetector>
  );
}

function createAddGesture(
  editor: Editor,
  objectId: string,
  holder: SessionHolder<ScreenPoint>,
): PanGesture {
  function getScreenPoint(event: { absoluteX: number; absoluteY: number }): ScreenPoint {
    const { windowOffset } = editor.getState().layout;
    return { x: event.absoluteX - windowOffset.x, y: event.absoluteY - windowOffset.y };
  }

  return Gesture.Pan()
    .withTestId(`workshop-add-${objectId}`)
    .runOnJS(true)
    .onStart((event) => {
      holder.session = editor.beginAdd(objectId, getScreenPoint(event));
    })
    .onUpdate((event) => holder.session?.update(getScreenPoint(event)))
    .onEnd(() => holder.session?.finish());
}
