import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SpokenNoticeCard } from './spoken-notice-card';
import { Button } from './ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ArStartFailureNoticeProps {
  onRetry: () => void;
  /** A button that continues without the camera. */
  children: ReactNode;
}

export function ArStartFailureNotice({
  onRetry,
  children,
}: ArStartFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = t('hunt.startFailure.title');
  // Android reports AR as supported even when ARCore is not installed.
  const messageKey = Platform.OS === 'android' ? 'messageAndroid' : 'message';
  useAnnouncement(title);

  return (
    <SpokenNoticeCard
      icon="videocam-off"
      title={title}
      message={t(`hunt.startFailure.${messageKey}`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </SpokenNoticeCard>
  );
}
