import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraStatusPill } from '@/components/camera-status-pill';
import { Button } from '@/components/ui/button';
import type { ScanResult } from '@/domain/tracking/scan-result';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizeField } from '@/locales/use-language';

interface ScanPromptProps {
  result: ScanResult | null;
  isCameraRunning: boolean;
  onTapObject: () => void;
}

/** What to do next. For a tappable object it is a button that does the same as the overlay. */
export function ScanPrompt({
  result,
  isCameraRunning,
  onTapObject,
}: ScanPromptProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  useAnnouncement(
    result?.type === 'tappable'
      ? t('hunt.objectAppeared', { title: localizeField(result.sculpture, 'title') })
      : null,
  );

  if (result?.type === 'tappable') {
    return (
      <Button
        variant="gold"
        icon="hand-left"
        label={t('hunt.tapObject')}
        onPress={onTapObject}
        style={styles.button}
      />
    );
  }
  if (result?.type === 'stabilizing') {
    return <CameraStatusPill icon="locate" message={t('hunt.stabilizing')} />;
  }
  return isCameraRunning ? (
    <CameraStatusPill icon="scan" message={t('hunt.searching')} />
  ) : (
    <CameraStatusPill icon="camera" message={t('hunt.starting')} />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
