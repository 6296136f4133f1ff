import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws every `ModalSheet` above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        {/* Not collapsable: a change of aria-hidden would otherwise re-parent the navigator. */}
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={[styles.content, openSheetCount > 0 && styles.coveredContent]}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On Android, gesture handlers receive touches through a backdrop that has no background.
  coveredContent: { pointerEvents: 'none' },
});
