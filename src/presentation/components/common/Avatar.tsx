import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface Props {
  /** Null for a guest or a deleted member. */
  displayName: string | null;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export const Avatar = ({ displayName, size, style }: Props): ReactNode => {
  const styles = useStyles();
  const [initial] = Array.from(displayName ?? '');
  return (
    <View
      style={[styles.avatar, { width: size, height: size }, style]}
      aria-hidden
    >
      {initial ? (
        <Typography
          variant="title"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.62 }}
        >
          {initial.toUpperCase()}
        </Typography>
      ) : (
        <Icon name="account-outline" size={size * 0.56} color="primary" />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
}));
