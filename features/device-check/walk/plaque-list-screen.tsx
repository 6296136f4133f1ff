import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice-card';
import { SettingsPage } from '@/components/settings-page';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useStores } from '@/context/stores-context';

import { PlaqueList } from './plaque-list';
import { usePlaqueWalk } from './use-plaque-walk';

export function PlaqueListScreen(): ReactElement {
  const { t } = useTranslation();
  const { plaqueWalk } = useStores();
  const { recognizedCount } = usePlaqueWalk();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function clearWalk(): void {
    plaqueWalk.getState().clearWalk();
    closeSheet();
  }

  return (
    <SettingsPage title={t('deviceCheck.walk.listTitle')}>
      <PlaqueList />
      {recognizedCount > 0 && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('deviceCheck.walk.clear.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ModalSheet onClose={closeSheet}>
          <Notice
            icon="refresh"
            title={t('deviceCheck.walk.clear.title')}
            message={t('deviceCheck.walk.clear.message')}
          >
            <Button label={t('deviceCheck.walk.clear.confirm')} onPress={clearWalk} />
            <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
          </Notice>
        </ModalSheet>
      )}
    </SettingsPage>
  );
}
