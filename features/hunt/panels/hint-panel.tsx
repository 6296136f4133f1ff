import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintThumbnail } from '@/components/hint/hint-picture';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useReadAloud } from '@/hooks/use-read-aloud';

/** `bar` has the room and the clue; `riddle` adds the riddle. */
export type HintSize = 'riddle' | 'bar' | 'hidden';

interface HintPanelProps {
  object: CollectibleObject;
  size: HintSize;
  onPress: () => void;
}

/** The hint for `object`. It is read aloud once, however often its `size` changes. */
export function HintPanel({ object, size, onPress }: HintPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { roomName, clue, lookFor, riddle } = useHint(object);
  useReadAloud([roomName, lookFor, riddle]);

  if (size === 'hidden') {
    return null;
  }
  return (
    <Touchable
      label={[roomName, lookFor, riddle].filter(Boolean).join('. ')}
      accessibilityHint={t('hunt.opensHint')}
      onPress={onPress}
      style={styles.panel}
    >
      <View style={styles.bar}>
        <HintThumbnail object={object} style={styles.thumbnail} />
        <View style={styles.texts}>
          {roomName !== '' && !hasLargeText && (
            <AppText variant="overline" color="goldLight" numberOfLines={1}>
              {roomName}
            </AppText>
          )}
          <AppText
            variant={hasLargeText ? 'captionStrong' : 'headline'}
            color="textOnDark"
            numberOfLines={2}
          >
            {clue}
          </AppText>
        </View>
        <Icon name="chevron-up" size={20} color="textOnDark" />
      </View>
      {size === 'riddle' && (
        <SpokenText variant="callout" color="textOnDark" style={styles.riddle}>
          {riddle}
        </SpokenText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.cameraPanel,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  thumbnail: { width: sizes.button, height: sizes.button, borderRadius: radii.small },
  texts: { flex: 1 },
  riddle: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
