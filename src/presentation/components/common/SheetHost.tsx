import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface Props {
  children: ReactNode;
}

const useOpenSheetCount = create<number>(() => 0);

/** Counts a sheet as open until the returned function is called. */
export const registerOpenSheet = (): (() => void) => {
  useOpenSheetCount.setState(count => count + 1);
  return () => useOpenSheetCount.setState(count => count - 1);
};

/** Displays sheets above `children`, and meanwhile hides `children` from screen readers. */
export const SheetHost = ({ children }: Props): ReactNode => {
  const hasOpenSheet = useOpenSheetCount(count => count > 0);
  return (
    <BottomSheetModalProvider>
      {/* If flattened, the view would reparent the native screens when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
