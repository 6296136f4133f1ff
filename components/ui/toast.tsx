import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { announceMessage } from '@/components/feedback';
import { colorTokens, shadows } from '@/constants/colors';
import { contentColumn, radii, sizes, spacing } from '@/constants/layout';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 7000;

interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** Shows `content` below the screen's header and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: { content },
    visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  announceMessage(content.message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      topOffset={insets.top + sizes.touchTarget + spacing.lg}
    />
  );
}

// The library keeps the last toast mounted off screen, where a screen reader would still reach it.
function renderToast({
  props,
  isVisible,
}: ToastConfigParams<{ content?: ToastContent }>): ReactElement {
  return (
    <View aria-hidden={!isVisible} style={styles.column}>
      {props.content && <ToastCard {...props.content} />}
    </View>
  );
}

function ToastCard({ message, icon = 'information-circle', action }: ToastContent): ReactElement {
  return (
    <View style={styles.card}>
      <Icon name={icon} color="goldLight" />
      <AppText role="alert" variant="callout" color="textOnDark" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="gold"
          size="small"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
