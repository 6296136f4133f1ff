import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { DOUBLE_TAP_WINDOW_MS } from '@/constants/motion';

import { advanceTime } from './render-app';

const TOUCH_POINT = { pageX: 200, pageY: 600 };

/** A press with coordinates. `fireEvent.press` alone has none, like a screen reader's press. */
export function tapElement(element: ReactTestInstance, nativeEvent = TOUCH_POINT) {
  fireEvent(element, 'pressIn', { nativeEvent });
  fireEvent.press(element, { nativeEvent });
}

/** Taps the button `firstName`, then the button `secondName` at the same point. */
export async function doubleTapButtons(
  firstName: string | RegExp,
  secondName = firstName,
  intervalMs = 200,
) {
  tapElement(await screen.findByRole('button', { name: firstName }));
  await advanceTime(intervalMs);
  tapElement(screen.getByRole('button', { name: secondName }));
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}
