import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '@/components/feedback';
import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/layout';
import type { TutorialTopic } from '@/domain/preferences';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { PageIndicator } from './page-indicator';
import { TUTORIAL_CARDS } from './tutorial-cards';
import { TutorialPager, type TutorialPagerHandle } from './tutorial-pager';

interface TutorialScreenProps {
  topic: TutorialTopic;
  /** Called on Skip and on Done. */
  onFinish: () => void;
}

export function TutorialScreen({ topic, onFinish }: TutorialScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const pagerRef = useRef<TutorialPagerHandle>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const cards = TUTORIAL_CARDS[topic];
  const isLastCard = currentIndex === cards.length - 1;

  function showNextCard(): void {
    const nextIndex = currentIndex + 1;
    const cardKey = `tutorial.cards.${cards[nextIndex].textKey}` as const;
    setCurrentIndex(nextIndex);
    pagerRef.current?.scrollToPage(nextIndex);
    announceMessage(`${t(`${cardKey}.title`)}. ${t(`${cardKey}.text`)}`);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.header, sidePadding]}>
        <AppText
          role="heading"
          variant="headline"
          style={[styles.title, hasLargeText && !isLandscape && styles.fullWidthTitle]}
        >
          {t(`tutorial.titles.${topic}`)}
        </AppText>
        <ReadAloudToggle />
        <Button
          variant="secondary"
          size={isNarrowScreen || hasLargeText ? 'small' : 'medium'}
          label={t('common.skip')}
          onPress={onFinish}
        />
      </View>
      <TutorialPager
        ref={pagerRef}
        cards={cards}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
      />
      <View style={[styles.footer, sidePadding, isLandscape && styles.landscapeFooter]}>
        <PageIndicator pageCount={cards.length} currentIndex={currentIndex} />
        <Button
          label={isLastCard ? t('common.done') : t('tutorial.next')}
          onPress={isLastCard ? onFinish : showNextCard}
          style={isLandscape && styles.landscapeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 0 },
  fullWidthTitle: { flexBasis: '100%' },
  footer: {
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  landscapeFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  landscapeButton: { minWidth: '33%' },
});
