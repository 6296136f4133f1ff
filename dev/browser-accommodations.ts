import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayerWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { simulateFontScale } from './simulate-font-scale';

const DEFAULT_ROOT_FONT_SIZE = 16;
const MAX_CLICK_DISTANCE = 10;

/** Supplies what the app's native libraries lack in a browser. */
export function installBrowserAccommodations(): void {
  // The default is a CDN.
  setWasmUrl(Asset.fromModule(lottiePlayerWasm).uri);

  // The bottom sheet's input calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // Nor does it define this, with which a sheet moves the screen reader to its heading.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

  // Its answer is always true, which would silence read aloud.
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });

  mapEscapeKeyToBackButton();
  dropClickAfterMouseDrag();
  window.addEventListener('resize', remeasureSafeAreaFrame);
  document.addEventListener('scroll', revertClippedViewScroll, { capture: true });
  document.addEventListener('touchmove', consumeGestureTouch, { passive: false });

  // The browser's font size setting stands in for the phone's.
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  if (rootFontSize !== DEFAULT_ROOT_FONT_SIZE) {
    simulateFontScale(rootFontSize / DEFAULT_ROOT_FONT_SIZE);
  }
}

/**
 * react-native-safe-area-context measures the window only when the padding of its probe element
 * ends a transition, so a resize with unchanged insets would keep the old orientation. In
 * Chromium it listens for the prefixed event.
 */
function remeasureSafeAreaFrame(): void {
  document
    .querySelectorAll('body > [style*="safe-area-inset-top"]')
    .forEach((probe) => probe.dispatchEvent(new Event('webkitTransitionEnd')));
}

/** A browser scrolls a clipping view to reveal a focused element. A phone never does. */
function revertClippedViewScroll({ target }: Event): void {
  if (
    target instanceof HTMLElement &&
    target.scrollTop > 0 &&
    getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}

/**
 * Chromium starts a fling after any unconsumed drag, even one that scrolls nothing, and drops the
 * click of the tap that stops it. A phone loses no tap after a gesture handler's drag.
 */
function consumeGestureTouch(event: TouchEvent): void {
  const owner = event
    .composedPath()
    .filter((target) => target instanceof HTMLElement)
    .map((element) => getComputedStyle(element))
    .find(({ touchAction, overflow }) => touchAction === 'none' || /auto|scroll/.test(overflow));
  if (owner?.touchAction === 'none' && event.cancelable) {
    event.preventDefault();
  }
}

/** A mouse drag that a gesture handler captured ends in a click. On a phone it cancels the press. */
function dropClickAfterMouseDrag(): void {
  let downPoint = { x: 0, y: 0 };
  document.addEventListener('pointerdown', ({ x, y }) => (downPoint = { x, y }), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - downPoint.x, event.y - downPoint.y);
      if (event.pointerType === 'mouse' && distance > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** The listener that expo-router adds on Android and omits in a browser. */
function navigateBack(): boolean {
  const canGoBack = router.canGoBack();
  if (canGoBack) {
    router.back();
  }
  return canGoBack;
}

/** Replaces react-native-web's BackHandler, which only logs an error. */
function mapEscapeKeyToBackButton(): void {
  const listeners = new Set<() => boolean | null | undefined>([navigateBack]);
  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, listener: () => boolean) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  document.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      [...listeners].reverse().some((listener) => listener());
    }
  });
}
