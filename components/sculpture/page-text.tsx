import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';

/** Longer titles use smaller type. */
const MAX_DISPLAY_LENGTH = 32;

interface PageTextProps {
  children: string;
}

interface PageTitleProps extends PageTextProps {
  align?: 'center';
}

/** A heading that is as large as the screen and its length allow. */
export function PageTitle({ align, children: title }: PageTitleProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const { isTablet } = useScreenLayout();
  const isCompact = isNarrowScreen || hasLargeText || title.length > MAX_DISPLAY_LENGTH;

  return (
    <SpokenText
      role="heading"
      align={align}
      variant={isCompact ? 'title' : 'display'}
      style={isTablet && !isCompact && styles.tabletTitle}
    >
      {title}
    </SpokenText>
  );
}

export function PageParagraph({ children: text }: PageTextProps): ReactElement {
  const { isTablet } = useScreenLayout();
  return <SpokenText variant={isTablet ? 'lead' : 'body'}>{text}</SpokenText>;
}

const styles = StyleSheet.create({
  tabletTitle: { fontSize: 40, lineHeight: 48 },
});
