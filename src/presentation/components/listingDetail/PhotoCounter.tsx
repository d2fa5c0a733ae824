import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Typography } from '../common/Typography';

interface Props {
  index: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export const PhotoCounter = ({
  index,
  photoCount,
  style,
}: Props): ReactNode => {
  const styles = useStyles();
  if (photoCount < 2) {
    return null;
  }
  return (
    <View style={[styles.counter, style]} aria-hidden>
      <Typography variant="captionStrong" color="onMedia">
        {`${Math.min(index + 1, photoCount)} / ${photoCount}`}
      </Typography>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  counter: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
