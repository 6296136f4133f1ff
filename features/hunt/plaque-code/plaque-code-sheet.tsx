import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { playErrorHaptic } from '@/components/feedback';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { colorTokens } from '@/constants/colors';
import { MAX_FONT_SCALE, textStyles } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import { isValidPlaqueCode, PLAQUE_CODE_LENGTH } from '@/domain/plaque-code';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { Keypad } from './keypad';

interface PlaqueCodeSheetProps {
  sculptures: readonly Sculpture[];
  /** Called as soon as the last digit completes the code of one of `sculptures`. */
  onRecognize: (sculpture: Sculpture) => void;
  onClose: () => void;
}

export function PlaqueCodeSheet({
  sculptures,
  onRecognize,
  onClose,
}: PlaqueCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Fits the longest message, so that an error moves no key.
  const messageHeight = (useHasLargeText() ? 3 : 2) * textStyles.callout.lineHeight * fontScale;
  // A rejected code stays until the visitor clears or corrects it. If a digit began the next code,
  // one surplus digit would shift every later attempt.
  const [code, setCode] = useState('');
  const isRejected = code.length === PLAQUE_CODE_LENGTH;
  const instruction = t('hunt.plaqueCode.instruction');
  const error = t(`hunt.plaqueCode.${isValidPlaqueCode(code) ? 'unknown' : 'mistyped'}`);
  useAnnouncement(isRejected ? error : null);
  useReadAloud([isRejected ? error : instruction]);

  function appendDigit(digit: string): void {
    const nextCode = code + digit;
    const sculpture = sculptures.find(({ plaqueCode }) => plaqueCode === nextCode);
    if (sculpture) {
      onRecognize(sculpture);
      return;
    }
    if (nextCode.length === PLAQUE_CODE_LENGTH) {
      playErrorHaptic();
    }
    setCode(nextCode);
  }

  return (
    <ModalSheet onClose={onClose}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={[styles.panes, isLandscape && styles.landscapePane]}>
          <SheetTitleBar title={t('hunt.plaqueCode.title')} onClose={onClose} />
          <CodeCells code={code} isRejected={isRejected} />
          <SpokenText
            variant="callout"
            color={isRejected ? 'error' : 'textSecondary'}
            align="center"
            style={{ minHeight: messageHeight }}
          >
            {isRejected ? error : instruction}
          </SpokenText>
        </View>
        <View style={isLandscape && styles.landscapePane}>
          <Keypad
            isFull={isRejected}
            onDigitPress={appendDigit}
            onClearPress={() => setCode('')}
            onDeletePress={() => setCode(code.slice(0, -1))}
          />
        </View>
      </View>
    </ModalSheet>
  );
}

interface CodeCellsProps {
  code: string;
  isRejected: boolean;
}

function CodeCells({ code, isRejected }: CodeCellsProps): ReactElement {
  const { t } = useTranslation();

  return (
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
  );
}

const styles = StyleSheet.create({
  panes: { gap: spacing.md },
  landscapePanes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  landscapePane: { flex: 1 },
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
});
