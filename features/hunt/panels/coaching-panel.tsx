import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useArState } from '@/hooks/use-ar-state';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { CoachingDiagram } from './coaching-diagram';

interface CoachingPanelProps {
  onOpenKeypad: () => void;
}

/** For a camera that rests without a marker: the plaque is too far away, or not yet registered. */
export function CoachingPanel({ onOpenKeypad }: CoachingPanelProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  // The diagram would make the panel cover the plaque.
  const isCompact = useIsNarrowScreen() || hasLargeText;
  const title = t('hunt.coaching.title');
  const { readyMarkerCount, markerCount } = useArState();
  const isRegistering = readyMarkerCount < markerCount;
  const message = t(isRegistering ? 'hunt.coaching.preparingMessage' : 'hunt.coaching.message');
  useAnnouncement(`${title}. ${message}`);
  useReadAloud([title, message], { isDeferred: true });

  return (
    <Animated.View entering={FadeIn.duration(durationsMs.normal)} style={styles.panel}>
      {!isCompact && <CoachingDiagram />}
      <SpokenText
        role="heading"
        variant={hasLargeText ? 'label' : 'headline'}
        color="textOnDark"
        align="center"
      >
        {title}
      </SpokenText>
      <SpokenText variant="caption" color="textOnDark" align="center">
        {message}
      </SpokenText>
      <Button
        variant="raised"
        size={hasLargeText ? 'small' : 'large'}
        icon="keypad"
        label={t('hunt.coaching.typeNumber')}
        onPress={onOpenKeypad}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.large,
    backgroundColor: colorTokens.cameraPanel,
  },
  button: { marginTop: spacing.sm },
});
