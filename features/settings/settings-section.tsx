import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/layout';

interface SettingsSectionProps extends PropsWithChildren {
  title?: string;
  padding?: number;
}

export function SettingsSection({ title, padding, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={{ padding }}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.sm },
});
