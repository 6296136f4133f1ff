import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpokenNoticeCard } from './spoken-notice-card';
import { Button } from './ui/button';

interface CameraAccessNoticeProps {
  purpose: 'hunt' | 'workshop';
  /** False before the system has asked; true when only its settings can grant access. */
  isDenied: boolean;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
  /** A button that continues without the camera. */
  children: ReactNode;
}

export function CameraAccessNotice({
  purpose,
  isDenied,
  onRequestAccess,
  onOpenSettings,
  children,
}: CameraAccessNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SpokenNoticeCard
      icon="camera"
      title={t(`hunt.cameraAccess.${purpose}.title`)}
      message={t(isDenied ? 'hunt.cameraAccess.denied' : `hunt.cameraAccess.${purpose}.message`)}
    >
      {isDenied ? (
        <Button label={t('common.openSettings')} onPress={onOpenSettings} />
      ) : (
        <Button label={t('hunt.cameraAccess.request')} onPress={onRequestAccess} />
      )}
      {children}
    </SpokenNoticeCard>
  );
}
