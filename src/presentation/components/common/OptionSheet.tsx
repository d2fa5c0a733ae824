import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
  /** Shown below the options. */
  children?: ReactNode;
}

export const OptionSheet = <Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: Props<Value>): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {options.map(({ value, ...rowProps }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={String(value)}
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            trailing={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            }
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        );
      })}
    </View>
    {children}
  </Sheet>
);
