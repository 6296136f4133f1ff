import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArStartFailureNotice } from '@/components/ar-start-failure-notice';
import { CameraAccessNotice } from '@/components/camera-access-notice';
import { SpokenNoticeCard } from '@/components/spoken-notice-card';
import { Button } from '@/components/ui/button';
import type { ArCamera } from '@/hooks/use-ar-camera';

interface RoomProblemNoticeProps {
  camera: ArCamera;
  creationId: string;
}

/** Explains `camera.problem`, and offers the postcard instead. */
export function RoomProblemNotice({ camera, creationId }: RoomProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const postcardButton = (
    <Button
      variant="secondary"
      label={t('studio.postcard.title')}
      onPress={() => router.replace(`/postcard/${creationId}`)}
    />
  );

  if (camera.problem === 'unsupported') {
    return (
      <SpokenNoticeCard
        icon="image"
        title={t('studio.room.unsupportedTitle')}
        message={t('studio.room.unsupportedMessage')}
      >
        {postcardButton}
      </SpokenNoticeCard>
    );
  }
  if (camera.problem === 'startFailure') {
    return (
      <ArStartFailureNotice onRetry={camera.restartView}>{postcardButton}</ArStartFailureNotice>
    );
  }
  return (
    <CameraAccessNotice
      purpose="workshop"
      isDenied={camera.problem === 'denied'}
      onRequestAccess={camera.requestAccess}
      onOpenSettings={camera.openSettings}
    >
      {postcardButton}
    </CameraAccessNotice>
  );
}
