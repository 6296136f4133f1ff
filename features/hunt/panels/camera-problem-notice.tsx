import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArStartFailureNotice } from '@/components/ar-start-failure-notice';
import { CameraAccessNotice } from '@/components/camera-access-notice';
import { NoticeCard } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import type { HuntCamera } from '@/features/hunt/use-hunt-camera';

interface CameraProblemNoticeProps {
  camera: HuntCamera;
  onOpenKeypad: () => void;
}

/** Explains `camera.problem`, and offers plaque codes as the way to play on. */
export function CameraProblemNotice({
  camera,
  onOpenKeypad,
}: CameraProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const keypadButton = (
    <Button
      variant={camera.problem === 'unsupported' ? 'primary' : 'secondary'}
      label={t('hunt.plaqueCode.open')}
      onPress={onOpenKeypad}
    />
  );

  if (camera.problem === 'unsupported') {
    return (
      <NoticeCard
        icon="keypad"
        title={t('hunt.unsupported.title')}
        message={t('hunt.unsupported.message')}
      >
        {keypadButton}
      </NoticeCard>
    );
  }
  if (camera.problem === 'startFailure') {
    return <ArStartFailureNotice onRetry={camera.restartView}>{keypadButton}</ArStartFailureNotice>;
  }
  return (
    <CameraAccessNotice
      purpose="hunt"
      isDenied={camera.problem === 'denied'}
      onRequestAccess={camera.requestAccess}
      onOpenSettings={camera.openSettings}
    >
      {keypadButton}
    </CameraAccessNotice>
  );
}
