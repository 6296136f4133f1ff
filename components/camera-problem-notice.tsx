import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { ArCamera, CameraProblem } from '@/hooks/use-ar-camera';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { NoticeCard, type NoticeProps } from './notice-card';
import { Button } from './ui/button';

const UNSUPPORTED_NOTICES = {
  hunt: {
    icon: 'keypad',
    titleKey: 'hunt.unsupported.title',
    messageKey: 'hunt.unsupported.message',
  },
  plaqueWalk: {
    icon: 'videocam-off',
    titleKey: 'deviceCheck.failures.unsupported.cause',
    messageKey: 'deviceCheck.failures.unsupported.remedy',
  },
  workshop: {
    icon: 'image',
    titleKey: 'studio.room.unsupportedTitle',
    messageKey: 'studio.room.unsupportedMessage',
  },
} as const;

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  camera: ArCamera;
  /** `hunt` and the staff's `plaqueWalk` scan plaques, and `workshop` shows a figure. */
  purpose: keyof typeof UNSUPPORTED_NOTICES;
  /** A button that continues without the camera. */
  children: ReactNode;
}

/** Explains `problem`, and offers its remedy above `children`. */
export function CameraProblemNotice({
  problem,
  camera,
  purpose,
  children,
}: CameraProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const accessKey = purpose === 'workshop' ? 'workshop' : 'hunt';

  useAnnouncement(problem === 'startFailure' ? t('hunt.startFailure.title') : null);

  switch (problem) {
    case 'unsupported': {
      const { icon, titleKey, messageKey } = UNSUPPORTED_NOTICES[purpose];
      return (
        <SpokenNoticeCard icon={icon} title={t(titleKey)} message={t(messageKey)}>
          {children}
        </SpokenNoticeCard>
      );
    }
    case 'undetermined':
      return (
        <SpokenNoticeCard
          icon="camera"
          title={t(`hunt.cameraAccess.${accessKey}.title`)}
          message={t(`hunt.cameraAccess.${accessKey}.message`)}
        >
          <Button label={t('hunt.cameraAccess.request')} onPress={camera.requestAccess} />
          {children}
        </SpokenNoticeCard>
      );
    case 'denied':
      return (
        <SpokenNoticeCard
          icon="camera"
          title={t(`hunt.cameraAccess.${accessKey}.title`)}
          message={t('hunt.cameraAccess.denied')}
        >
          <Button label={t('common.openSettings')} onPress={camera.openSettings} />
          {children}
        </SpokenNoticeCard>
      );
    case 'startFailure': {
      // Android reports AR as supported even when ARCore is not installed.
      const messageKey = Platform.OS === 'android' ? 'messageAndroid' : 'message';
      return (
        <SpokenNoticeCard
          icon="videocam-off"
          title={t('hunt.startFailure.title')}
          message={t(`hunt.startFailure.${messageKey}`)}
        >
          <Button label={t('common.retry')} onPress={camera.restartView} />
          {children}
        </SpokenNoticeCard>
      );
    }
  }
}

function SpokenNoticeCard(noticeProps: NoticeProps & { message: string }): ReactElement {
  useReadAloud([noticeProps.title, noticeProps.message]);
  return <NoticeCard {...noticeProps} />;
}
