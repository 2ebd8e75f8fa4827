import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetCount = create(() => 0);

/** Presents sheets above `children`, and keeps TalkBack out of `children` while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheetCount((sheetCount) => sheetCount > 0);
  return (
    // This parent limits `accessibilityViewIsModal`, which hides siblings, so VoiceOver still reaches toasts.
    <View collapsable={false} style={styles.fill}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </View>
  );
}

/** The `containerComponent` of a presented sheet. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  useEffect(() => {
    useSheetCount.setState((sheetCount) => sheetCount + 1);
    return () => useSheetCount.setState((sheetCount) => sheetCount - 1);
  }, []);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, container: { pointerEvents: 'box-none' } });
