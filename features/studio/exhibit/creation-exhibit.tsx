import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeInRight,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { colorTokens } from '@/constants/colors';
import { contentColumn, radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { Creation, Part } from '@/domain/creation';
import { returnToStudio } from '@/features/studio/studio-navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useModelLibrary } from '@/hooks/use-model-library';

import { CreationFigure } from './creation-figure';
import { ExhibitCaption } from './exhibit-caption';

// The delay lets the screen transition finish first.
const CAPTION_SLIDE = FadeInRight.delay(durationsMs.slow).duration(durationsMs.reward);
const CAPTION_FADE = FadeIn.duration(durationsMs.slow).reduceMotion(ReduceMotion.Never);

interface CreationExhibitProps {
  creation: Creation;
  /** Null while loading. */
  parts: readonly Part[] | null;
  isJustSigned: boolean;
  /** The buttons below the caption. */
  children: ReactNode;
}

/** A whole screen: the figure in a dark room, above a panel with its caption. */
export function CreationExhibit({
  creation,
  parts,
  isJustSigned,
  children,
}: CreationExhibitProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modelState = useModelLibrary();
  const isFocused = useIsFocused();
  const captionAnimation = useReducedMotion() ? CAPTION_FADE : CAPTION_SLIDE;
  const justSignedMessage = t('studio.detail.justSigned');
  useAnnouncement(isJustSigned ? justSignedMessage : null);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Backdrop variant="presentation" />
      <View style={[styles.topBar, { top: insets.top + spacing.sm }]}>
        <IconButton
          variant="overlay"
          icon="chevron-back"
          label={t('common.back')}
          onPress={returnToStudio}
        />
        {isJustSigned && <Badge variant="gold" icon="sparkles" label={justSignedMessage} />}
        {creation.status === 'draft' && <Badge variant="raised" label={t('studio.draft')} />}
      </View>
      <View style={[styles.stage, modelState.status === 'failed' && styles.failedStage]}>
        <CreationFigure modelState={modelState} parts={parts} turnsOnce={isJustSigned} />
      </View>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.panelContent,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Animated.View entering={isJustSigned ? captionAnimation : undefined}>
            <ExhibitCaption creation={creation} parts={parts} />
          </Animated.View>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  stage: { flex: 1, marginTop: spacing.xxl },
  // Unlike a figure, the failure notice is wide enough to reach the back button.
  failedStage: { marginTop: sizes.iconButton },
  panel: {
    maxHeight: '60%',
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colorTokens.card,
    overflow: 'hidden',
  },
  panelContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
});
