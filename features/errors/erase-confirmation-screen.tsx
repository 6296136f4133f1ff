import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';
import { useBackButton } from '@/hooks/use-back-button';

interface EraseConfirmationScreenProps {
  onErase: () => void;
  onCancel: () => void;
}

export function EraseConfirmationScreen({
  onErase,
  onCancel,
}: EraseConfirmationScreenProps): ReactElement {
  const { t } = useTranslation();

  useBackButton(onCancel);

  return (
    <NoticeScreen
      icon="trash"
      title={t('errors.storage.eraseTitle')}
      message={t('errors.storage.eraseMessage')}
    >
      <Button variant="destructive" label={t('errors.storage.eraseConfirm')} onPress={onErase} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </NoticeScreen>
  );
}
