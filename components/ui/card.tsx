import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colorTokens, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colorTokens.card, borderRadius: radii.large, boxShadow: shadows.card },
});
