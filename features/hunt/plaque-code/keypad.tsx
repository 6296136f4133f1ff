import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

interface KeypadProps {
  /** True disables the digits and highlights the key that clears the code. */
  isFull: boolean;
  onDigitPress: (digit: string) => void;
  onClearPress: () => void;
  onDeletePress: () => void;
}

export function Keypad({
  isFull,
  onDigitPress,
  onClearPress,
  onDeletePress,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      isRepeatable
      label={digit}
      feedback="tile"
      disabled={isFull}
      onPress={() => onDigitPress(digit)}
      style={styles.key}
    >
      <View style={[styles.keyFace, styles.digitFace]}>
        <AppText variant="title" color={isFull ? 'textDisabled' : 'text'}>
          {digit}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {[...'123456789'].map(renderDigitKey)}
      <Touchable label={t('hunt.plaqueCode.clear')} onPress={onClearPress} style={styles.key}>
        <View style={[styles.keyFace, isFull && styles.highlightedFace]}>
          <AppText variant="label">{t('hunt.plaqueCode.clear')}</AppText>
        </View>
      </Touchable>
      {renderDigitKey('0')}
      <Touchable
        isRepeatable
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
    margin: -spacing.xs,
  },
  key: { width: '33.33%', padding: spacing.xs },
  keyFace: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.button },
  digitFace: { borderRadius: radii.small, backgroundColor: colorTokens.control },
  highlightedFace: { borderRadius: radii.small, backgroundColor: colorTokens.goldLight },
});
