import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { hideToast, useToastStore } from '../../store/toastStore';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 5000;
/** Clears a tab bar, an action bar or a header. */
const BAR_CLEARANCE = 84;

/** Displays the message that `showToast` sets. */
export const ToastHost = (): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  const position = isKeyboardVisible
    ? { top: insets.top + BAR_CLEARANCE }
    : { bottom: insets.bottom + BAR_CLEARANCE };
  return (
    <View role="status" style={[styles.toast, position]}>
      <View style={styles.message}>
        <Typography variant="label" color="page">
          {message}
        </Typography>
      </View>
      {action && (
        <SpringPressable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Typography variant="label" color="page" style={styles.actionLabel}>
            {action.label}
          </Typography>
        </SpringPressable>
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.input,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 13, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
