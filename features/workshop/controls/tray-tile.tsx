import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { sizes } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import type { ScreenPoint } from '@/domain/figure/projection';
import type { GestureSession } from '@/features/workshop/canvas/gesture-session';
import { startAdd } from '@/features/workshop/canvas/part-gestures';
import { useEditorStores, type EditorStores } from '@/features/workshop/workshop-context';
import { useLocalizeField } from '@/locales/use-language';

import { ObjectTile } from './object-tile';
import { useRefusalToast } from './use-refusal-toast';

const ACTIVATION_DISTANCE = 10;
/** Checked before activation, so it must exceed the first step of a fast diagonal drag. */
const MAX_SIDEWAYS_DISTANCE = 40;

interface TrayTileProps {
  object: CollectibleObject;
  trayScrollX: SharedValue<number>;
  /** The distance from the tile to the bottom of the screen. */
  bottomOffset: number;
}

/** Adds `object` to the figure on a tap, or wherever the visitor drags it. */
export function TrayTile({ object, trayScrollX, bottomOffset }: TrayTileProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const stores = useEditorStores();
  const showRefusal = useRefusalToast();
  const tileX = useSharedValue(0);

  const gesture = useMemo(
    () =>
      createAddGesture(stores, object.id, ({ x, y }) => ({
        x: x + tileX.get() - trayScrollX.get(),
        y: y + stores.viewStore.getState().layout.height - bottomOffset - sizes.tile,
      })),
    [stores, object.id, tileX, trayScrollX, bottomOffset],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} onLayout={({ nativeEvent }) => tileX.set(nativeEvent.layout.x)}>
        <ObjectTile
          objectId={object.id}
          label={t('workshop.addObject', { name: localizeField(object, 'name') })}
          onPress={() => showRefusal(stores.workshopStore.getState().addPart(object.id))}
        />
      </View>
    </GestureDetector>
  );
}

function createAddGesture(
  stores: EditorStores,
  objectId: string,
  convertToScreen: (tilePoint: ScreenPoint) => ScreenPoint,
): PanGesture {
  // An object, because the worklets Babel plugin gives each callback a copy of a captured variable.
  const state: { session: GestureSession<ScreenPoint> | null } = { session: null };

  return Gesture.Pan()
    .withTestId(`workshop-add-${objectId}`)
    .runOnJS(true)
    .activeOffsetY(-ACTIVATION_DISTANCE)
    .failOffsetX([-MAX_SIDEWAYS_DISTANCE, MAX_SIDEWAYS_DISTANCE])
    .onStart((event) => {
      state.session = startAdd(stores, objectId, convertToScreen(event));
    })
    .onUpdate((event) => state.session?.update(convertToScreen(event)))
    .onEnd((event, isCompleted) => {
      const { height, panelHeight } = stores.viewStore.getState().layout;
      const isAbovePanel = convertToScreen(event).y < height - panelHeight;
      state.session?.end?.(isCompleted && isAbovePanel);
    });
}
