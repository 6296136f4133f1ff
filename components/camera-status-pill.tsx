import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReadAloud } from '@/hooks/use-read-aloud';

import type { IconName } from './ui/icon';
import { Pill } from './ui/pill';

interface CameraStatusPillProps {
  icon: IconName;
  message: string;
  variant?: 'overlay' | 'raised';
}

/** A short instruction over the camera image, also announced to screen readers. */
export function CameraStatusPill({
  icon,
  message,
  variant = 'overlay',
}: CameraStatusPillProps): ReactElement {
  useAnnouncement(message);

  return (
    <Pill
      variant={variant}
      label={message}
      textVariant="label"
      icon={icon}
      iconSize={18}
      iconColor={variant === 'overlay' ? 'goldLight' : 'overline'}
      style={styles.pill}
    />
  );
}

export function TrackingWarningPill(): ReactElement {
  const { t } = useTranslation();
  const message = t('hunt.trackingWarning');
  useReadAloud([message], { isDeferred: true });
  return <CameraStatusPill variant="raised" icon="sunny" message={message} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
});
