import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../components/common/Badge';
import { Icon, type IconName } from '../components/common/Icon';
import { SpringPressable } from '../components/common/SpringPressable';
import { Typography } from '../components/common/Typography';
import { useUnreadCount } from '../screens/messages/hooks/useUnreadCount';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { createStylesHook } from '../theme/useTheme';
import type { TabParams } from './routes';

type TabName = keyof TabParams | 'Sell';

const TABS: { name: TabName; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  { name: 'Favorites', icon: 'heart-outline', activeIcon: 'heart' },
  { name: 'Sell', icon: 'plus-circle-outline', activeIcon: 'plus-circle' },
  { name: 'Assistant', icon: 'creation-outline', activeIcon: 'creation' },
  {
    name: 'Messages',
    icon: 'message-text-outline',
    activeIcon: 'message-text',
  },
];

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  const openTab = (name: TabName): void => {
    if (name === 'Sell') {
      navigation.navigate('Posting');
      return;
    }
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'primary' : 'textSecondary';
        const label = t(`tabs.${name}`);
        const count = name === 'Messages' ? unreadCount : 0;
        return (
          <SpringPressable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('unreadTab', { label, count }) : label}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={25} color={color} />
            <Typography
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCentered
              style={styles.label}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Typography>
            <CountBadge count={count} style={styles.badge} />
          </SpringPressable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
  },
  // Wider than its text, or the caron of a final "ť" is clipped.
  label: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: 3, left: '54%' },
}));
