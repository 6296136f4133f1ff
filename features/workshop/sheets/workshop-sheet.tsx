import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/layout';
import { useEditorStores, WorkshopContext } from '@/features/workshop/workshop-context';

/** The handle and the padding that `ModalSheet` adds around its children. */
const SHEET_CHROME_HEIGHT = 40;

interface WorkshopSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** An undimmed sheet that reports its height, so that the stage frames the figure above it. */
export function WorkshopSheet({ onClose, children }: WorkshopSheetProps): ReactElement {
  const stores = useEditorStores();
  const chromeHeight = SHEET_CHROME_HEIGHT + useSafeAreaInsets().bottom;
  const { updateLayout } = stores.viewStore.getState();

  useEffect(() => () => updateLayout({ sheetHeight: null }), [updateLayout]);

  return (
    <ModalSheet backdrop={null} onClose={onClose}>
      <WorkshopContext value={stores}>
        <View
          onLayout={({ nativeEvent }) =>
            updateLayout({ sheetHeight: nativeEvent.layout.height + chromeHeight })
          }
          style={styles.content}
        >
          {children}
        </View>
      </WorkshopContext>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
