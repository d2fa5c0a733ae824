import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: ButtonAction;
}

export const EmptyState = ({ icon, title, body, action }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <Typography variant="title" role="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {body}
      </Typography>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 28,
    paddingVertical: 32,
  },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  action: { marginTop: 14 },
}));
