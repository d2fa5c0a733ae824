import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { Listing } from '../../../../domain/models/listing';
import { IconButton } from '../../../components/common/IconButton';
import { HeartButton } from '../../../components/listings/HeartButton';
import { useServices } from '../../../context/ServicesContext';
import { formatPrice } from '../../../i18n/formatListing';
import { LINK_PREFIX } from '../../../navigation/linking';
import { showErrorToast } from '../../../store/toastStore';
import { GUTTER } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  listing: Listing;
  canShare: boolean;
  scrollOffset: SharedValue<number>;
}

/** The scroll offsets between which the bar's background fades in. */
const FADE_OFFSETS = [90, 180];

const formatShareText = ({ id, title, priceCents, town }: Listing): string =>
  `${title} · ${formatPrice(priceCents)} · ${town}\n${LINK_PREFIX}listing/${id}`;

export const TopBar = ({
  listing,
  canShare,
  scrollOffset,
}: Props): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <View style={styles.bar}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
      />
      <IconButton
        icon="arrow-left"
        label={t('common:actions.back')}
        background="card"
        onPress={navigation.goBack}
        style={styles.back}
      />
      {canShare && (
        <IconButton
          icon="share-variant-outline"
          label={t('share')}
          background="card"
          onPress={() =>
            shareSheet.shareText(formatShareText(listing)).catch(showErrorToast)
          }
        />
      )}
      <HeartButton listing={listing} variant="header" />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  back: { marginRight: 'auto' },
}));
