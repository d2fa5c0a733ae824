import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { Typography } from '../../../components/common/Typography';

interface Props<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  isDisabled?(value: Value): boolean;
  onSelect(value: Value): void;
}

export const ChipGroup = <Value extends string | number | null>({
  title,
  values,
  selectedValue,
  getLabel,
  isDisabled,
  onSelect,
}: Props<Value>): ReactNode => (
  <View style={styles.group}>
    <Typography variant="button" role="heading">
      {title}
    </Typography>
    <View role="radiogroup" aria-label={title} style={styles.chips}>
      {values.map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          disabled={isDisabled?.(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
