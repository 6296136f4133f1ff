import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import notFoundImage from '@/assets/images/not_found.webp';
import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';
import { useDependencies } from '@/context/dependencies-context';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { logError } = useDependencies();
  useEffect(() => logError('screen.render', error), [error, logError]);

  return (
    <NoticeScreen
      image={notFoundImage}
      title={t('errors.render.title')}
      message={t('errors.render.message')}
    >
      <Button label={t('errors.goHome')} onPress={retry} />
    </NoticeScreen>
  );
}
