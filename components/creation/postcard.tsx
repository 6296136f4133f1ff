import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModelLoadNotice } from '@/components/model-load-notice';
import { ScreenStatusBar } from '@/components/screen-status-bar';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { textStyles } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import type { Creation } from '@/domain/creation';
import { useCreationParts } from '@/hooks/use-creation-parts';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useModelLibrary } from '@/hooks/use-model-library';
import { useLocalizeField } from '@/locales/use-language';

import { PostcardBackdrop } from './postcard-backdrop';
import { PostcardFigure } from './postcard-figure';
import { PostcardLabel } from './postcard-label';
import { getPositionStyle, getPostcardLayout } from './postcard-layout';

interface PostcardProps {
  creation: Creation;
  /** Called on a tap anywhere. */
  onClose: () => void;
}

/** Fills the window with a picture to photograph, so it has no controls and ignores the text size. */
export function Postcard({ creation, onClose }: PostcardProps): ReactElement {
  const { t } = useTranslation();
  const { museum } = useContent();
  const museumName = useLocalizeField()(museum, 'name');
  const layout = getPostcardLayout(useSafeAreaFrame(), useSafeAreaInsets());
  const isLandscape = useIsLandscape();
  const isVisible = useIsScreenVisible();
  const modelState = useModelLibrary();
  const partsState = useCreationParts(creation);
  const failedState = [modelState, partsState].find((state) => state.status === 'failed');
  const title = creation.title ?? t('studio.untitled');
  const date = useDateFormat('long').format(creation.createdAt);
  const description = [title, creation.artistName, date, museumName].filter(Boolean).join(', ');
  const { fontSize, lineHeight } = textStyles.overline;

  return (
    <View style={styles.postcard}>
      <ScreenStatusBar style="light" />
      <Touchable
        label={t('studio.postcard.close')}
        accessibilityHint={description}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      >
        <PostcardBackdrop {...layout} />
        {isVisible && modelState.status === 'ready' && partsState.status === 'ready' && (
          <PostcardFigure
            modelLibrary={modelState.modelLibrary}
            parts={partsState.parts}
            frontAzimuthRad={creation.frontAzimuthRad}
            area={layout.figure}
          />
        )}
        <View style={[getPositionStyle(layout.heading), styles.heading]}>
          {museum.logo !== null && (
            <Image source={museum.logo} contentFit="contain" style={styles.logo} />
          )}
          <AppText
            variant="overline"
            color="goldBackground"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={[
              styles.museumName,
              { fontSize: fontSize * layout.textScale, lineHeight: lineHeight * layout.textScale },
            ]}
          >
            {museumName}
          </AppText>
        </View>
        <View style={getPositionStyle(layout.label)}>
          <PostcardLabel
            title={title}
            artistName={creation.artistName}
            date={date}
            textScale={layout.textScale}
            color={isLandscape ? 'textOnDark' : 'text'}
          />
        </View>
      </Touchable>
      {failedState && (
        <View style={getPositionStyle(layout.figure)}>
          <ModelLoadNotice state={failedState} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  postcard: { flex: 1, overflow: 'hidden' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  // Logos are drawn for paper, so a dark one needs a light ground.
  logo: {
    height: '66%',
    aspectRatio: 1.6,
    borderRadius: radii.small / 2,
    backgroundColor: colorTokens.card,
  },
  museumName: { flexShrink: 1, letterSpacing: 1.6 },
});
