import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  PartsReadFailureScreen,
  UnknownCreationScreen,
} from '@/components/creation-notice-screens';
import { ModelLoadNotice } from '@/components/model-load-notice';
import { navigateBack } from '@/components/navigate-back';
import { NoticeScreen } from '@/components/notice-screen';
import { ScreenHeader } from '@/components/screen-header';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { MAX_CREATION_COUNT } from '@/domain/creation';
import { useModelLibrary } from '@/hooks/use-model-library';

import { useOpenedCreation, type CreationRequest } from './use-opened-creation';
import { WorkshopEditor } from './workshop-editor';
import { WorkshopProvider } from './workshop-provider';

export function WorkshopScreen(request: CreationRequest): ReactElement {
  const { t } = useTranslation();
  const creation = useOpenedCreation(request);
  const models = useModelLibrary();

  if (creation.status === 'creationLimit') {
    return (
      <NoticeScreen
        icon="albums"
        title={t('studio.limit.title')}
        message={t('studio.limit.message', { maxCount: MAX_CREATION_COUNT })}
      >
        <Button label={t('studio.backToStudio')} onPress={() => router.dismissTo('/studio')} />
        <Button variant="secondary" label={t('common.back')} onPress={navigateBack} />
      </NoticeScreen>
    );
  }
  if (creation.status === 'unknown') {
    return <UnknownCreationScreen />;
  }
  if (creation.status === 'failed') {
    return <PartsReadFailureScreen onRetry={creation.retry} />;
  }
  if (creation.status !== 'ready' || models.status !== 'ready') {
    return (
      <View style={styles.fill}>
        <Backdrop variant="stage" />
        <ScreenHeader title={t('common.workshop')} />
        <View style={styles.fill}>
          <ModelLoadNotice state={models.status === 'failed' ? models : { status: 'loading' }} />
        </View>
      </View>
    );
  }

  return (
    <WorkshopProvider
      creationId={creation.creationId}
      initialParts={creation.parts}
      getGeometry={models.modelLibrary.getGeometry}
    >
      <WorkshopEditor modelLibrary={models.modelLibrary} />
    </WorkshopProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
