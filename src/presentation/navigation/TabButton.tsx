import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from '../components/common/Badge';
import { Icon, type IconName } from '../components/common/Icon';
import { SpringPressable } from '../components/common/SpringPressable';
import { Typography } from '../components/common/Typography';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import type { TabParams } from './routes';

export type TabName = keyof TabParams | 'Sell';

interface Props {
  name: TabName;
  isActive: boolean;
  unreadCount: number;
  onPress(name: TabName): void;
}

const TAB_ICONS: Record<TabName, { inactive: IconName; active: IconName }> = {
  Home: { inactive: 'home-variant-outline', active: 'home-variant' },
  Favorites: { inactive: 'heart-outline', active: 'heart' },
  Sell: { inactive: 'plus-circle-outline', active: 'plus-circle' },
  Assistant: { inactive: 'creation-outline', active: 'creation' },
  Messages: { inactive: 'message-text-outline', active: 'message-text' },
};

export const TabButton = memo(
  ({ name, isActive, unreadCount, onPress }: Props): ReactNode => {
    const { t } = useTranslation();
    const color = isActive ? 'primary' : 'textSecondary';
    const label = t(`tabs.${name}`);
    return (
      <SpringPressable
        role="tab"
        aria-selected={isActive}
        aria-label={
          unreadCount > 0
            ? t('unreadTab', { label, count: unreadCount })
            : label
        }
        onPress={() => onPress(name)}
        style={styles.tab}
      >
        <Icon
          name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
          size={25}
          color={color}
        />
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
        <CountBadge count={unreadCount} style={styles.badge} />
      </SpringPressable>
    );
  },
);

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
  },
  // Wider than its text, or the caron of a final "ť" is clipped.
  label: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: 3, left: '54%' },
});
