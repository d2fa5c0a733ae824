import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { isPublicStatus, type Listing } from '../../../domain/models/listing';
import { useServices } from '../../context/ServicesContext';
import { useIsFavorite } from '../../hooks/useIsFavorite';
import { addFavorite, removeFavorite } from '../../store/favoriteActions';
import { useUserId } from '../../store/sessionStore';
import { showErrorToast } from '../../store/toastStore';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';

const ICON_STYLES = {
  card: { size: 20, color: 'onMedia' },
  header: { size: 24, color: 'text' },
} as const;

interface Props {
  listing: Listing;
  /** `card` is small and dark, over a photo; `header` matches an IconButton on a card background. */
  variant: 'card' | 'header';
  style?: StyleProp<ViewStyle>;
}

export const HeartButton = ({ listing, variant, style }: Props): ReactNode => {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  const services = useServices();
  const userId = useUserId();
  const isFavorite = useIsFavorite(listing.id);
  const canAdd = listing.sellerId !== userId && isPublicStatus(listing.status);
  if (!isFavorite && !canAdd) {
    return null;
  }

  const toggleFavorite = (): Promise<void> =>
    isFavorite
      ? removeFavorite(services, listing.id)
      : addFavorite(services, listing);

  const { size, color } = ICON_STYLES[variant];
  return (
    <SpringPressable
      aria-label={t(isFavorite ? 'remove' : 'add')}
      onPress={() => toggleFavorite().catch(showErrorToast)}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          name={isFavorite ? 'heart' : 'heart-outline'}
          size={size}
          color={isFavorite ? 'heart' : color}
        />
      </View>
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  card: { margin: 5, backgroundColor: colors.mediaOverlay },
  header: { backgroundColor: colors.card },
}));
