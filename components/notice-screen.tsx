import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { NoticeCard, type NoticeProps } from './notice-card';
import { Backdrop } from './ui/backdrop';

/** A whole screen that holds one `NoticeCard`, for errors and dead ends. */
export function NoticeScreen(noticeProps: NoticeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Backdrop variant="stage" />
      <ScrollView contentContainerStyle={[styles.content, sidePadding]}>
        <NoticeCard {...noticeProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.touchBarrier },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
});
