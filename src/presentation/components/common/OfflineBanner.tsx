import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export const OfflineBanner = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner} role="status" aria-live="polite">
      <Icon name="wifi-off" size={16} color="warning" />
      <Typography variant="captionStrong" color="warning" style={styles.text}>
        {t('offlineBanner')}
      </Typography>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
    backgroundColor: colors.warningSurface,
  },
  text: { flexShrink: 1 },
}));
