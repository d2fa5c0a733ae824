import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  removeLabel: string;
  onRemove(): void;
}

export const HistoryRow = ({
  removeLabel,
  onRemove,
  ...rowProps
}: Props): ReactNode => (
  <View style={styles.row}>
    <View style={styles.content}>
      <ListRow trailing={null} {...rowProps} />
    </View>
    <IconButton
      icon="close"
      label={removeLabel}
      color="textSecondary"
      background="transparent"
      onPress={onRemove}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  content: { flex: 1 },
});
