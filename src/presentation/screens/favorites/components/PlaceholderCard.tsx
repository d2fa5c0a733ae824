import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../../../components/common/Button';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { CARD_ASPECT_RATIO, RADIUS } from '../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { createStylesHook } from '../../../theme/useTheme';

const CAUSE_ICONS = {
  unavailable: 'tag-off-outline',
  offline: 'wifi-off',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  cause: keyof typeof CAUSE_ICONS;
  action?: ButtonAction;
}

/** Replaces the card of a favorite whose listing is not in the cache. */
export const PlaceholderCard = ({ cause, action }: Props): ReactNode => {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon name={CAUSE_ICONS[cause]} size={28} color="textSecondary" />
      <Typography
        variant="chip"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered
      >
        {t(`placeholder.${cause}`)}
      </Typography>
      {action && <Button {...action} variant="outlined" isCompact />}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
