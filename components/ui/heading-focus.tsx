import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefCallback,
} from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

import { durationsMs } from '@/constants/motion';

/** `AppText` passes this ref to every heading. */
export const HeadingRefContext = createContext<RefCallback<Text> | undefined>(undefined);

function createHeadingRef(): RefCallback<Text> {
  let hasFocusedHeading = false;

  return (heading) => {
    if (!heading || hasFocusedHeading) {
      return;
    }
    hasFocusedHeading = true;
    // A screen reader ignores a view that is still transparent or off screen.
    const timeoutId = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(heading, 'focus'),
      durationsMs.slow,
    );
    return () => {
      hasFocusedHeading = false;
      clearTimeout(timeoutId);
    };
  };
}

/**
 * Moves the screen reader to the first heading in `children`, and to any that replaces it.
 * `accessibilityViewIsModal` alone moves no focus.
 */
export function HeadingFocusProvider({ children }: PropsWithChildren): ReactElement {
  const [headingRef] = useState(createHeadingRef);
  return <HeadingRefContext value={headingRef}>{children}</HeadingRefContext>;
}
