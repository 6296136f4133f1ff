import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { colorTokens } from '@/constants/colors';
import { joinLabels } from '@/locales/join-labels';

import { isPending, type WalkRoom } from './use-plaque-walk';

interface RoomProgressProps {
  room: WalkRoom;
  style?: StyleProp<ViewStyle>;
}

/** One cell for each plaque of `room`. */
export function RoomProgress({ room, style }: RoomProgressProps): ReactElement {
  const { t } = useTranslation();
  const progress = t('deviceCheck.walk.progress', {
    recognizedCount: room.plaques.filter((plaque) => !isPending(plaque)).length,
    plaqueCount: room.plaques.length,
  });

  return (
    <View accessible role="img" aria-label={joinLabels([room.label, progress])} style={style}>
      <AppText variant="small" color="textSecondary">
        {room.label}
      </AppText>
      <View style={styles.cells}>
        {room.plaques.map(({ sculpture, status }) => (
          <View key={sculpture.id} style={[styles.cell, styles[status]]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: 2 },
  cell: { width: 14, height: 10, borderRadius: 4 },
  recognized: { backgroundColor: colorTokens.success },
  slow: { backgroundColor: colorTokens.gold },
  pending: { backgroundColor: colorTokens.border },
});
