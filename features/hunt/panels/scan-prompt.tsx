import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraStatusPill } from '@/components/camera-status-pill';
import { Button } from '@/components/ui/button';
import type { Sculpture } from '@/domain/content';
import type { HuntState } from '@/features/hunt/hunt-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';

interface ScanPromptProps {
  state: HuntState;
  onTapObject: () => void;
}

/** What to do next, in the states that have no panel of their own. */
export function ScanPrompt({ state, onTapObject }: ScanPromptProps): ReactElement | null {
  const { t } = useTranslation();

  switch (state.type) {
    case 'starting':
      return <CameraStatusPill icon="camera" message={t('hunt.starting')} />;
    case 'searching':
      return <CameraStatusPill icon="scan" message={t('hunt.searching')} />;
    case 'stabilizing':
      return <CameraStatusPill icon="locate" message={t('hunt.stabilizing')} />;
    case 'tappable':
      return <TapObjectButton sculpture={state.sculpture} onPress={onTapObject} />;
    default:
      return null;
  }
}

interface TapObjectButtonProps {
  sculpture: Sculpture;
  onPress: () => void;
}

/** Does the same as a tap on the overlay. */
function TapObjectButton({ sculpture, onPress }: TapObjectButtonProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const message = t('hunt.objectAppeared', { title: localizeField(sculpture, 'title') });
  useAnnouncement(message);
  useReadAloud([message]);

  return (
    <Button
      variant="gold"
      icon="hand-left"
      label={t('hunt.tapObject')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
