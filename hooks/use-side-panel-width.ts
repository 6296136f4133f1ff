import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from './use-has-large-text';
import { useIsLandscape } from './use-is-landscape';

const MIN_CONTENT_WIDTH = 360;
const WIDTH_FRACTION = 0.44;
const LARGE_TEXT_WIDTH_FRACTION = 0.6;

/** The width of a `ModalSheet` with `placement="side"`, right inset included. 0 in portrait. */
export function useSidePanelWidth(): number {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fraction = useHasLargeText() ? LARGE_TEXT_WIDTH_FRACTION : WIDTH_FRACTION;
  return useIsLandscape()
    ? Math.round(Math.max(MIN_CONTENT_WIDTH + insets.right, width * fraction))
    : 0;
}
