import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Typography } from '../common/Typography';
import { useAnnouncement } from '../common/useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Shown after the label. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its hint or error below. */
export const FieldFrame = ({
  label,
  labelAccessory,
  hint,
  error,
  containerStyle,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode => {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, containerStyle]}>
      <View style={styles.labelRow}>
        <Typography variant="label" color="label">
          {label}
        </Typography>
        {labelAccessory}
      </View>
      {children}
      {error !== undefined && (
        <Typography variant="note" color="danger" role="alert">
          {error}
        </Typography>
      )}
      {error === undefined && hint !== undefined && (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
});

export const useFieldBoxStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
