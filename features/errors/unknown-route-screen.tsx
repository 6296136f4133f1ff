import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import notFoundImage from '@/assets/images/not_found.webp';
import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';

export function UnknownRouteScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <NoticeScreen
      image={notFoundImage}
      title={t('errors.unknownRoute.title')}
      message={t('errors.unknownRoute.message')}
    >
      <Button label={t('errors.goHome')} onPress={() => router.dismissTo('/')} />
    </NoticeScreen>
  );
}
