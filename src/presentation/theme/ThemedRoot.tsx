import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { darkColors, lightColors } from './colors';
import { MAX_CONTENT_WIDTH } from './metrics';
import { ColorSchemeContext } from './useTheme';

interface Props {
  children: ReactNode;
}

/** The outermost view. It follows the system's color scheme. */
export const ThemedRoot = ({ children }: Props): ReactNode => {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.skeleton }}
      >
        <GestureHandlerRootView
          style={[styles.column, { backgroundColor: colors.page }]}
        >
          {children}
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
