import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Notice } from '@/components/notice-card';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
}

/** Asks before the back button, Android's back action or the iOS back swipe discards text. */
export function DiscardGuard({ hasUnsavedText }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function closeSheet(): void {
    setBlockedAction(null);
  }

  if (!blockedAction) {
    return null;
  }

  return (
    <ModalSheet onClose={closeSheet}>
      <Notice
        icon="pencil"
        title={t('studio.discardConfirmation.title')}
        message={t('studio.discardConfirmation.message')}
      >
        <Button label={t('studio.discardConfirmation.keepEditing')} onPress={closeSheet} />
        <Button
          variant="secondary"
          label={t('studio.discardConfirmation.discard')}
          onPress={() => navigation.dispatch(blockedAction)}
        />
      </Notice>
    </ModalSheet>
  );
}
