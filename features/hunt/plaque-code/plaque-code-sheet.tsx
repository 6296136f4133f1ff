import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playErrorHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { colorTokens } from '@/constants/colors';
import { textStyles } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import { isValidPlaqueCode, PLAQUE_CODE_LENGTH } from '@/domain/plaque-code';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Keypad } from './keypad';

interface PlaqueCodeFormProps {
  sculptures: readonly Sculpture[];
  /** Called as soon as the last digit completes the code of one of `sculptures`. */
  onRecognize: (sculptureId: string) => void;
}

interface PlaqueCodeSheetProps extends PlaqueCodeFormProps {
  onClose: () => void;
}

export function PlaqueCodeSheet({ onClose, ...formProps }: PlaqueCodeSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ModalSheet onClose={onClose}>
      <SheetTitleBar title={t('hunt.plaqueCode.title')} onClose={onClose} />
      <PlaqueCodeForm {...formProps} />
    </ModalSheet>
  );
}

function PlaqueCodeForm({ sculptures, onRecognize }: PlaqueCodeFormProps): ReactElement {
  const { t } = useTranslation();
  // A rejected code stays visible for comparison with the plaque, until the next key press.
  const [code, setCode] = useState('');
  const isRejected = code.length === PLAQUE_CODE_LENGTH;
  const errorKey = isValidPlaqueCode(code) ? 'unknown' : 'mistyped';
  const error = isRejected ? t(`hunt.plaqueCode.${errorKey}`) : null;
  useAnnouncement(error);

  const appendDigit = (digit: string): void => {
    const nextCode = isRejected ? digit : code + digit;
    const sculpture = sculptures.find(({ plaqueCode }) => plaqueCode === nextCode);
    if (sculpture) {
      onRecognize(sculpture.id);
      return;
    }
    if (nextCode.length === PLAQUE_CODE_LENGTH) {
      playErrorHaptic();
    }
    setCode(nextCode);
  };

  return (
    <>
      <View
        accessible
        role="status"
        aria-label={
          code === ''
            ? t('hunt.plaqueCode.noDigits')
            : t('hunt.plaqueCode.enteredDigits', { digits: [...code].join(' ') })
        }
        style={styles.cells}
      >
        {Array.from({ length: PLAQUE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              isRejected && styles.rejectedCell,
            ]}
          >
            <AppText variant="display">{code[index] ?? ' '}</AppText>
          </View>
        ))}
      </View>
      <AppText
        variant="callout"
        color={error ? 'error' : 'textSecondary'}
        align="center"
        style={styles.message}
      >
        {error ?? t('hunt.plaqueCode.instruction')}
      </AppText>
      <Keypad onDigitPress={appendDigit} onDeletePress={() => setCode(code.slice(0, -1))} />
    </>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    minHeight: 68,
    borderWidth: 2,
    borderColor: colorTokens.border,
    borderRadius: radii.small,
  },
  activeCell: { borderColor: colorTokens.gold, backgroundColor: colorTokens.goldBackground },
  rejectedCell: { borderColor: colorTokens.error, backgroundColor: colorTokens.errorBackground },
  // Two lines, so that an error does not resize the sheet.
  message: { minHeight: 2 * textStyles.callout.lineHeight },
});
