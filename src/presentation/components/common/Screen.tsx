import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** On a tab, the tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The content extends under the status bar and applies the top inset itself. */
  isFullBleed?: boolean;
  background?: ColorName;
}

/** Keeps its content clear of the system bars and the keyboard, and shows the offline banner. */
export const Screen = ({
  header,
  children,
  isTab = false,
  isFullBleed = false,
  background = 'page',
}: Props): ReactNode => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingTop = isFullBleed ? 0 : insets.top;
  const paddingBottom = isTab || isKeyboardVisible ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, { paddingTop, paddingBottom }]}>
        {header}
        <OfflineBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
