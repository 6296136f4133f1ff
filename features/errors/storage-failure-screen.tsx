import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';

interface StorageFailureScreenProps {
  cause: 'tooNew' | 'unreadable';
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
      <NoticeScreen
        icon="trash"
        title={t('errors.storage.eraseTitle')}
        message={t('errors.storage.eraseMessage')}
      >
        <Button variant="destructive" label={t('errors.storage.eraseConfirm')} onPress={onErase} />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsConfirmingErase(false)}
        />
      </NoticeScreen>
    );
  }

  return (
    <NoticeScreen
      icon="file-tray-full"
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
