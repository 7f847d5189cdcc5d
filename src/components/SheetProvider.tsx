import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetOpenContext = createContext<((isOpen: boolean) => void) | null>(null);

/** Hosts sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        <SetSheetOpenContext value={setIsSheetOpen}>{children}</SetSheetOpenContext>
      </View>
    </BottomSheetModalProvider>
  );
}

/** Tells SheetProvider that a sheet is open for as long as the calling component is mounted. */
export function useReportOpenSheet(): void {
  const setIsSheetOpen = useContext(SetSheetOpenContext);
  useEffect(() => {
    setIsSheetOpen?.(true);
    return () => setIsSheetOpen?.(false);
  }, [setIsSheetOpen]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
