import { useImperativeHandle, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { TutorialCard } from './tutorial-card';
import type { TutorialCardContent } from './tutorial-cards';

/** Added to the screen's side padding, to leave room for the edges of the neighbouring cards. */
const CARD_MARGIN = 14;
/** Less than a card's padding in landscape, so that a neighbour shows none of its text. */
const MAX_NEIGHBOR_WIDTH = 32;
const NEIGHBOR_SCALE_REDUCTION = 0.1;

export interface TutorialPagerHandle {
  scrollToPage: (index: number) => void;
}

interface TutorialPagerProps {
  ref: Ref<TutorialPagerHandle>;
  cards: TutorialCardContent[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
}

export function TutorialPager({
  ref,
  cards,
  currentIndex,
  onIndexChange,
}: TutorialPagerProps): ReactElement {
  const pageWidth = useSafeAreaFrame().width;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrolledPages = useSharedValue(0);
  // The page width that the scroll offset belongs to. It lags behind a rotation.
  const alignedPageWidth = useSharedValue(pageWidth);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    if (Math.abs(layoutMeasurement.width - alignedPageWidth.get()) < 1) {
      scrolledPages.set(contentOffset.x / alignedPageWidth.get());
    }
  });
  const lastIndex = cards.length - 1;

  useAnimatedReaction(
    () => clamp(Math.round(scrolledPages.get()), 0, lastIndex),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(onIndexChange, index);
      }
    },
  );

  useImperativeHandle(ref, () => ({
    scrollToPage: (index) =>
      scrollRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced }),
  }));

  function alignToCurrentPage(): void {
    scrollRef.current?.scrollTo({ x: currentIndex * pageWidth, animated: false });
    alignedPageWidth.set(pageWidth);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      onContentSizeChange={alignToCurrentPage}
      style={styles.pager}
    >
      {cards.map((card, index) => (
        <ScaledPage
          key={card.textKey}
          index={index}
          width={pageWidth}
          scrolledPages={scrolledPages}
        >
          <TutorialCard {...card} isCurrent={index === currentIndex} />
        </ScaledPage>
      ))}
    </Animated.ScrollView>
  );
}

interface ScaledPageProps extends PropsWithChildren {
  index: number;
  width: number;
  scrolledPages: SharedValue<number>;
}

/** Shrinks a neighbouring card and shifts it inward, so that its edge shows beside the current one. */
function ScaledPage({ index, width, scrolledPages, children }: ScaledPageProps): ReactElement {
  const cardWidth = useScreenLayout().contentWidth - 2 * CARD_MARGIN;
  const gap = Math.max(spacing.lg, (width - cardWidth) / 2 - MAX_NEIGHBOR_WIDTH);
  const neighborShift = width - cardWidth + (cardWidth * NEIGHBOR_SCALE_REDUCTION) / 2 - gap;

  const animatedStyle = useAnimatedStyle(() => {
    const pageOffset = clamp(index - scrolledPages.get(), -1, 1);
    return {
      transform: [
        { translateX: -pageOffset * neighborShift },
        { scale: 1 - Math.abs(pageOffset) * NEIGHBOR_SCALE_REDUCTION },
      ],
    };
  });

  return (
    <View style={[styles.page, { width }]}>
      <Animated.View style={[styles.cardFrame, { width: cardWidth }, animatedStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { height: '100%', alignItems: 'center', paddingVertical: spacing.md },
  cardFrame: { flex: 1 },
});
