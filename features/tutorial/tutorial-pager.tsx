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

import { sizes, spacing } from '@/constants/layout';

import { TutorialCard } from './tutorial-card';
import type { TutorialCardContent } from './tutorial-cards';

const CARD_MARGIN = 30;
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
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrolledPages.set(event.contentOffset.x / pageWidth);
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

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      style={styles.pager}
    >
      {cards.map((card, index) => (
        <RecedingPage
          key={card.textKey}
          index={index}
          width={pageWidth}
          scrolledPages={scrolledPages}
        >
          <TutorialCard {...card} isCurrent={index === currentIndex} />
        </RecedingPage>
      ))}
    </Animated.ScrollView>
  );
}

interface RecedingPageProps extends PropsWithChildren {
  index: number;
  width: number;
  scrolledPages: SharedValue<number>;
}

/** Shrinks a neighbouring card and shifts it inward, so that its edge shows beside the current one. */
function RecedingPage({ index, width, scrolledPages, children }: RecedingPageProps): ReactElement {
  const cardWidth = Math.min(width - 2 * CARD_MARGIN, sizes.maxContentWidth);
  const neighborShift = width - cardWidth + (cardWidth * NEIGHBOR_SCALE_REDUCTION) / 2 - spacing.lg;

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
