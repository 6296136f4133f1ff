import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import type { ReactTestInstance } from 'react-test-renderer';

import { LANGUAGES } from '@/domain/language';
import { createI18n } from '@/locales/create-i18n';

export interface Control {
  label: string;
  element: ReactTestInstance;
}

/** What a visitor can see and touch. */
export interface ScreenContent {
  headings: string[];
  /** The enabled ones. */
  controls: Control[];
  textFields: Control[];
  gestures: GestureType[];
}

const translators = LANGUAGES.map((language) => createI18n(language).t);

/** Returns the text that `translate` selects, in every language. */
export function getTranslations(translate: (t: (typeof translators)[number]) => string) {
  return translators.map(translate);
}

export function getPathname(): string {
  return (screen as typeof screen & { getPathname(): string }).getPathname();
}

/** One pass over the tree, because a query by role takes longer than the action that it serves. */
export function readScreen(): ScreenContent {
  const content: ScreenContent = { headings: [], controls: [], textFields: [], gestures: [] };

  function visitElement(element: ReactTestInstance | string) {
    if (typeof element === 'string' || isHidden(element)) {
      return;
    }
    const { type, props } = element;
    if (type === GestureDetector) {
      content.gestures.push(...props.gesture.toGestureArray());
    } else if (typeof type === 'string') {
      const label = props.accessibilityLabel ?? props['aria-label'] ?? '(unlabelled)';
      if ((props.role ?? props.accessibilityRole)?.startsWith('head')) {
        content.headings.push(getText(element));
      } else if (props.onChangeText) {
        content.textFields.push({ label, element });
      } else if (props.onClick && props.onStartShouldSetResponder?.()) {
        content.controls.push({ label, element });
      }
    }
    element.children.forEach(visitElement);
  }

  visitElement(screen.UNSAFE_root);
  return content;
}

function isHidden({ type, props }: ReactTestInstance) {
  if (typeof type !== 'string') {
    return false;
  }
  const { display, pointerEvents = props.pointerEvents } = StyleSheet.flatten(props.style) ?? {};
  const isTouchable = pointerEvents !== 'none';
  return (
    props['aria-hidden'] || props.accessibilityElementsHidden || display === 'none' || !isTouchable
  );
}

function getText(element: ReactTestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}
