import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Typography } from './Typography';

interface Props extends Pick<
  SpringPressableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a menu or a list. Its parent supplies the horizontal padding. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive = false,
  ...pressableProps
}: Props): ReactNode => {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = pressableProps.disabled ? 'textSecondary' : enabledColor;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Typography variant="bodyStrong" color={color}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="note" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );
  if (!pressableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <SpringPressable style={styles.row} {...pressableProps}>
      {content}
      {trailing === undefined && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
