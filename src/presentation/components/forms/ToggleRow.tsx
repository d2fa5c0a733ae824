import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export const ToggleRow = ({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactNode => {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
}));
