import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintPicture } from '@/components/hint/hint-picture';
import { RoomChip } from '@/components/hint/room-chip';
import { WholeSculptureToggle } from '@/components/hint/whole-sculpture-toggle';
import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { HomeLayout, useHeadingVariant } from './home-layout';

interface NextHintProps {
  object: CollectibleObject;
}

/** Home while an object is locked: its close-up, its riddle and the way to the Hunt. */
export function NextHint({ object }: NextHintProps): ReactElement {
  const { t } = useTranslation();
  const { sculpture, roomName, lookFor, riddle } = useHint(object);
  const [isWholeSculptureShown, setIsWholeSculptureShown] = useState(false);
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  const isLandscape = useIsLandscape();
  const { isTablet } = useScreenLayout();
  const headingVariant = useHeadingVariant();
  // On a small phone the whole sculpture takes the riddle's space, so that the buttons stay in view.
  const isRiddleHidden = isWholeSculptureShown && isNarrowScreen && !hasLargeText;
  useReadAloud([lookFor, riddle, roomName]);

  const picture = (
    <HintPicture
      object={object}
      isWholeSculptureShown={isWholeSculptureShown}
      style={styles.picture}
    >
      <View style={styles.pictureControls}>
        <RoomChip roomId={sculpture.roomId} />
        <IconButton
          variant="overlay"
          icon="swap-vertical"
          label={t('home.changeOrder')}
          onPress={() => router.navigate('/hint-order')}
          style={styles.orderButton}
        />
      </View>
    </HintPicture>
  );
  const toggle = (
    <WholeSculptureToggle
      object={object}
      isWholeSculptureShown={isWholeSculptureShown}
      onToggle={() => setIsWholeSculptureShown(!isWholeSculptureShown)}
    />
  );
  const scanButton = (
    <Button
      icon="scan"
      size={isShortScreen ? 'medium' : 'large'}
      label={t('home.startScanning')}
      onPress={() => router.navigate('/hunt')}
      style={hasLargeText && styles.wideButton}
    />
  );

  return (
    <HomeLayout picture={picture}>
      <SpokenText variant="overline" color="overline">
        {lookFor}
      </SpokenText>
      {!isRiddleHidden && (
        <SpokenText role="heading" variant={headingVariant}>
          {riddle}
        </SpokenText>
      )}
      {/* Where height is scarce, the scan button comes first and stays on the first screen. */}
      {hasLargeText || (isLandscape && isShortScreen) ? (
        <View style={styles.wrappingActions}>
          {scanButton}
          {toggle}
        </View>
      ) : (
        <View style={[isTablet && styles.tabletActions, !object.closeUp && styles.singleAction]}>
          {toggle}
          {scanButton}
        </View>
      )}
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  pictureControls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm + 2,
  },
  orderButton: { marginLeft: 'auto' },
  wideButton: { flexGrow: 1 },
  wrappingActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  tabletActions: { gap: spacing.md, marginTop: spacing.lg },
  singleAction: { marginTop: spacing.md },
});
