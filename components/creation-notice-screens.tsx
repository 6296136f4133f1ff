import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import notFoundImage from '@/assets/images/not_found.webp';

import { navigateBack } from './navigate-back';
import { NoticeScreen } from './notice-screen';
import { Button } from './ui/button';

export function UnknownCreationScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <NoticeScreen
      image={notFoundImage}
      title={t('studio.notFound.title')}
      message={t('studio.notFound.message')}
    >
      <Button label={t('studio.backToStudio')} onPress={() => router.dismissTo('/studio')} />
    </NoticeScreen>
  );
}

interface PartsReadFailureScreenProps {
  onRetry: () => void;
}

export function PartsReadFailureScreen({ onRetry }: PartsReadFailureScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <NoticeScreen
      icon="alert"
      title={t('studio.readFailure.title')}
      message={t('studio.readFailure.message')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="secondary" label={t('common.back')} onPress={navigateBack} />
    </NoticeScreen>
  );
}
