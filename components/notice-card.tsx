import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import type { AssetId } from '@/domain/content';

import { AppText } from './ui/app-text';
import { Card } from './ui/card';
import { GradientFill } from './ui/gradient-fill';
import { Icon, type IconName } from './ui/icon';

export interface NoticeProps {
  icon?: IconName;
  image?: AssetId;
  title: string;
  message?: string;
  /** Buttons, most important first. */
  children?: ReactNode;
}

/** A centred explanation with its actions. Put it in a `ModalSheet` to ask for confirmation. */
export function Notice({ icon, image, title, message, children }: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      {image !== undefined && <Image source={image} contentFit="contain" style={styles.image} />}
      {icon && (
        <View style={styles.iconDisc}>
          <GradientFill name="gold" />
          <Icon name={icon} size={30} />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="callout" color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function NoticeCard(noticeProps: NoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Notice {...noticeProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.xl },
  notice: { gap: spacing.sm, paddingTop: spacing.xs },
  image: { height: 180, marginBottom: spacing.xs },
  iconDisc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
