import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const Typography = memo(
  ({
    variant = 'body',
    color = 'text',
    isCentered = false,
    style,
    ...textProps
  }: Props): ReactNode => {
    const colors = useColors();
    return (
      <Text
        maxFontSizeMultiplier={2}
        style={[
          styles[variant],
          { color: colors[color] },
          isCentered && styles.centered,
          style,
        ]}
        {...textProps}
      />
    );
  },
);

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
});
