import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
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
import { StatusBarScrim } from './StatusBarScrim';

interface Props {
  listing: Listing;
  canShare: boolean;
  scrollOffset: SharedValue<number>;
  /** The height of the status bar over the photo. */
  topInset: number;
}

/** The scroll offsets between which the bar's background fades in. */
const FADE_OFFSETS = [60, 120];
const VERTICAL_PADDING = 10;

const formatShareText = ({ id, title, priceCents, town }: Listing): string =>
  `${title} · ${formatPrice(priceCents)} · ${town}\n${LINK_PREFIX}listing/${id}`;

export const TopBar = ({
  listing,
  canShare,
  scrollOffset,
  topInset,
}: Props): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const barOpacity = useDerivedValue(() =>
    interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: barOpacity.get() }));
  return (
    <View style={[styles.bar, { paddingTop: topInset + VERTICAL_PADDING }]}>
      {topInset > 0 && (
        <StatusBarScrim topInset={topInset} barOpacity={barOpacity} />
      )}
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
    paddingBottom: VERTICAL_PADDING,
    pointerEvents: 'box-none',
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  back: { marginRight: 'auto' },
}));
