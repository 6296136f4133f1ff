import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { announceMessage } from '@/components/feedback';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

const MIN_VISIBILITY_MS = 4000;
const MIN_VISIBILITY_WITH_ACTION_MS = 7000;
/** Slower than read aloud, which stops when the toast is hidden. */
const READING_MS_PER_CHARACTER = 100;

interface ToastContent {
  /** It is read aloud, so it holds nothing that a visitor typed. */
  message: string;
  icon?: IconName;
  /** A toast with an action is hidden when its screen is left or a sheet opens. */
  action?: { label: string; onPress: () => void };
}

const toastStore = createStore<{ content: ToastContent | null; outletCount: number }>(() => ({
  content: null,
  outletCount: 0,
}));

/** Shows `content` in the current screen's `ToastOutlet` and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  toastStore.setState({ content });
  announceMessage(content.message);
}

export function hideToast(): void {
  toastStore.setState({ content: null });
}

export function hideActionToast(): void {
  if (toastStore.getState().content?.action) {
    hideToast();
  }
}

/** Times every toast, and shows it below the header of a screen that has no `ToastOutlet`. */
export function ToastHost(): ReactElement {
  const { content, outletCount } = useStore(toastStore);
  const pathname = usePathname();
  const top = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  const { sidePadding } = useScreenLayout();
  useReadAloud(content ? [content.message] : []);

  useEffect(() => {
    if (content) {
      const visibilityMs = Math.max(
        content.action ? MIN_VISIBILITY_WITH_ACTION_MS : MIN_VISIBILITY_MS,
        content.message.length * READING_MS_PER_CHARACTER,
      );
      const timeoutId = setTimeout(hideToast, visibilityMs);
      return () => clearTimeout(timeoutId);
    }
  }, [content]);
  useEffect(() => hideActionToast, [pathname]);
  useEffect(() => hideToast, []);

  return (
    <View style={[styles.outlet, styles.defaultOutlet, sidePadding, { top }]}>
      {content && outletCount === 0 && <ToastCard {...content} />}
    </View>
  );
}

interface ToastOutletProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows the toasts of the focused screen, which places it clear of its counts and controls. */
export function ToastOutlet({ style }: ToastOutletProps): ReactElement | null {
  const content = useStore(toastStore, (state) => state.content);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      toastStore.setState(({ outletCount }) => ({ outletCount: outletCount + 1 }));
      return () => toastStore.setState(({ outletCount }) => ({ outletCount: outletCount - 1 }));
    }
  }, [isFocused]);

  return content && isFocused ? (
    <View style={[styles.outlet, style]}>
      <ToastCard {...content} />
    </View>
  ) : null;
}

function ToastCard({ message, icon = 'information-circle', action }: ToastContent): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.normal)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={[styles.card, hasLargeText && styles.stackedCard]}
    >
      <View style={styles.messageRow}>
        {!hasLargeText && <Icon name={icon} color="goldLight" />}
        <AppText
          role="alert"
          variant={hasLargeText ? 'caption' : 'callout'}
          color="textOnDark"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          variant="gold"
          size="small"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

// Only the action takes touches, so a toast never interrupts a drag or a scroll below it.
const styles = StyleSheet.create({
  outlet: { alignItems: 'center', pointerEvents: 'box-none' },
  defaultOutlet: { position: 'absolute', left: 0, right: 0 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.text,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  messageRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
