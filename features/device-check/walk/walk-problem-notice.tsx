import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import type { ArCamera, CameraProblem } from '@/hooks/use-ar-camera';

interface WalkProblemNoticeProps {
  problem: CameraProblem;
  camera: ArCamera;
}

export function WalkProblemNotice({ problem, camera }: WalkProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const action = {
    unsupported: null,
    undetermined: { label: t('hunt.cameraAccess.request'), onPress: camera.requestAccess },
    denied: { label: t('common.openSettings'), onPress: camera.openSettings },
    startFailure: { label: t('common.retry'), onPress: camera.restartView },
  }[problem];

  return (
    <NoticeCard
      icon="videocam-off"
      title={t(`deviceCheck.failures.${problem}.cause`)}
      message={t(`deviceCheck.failures.${problem}.remedy`)}
    >
      {action ? <Button {...action} /> : undefined}
    </NoticeCard>
  );
}
