import { Image } from 'expo-image';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import type { AssetId } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';

import { AppText } from './ui/app-text';
import { Card } from './ui/card';
import { GradientFill } from './ui/gradient-fill';
import { Icon, type IconName } from './ui/icon';

export interface NoticeProps {
  icon?: IconName;
  image?: AssetId;
  /** Shown in the position of `image`. */
  picture?: ReactNode;
  title: string;
  message?: string;
  /** Buttons, most important first. */
  children?: ReactNode;
}

/**
 * An explanation with its actions, below its picture in portrait and beside it in landscape. Put it
 * in a `ModalSheet` to ask for confirmation. With large text it drops `icon` and `image`, so that
 * the first action stays in view.
 */
export function Notice({
  icon,
  image,
  picture,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const align = isLandscape ? 'left' : 'center';

  return (
    <View style={[styles.notice, isLandscape && styles.landscapeNotice]}>
      {image !== undefined && !hasLargeText && (
        <Image
          source={image}
          contentFit="contain"
          style={[styles.image, isLandscape && styles.landscapeImage]}
        />
      )}
      {picture}
      {icon && !hasLargeText && (
        <View style={[styles.iconDisc, !isLandscape && styles.portraitIconDisc]}>
          <GradientFill name="gold" />
          <Icon name={icon} size={30} />
        </View>
      )}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <AppText role="heading" variant={hasLargeText ? 'headline' : 'title'} align={align}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant={hasLargeText ? 'caption' : 'callout'}
            color="textSecondary"
            align={align}
          >
            {message}
          </AppText>
        )}
        {children !== undefined && (
          <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
            {Children.map(
              children,
              (action) => action && <View style={styles.action}>{action}</View>,
            )}
          </View>
        )}
      </View>
    </View>
  );
}

export function NoticeCard(noticeProps: NoticeProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <Card style={[styles.card, isLandscape && styles.landscapeCard]}>
      <Notice {...noticeProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 520, alignSelf: 'center', padding: spacing.xl },
  landscapeCard: { maxWidth: sizes.maxDialogWidth },
  notice: { gap: spacing.md, paddingTop: spacing.xs },
  landscapeNotice: { flexDirection: 'row', gap: spacing.xl },
  image: { height: 180 },
  landscapeImage: { width: '32%', alignSelf: 'center' },
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  portraitIconDisc: { alignSelf: 'center' },
  body: { gap: spacing.sm },
  landscapeBody: { flex: 1, justifyContent: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.md },
  landscapeActions: { flexDirection: 'row', flexWrap: 'wrap' },
  // Buttons that wrap are equally wide.
  action: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
});
