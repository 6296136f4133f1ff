import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

const DIGITS = [...'1234567890'];

interface KeypadProps {
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
}

export function Keypad({ onDigitPress, onDeletePress }: KeypadProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.keypad}>
      {DIGITS.map((digit) => (
        <Touchable
          key={digit}
          label={digit}
          feedback="tile"
          onPress={() => onDigitPress(digit)}
          style={styles.key}
        >
          <View style={[styles.keyFace, styles.digitFace]}>
            <AppText variant="title">{digit}</AppText>
          </View>
        </Touchable>
      ))}
      <Touchable
        label={t('hunt.plaqueCode.deleteDigit')}
        onPress={onDeletePress}
        style={styles.key}
      >
        <View style={styles.keyFace}>
          <Icon name="backspace-outline" size={26} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -spacing.xs,
  },
  key: { width: '33.33%', padding: spacing.xs },
  keyFace: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.button },
  digitFace: { borderRadius: radii.small, backgroundColor: colorTokens.control },
});
