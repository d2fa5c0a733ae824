import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';
import {
  FieldFrame,
  type FieldFrameProps,
  useFieldBoxStyles,
} from './FieldFrame';

interface Props extends FieldFrameProps {
  valueLabel: string | null;
  placeholder: string;
  onPress(): void;
}

/** A field that opens a picker. */
export const SelectField = ({
  valueLabel,
  placeholder,
  onPress,
  ...frameProps
}: Props): ReactNode => {
  const boxStyles = useFieldBoxStyles();
  return (
    <FieldFrame {...frameProps}>
      <SpringPressable
        aria-label={`${frameProps.label}: ${valueLabel ?? placeholder}`}
        onPress={onPress}
        style={[
          boxStyles.box,
          styles.box,
          frameProps.error !== undefined && boxStyles.invalid,
        ]}
      >
        <Typography
          color={valueLabel === null ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueLabel ?? placeholder}
        </Typography>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </SpringPressable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingLeft: 14, paddingRight: 8 },
  value: { flex: 1 },
});
