import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  tip: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  tone: keyof typeof DEFAULT_ICONS;
  /** A bold first sentence. */
  title?: string;
  body: string;
  icon?: IconName;
  actions?: ButtonAction[];
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const Notice = ({
  tone,
  title,
  body,
  icon = DEFAULT_ICONS[tone],
  actions = [],
  trailing,
  style,
}: Props): ReactNode => {
  const colors = useColors();
  useAnnouncement(tone === 'danger' ? body : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Surface`] },
        style,
      ]}
    >
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.content}>
        <Typography variant="note" color={tone}>
          {title !== undefined && (
            <Typography variant="chip" color={tone}>{`${title} `}</Typography>
          )}
          {body}
        </Typography>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <SpringPressable
                key={label}
                onPress={onPress}
                style={styles.action}
              >
                <Typography
                  variant="label"
                  color={tone}
                  style={styles.actionLabel}
                >
                  {label}
                </Typography>
              </SpringPressable>
            ))}
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginBottom: -10,
  },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
