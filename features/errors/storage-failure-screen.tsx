import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';
import type { StorageFailureCause } from '@/domain/storage-failure';

import { EraseConfirmationScreen } from './erase-confirmation-screen';

interface StorageFailureScreenProps {
  cause: StorageFailureCause | 'tooNew';
  onRetry: () => void;
  onErase: () => void;
}

export function StorageFailureScreen({
  cause,
  onRetry,
  onErase,
}: StorageFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  if (isConfirmingErase) {
    return (
      <EraseConfirmationScreen onErase={onErase} onCancel={() => setIsConfirmingErase(false)} />
    );
  }

  return (
    <NoticeScreen
      icon={cause === 'full' ? 'file-tray-full' : 'warning'}
      title={t('errors.storage.title')}
      message={t(`errors.storage.${cause}`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button
        variant="secondary"
        label={t('errors.storage.erase')}
        onPress={() => setIsConfirmingErase(true)}
      />
    </NoticeScreen>
  );
}
