import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { AppText } from './ui/app-text';

interface TabScreenHeaderProps {
  title: string;
  subtitle: string;
  /** A badge or a button beside the title. */
  accessory?: ReactNode;
}

export function TabScreenHeader({
  title,
  subtitle,
  accessory,
}: TabScreenHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {accessory}
      </View>
      <AppText variant="callout" color="textSecondary">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
