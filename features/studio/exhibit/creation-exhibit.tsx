import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeInRight,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenStatusBar } from '@/components/screen-status-bar';
import { Backdrop } from '@/components/ui/backdrop';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { PanelScrollView } from '@/components/ui/panel-scroll-view';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { Creation, Part } from '@/domain/creation';
import { returnToStudio } from '@/features/studio/studio-navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useModelLibrary } from '@/hooks/use-model-library';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { CreationFigure } from './creation-figure';
import { Curtain } from './curtain';
import { ExhibitCaption } from './exhibit-caption';

// The delay lets the curtain start opening first.
const CAPTION_SLIDE = FadeInRight.delay(durationsMs.reward).duration(durationsMs.reward);
const CAPTION_FADE = FadeIn.duration(durationsMs.slow).reduceMotion(ReduceMotion.Never);

interface CreationExhibitProps {
  creation: Creation;
  /** Null while loading. */
  parts: readonly Part[] | null;
  isJustSigned: boolean;
  /** The buttons below the caption. */
  children: ReactNode;
}

/** A whole screen: the figure on a dark backdrop, above or beside a panel with its caption. */
export function CreationExhibit({
  creation,
  parts,
  isJustSigned,
  children,
}: CreationExhibitProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  const modelState = useModelLibrary();
  const isFocused = useIsFocused();
  const captionAnimation = useReducedMotion() ? CAPTION_FADE : CAPTION_SLIDE;
  const justSignedMessage = t('studio.detail.justSigned');
  const hasFailed = modelState.status === 'failed';
  const isHeightLimited = isShortScreen || hasLargeText;
  // The failure notice would reach the back button, and a wide badge the figure.
  const figureOffset = hasFailed || hasLargeText || isJustSigned ? sizes.iconButton : spacing.xxl;
  const portraitPanel = [styles.portraitPanel, hasFailed && isHeightLimited && styles.shortPanel];
  const stagePadding = isLandscape ? { ...sidePadding, paddingRight: spacing.lg } : sidePadding;
  useAnnouncement(isJustSigned ? justSignedMessage : null);

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      {isFocused && <ScreenStatusBar style="light" hidden={isLandscape} />}
      <View style={styles.stage}>
        <View style={styles.backdrop}>
          <Backdrop variant="presentation" />
        </View>
        <View style={[styles.topBar, { top: insets.top + spacing.sm }, stagePadding]}>
          <IconButton
            variant="overlay"
            icon="chevron-back"
            label={t('common.back')}
            onPress={returnToStudio}
          />
          {isJustSigned && <Badge variant="gold" icon="sparkles" label={justSignedMessage} />}
          {creation.status === 'draft' && <Badge variant="raised" label={t('studio.draft')} />}
        </View>
        <View
          style={[styles.figure, { marginTop: insets.top + figureOffset, marginLeft: insets.left }]}
        >
          <CreationFigure
            modelState={modelState}
            parts={parts}
            frontAzimuthRad={creation.frontAzimuthRad}
            turnsOnce={isJustSigned}
          />
        </View>
        {isJustSigned && <Curtain isOpen={modelState.status !== 'loading' && parts !== null} />}
      </View>
      <View style={[styles.panel, isLandscape ? styles.landscapePanel : portraitPanel]}>
        <PanelScrollView
          style={{ marginBottom: insets.bottom }}
          contentContainerStyle={[
            styles.panelContent,
            sidePadding,
            isLandscape && { paddingLeft: spacing.xxl, paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Animated.View entering={isJustSigned ? captionAnimation : undefined}>
            <ExhibitCaption creation={creation} parts={parts} />
          </Animated.View>
          {children}
        </PanelScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
  stage: { flex: 1 },
  // Continues behind the panel's rounded corners.
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.large },
  topBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  figure: { flex: 1 },
  panel: { backgroundColor: colorTokens.card, overflow: 'hidden' },
  portraitPanel: {
    maxHeight: '62%',
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  shortPanel: { maxHeight: '37%' },
  landscapePanel: { width: '50%' },
  panelContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.xl },
});
