import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { Wordmark } from '../../../components/common/Wordmark';
import { OriginPicker } from '../../../components/location/OriginPicker';
import { useOrigin } from '../../../store/locationStore';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

export const HomeHeader = (): ReactNode => {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const origin = useOrigin();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <Wordmark height={36} />
        <View style={styles.locationSlot}>
          <SpringPressable
            onPress={() => setIsPickerOpen(true)}
            style={styles.location}
          >
            <Icon name="map-marker-outline" size={18} color="textSecondary" />
            <Typography
              variant="chip"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {origin?.name ?? t('chooseLocation')}
            </Typography>
          </SpringPressable>
        </View>
        <IconButton
          icon="account-outline"
          label={t('profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <SpringPressable
        aria-label={t('search')}
        onPress={() => navigation.navigate('Search')}
        style={styles.searchBox}
      >
        <Icon name="magnify" color="textSecondary" />
        <Typography
          color="textSecondary"
          numberOfLines={1}
          style={styles.shrinking}
        >
          {t('searchExample')}
        </Typography>
      </SpringPressable>
      {isPickerOpen && <OriginPicker onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  header: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  topRow: { flexDirection: 'row', alignItems: 'center', minHeight: 60 },
  locationSlot: { flex: 1, alignItems: 'flex-end' },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shrinking: { flexShrink: 1 },
}));
