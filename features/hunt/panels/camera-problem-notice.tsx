import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArStartFailureNotice } from '@/components/ar-start-failure-notice';
import { CameraAccessNotice } from '@/components/camera-access-notice';
import { SpokenNoticeCard } from '@/components/spoken-notice-card';
import { Button } from '@/components/ui/button';
import type { ArCamera, CameraProblem } from '@/hooks/use-ar-camera';

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  camera: ArCamera;
  onOpenKeypad: () => void;
}

/** Explains `problem`, and offers plaque codes as the way to play on. */
export function CameraProblemNotice({
  problem,
  camera,
  onOpenKeypad,
}: CameraProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const keypadButton = (
    <Button
      variant={problem === 'unsupported' ? 'primary' : 'secondary'}
      label={t('hunt.plaqueCode.openFromNotice')}
      onPress={onOpenKeypad}
    />
  );

  if (problem === 'unsupported') {
    return (
      <SpokenNoticeCard
        icon="keypad"
        title={t('hunt.unsupported.title')}
        message={t('hunt.unsupported.message')}
      >
        {keypadButton}
      </SpokenNoticeCard>
    );
  }
  if (problem === 'startFailure') {
    return <ArStartFailureNotice onRetry={camera.restartView}>{keypadButton}</ArStartFailureNotice>;
  }
  return (
    <CameraAccessNotice
      purpose="hunt"
      isDenied={problem === 'denied'}
      onRequestAccess={camera.requestAccess}
      onOpenSettings={camera.openSettings}
    >
      {keypadButton}
    </CameraAccessNotice>
  );
}
