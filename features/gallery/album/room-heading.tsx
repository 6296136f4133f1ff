import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import type { AlbumSection } from '@/domain/album';
import { useRoomName } from '@/hooks/use-room-name';

interface RoomHeadingProps {
  section: AlbumSection;
}

export function RoomHeading({ section }: RoomHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { room, seenCount, totalCount } = section;
  const hasRooms = useContent().rooms.length > 0;
  const roomName = useRoomName(room?.id ?? null);
  const title = roomName || t(hasRooms ? 'album.otherWorks' : 'album.allWorks');

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${t('album.seenCount', { seenCount, totalCount })}`}
      style={styles.heading}
    >
      <AppText variant="headline" style={styles.title}>
        {title}
      </AppText>
      {totalCount > 0 && (
        <View style={styles.progress}>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * seenCount) / totalCount}%` }]}>
              <GradientFill name="gold" />
            </View>
          </View>
          <AppText variant="captionStrong" color="textSecondary">
            {seenCount}/{totalCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { width: 56, height: 6, borderRadius: radii.pill, backgroundColor: colorTokens.border },
  bar: { height: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
