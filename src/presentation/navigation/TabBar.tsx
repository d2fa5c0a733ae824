import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { useUnreadCount } from '../screens/messages/hooks/useUnreadCount';
import { createStylesHook } from '../theme/useTheme';
import { TabButton, type TabName } from './TabButton';

const TAB_NAMES: TabName[] = [
  'Home',
  'Favorites',
  'Sell',
  'Assistant',
  'Messages',
];

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  const openTab = useCallback(
    (name: TabName): void => {
      if (name === 'Sell') {
        navigation.navigate('Posting');
        return;
      }
      const target = navigation
        .getState()
        .routes.find(route => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map(name => (
        <TabButton
          key={name}
          name={name}
          isActive={state.routes[state.index]?.name === name}
          unreadCount={name === 'Messages' ? unreadCount : 0}
          onPress={openTab}
        />
      ))}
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
}));
