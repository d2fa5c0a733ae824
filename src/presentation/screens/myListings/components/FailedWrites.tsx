import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../../components/common/Typography';
import { ListingWriteNotice } from '../../../components/listings/ListingWriteNotice';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { GUTTER } from '../../../theme/metrics';

export const FailedWrites = (): ReactNode => {
  const failedEntries = useOutboxEntries(entry => entry.failure !== null);
  return failedEntries.map(
    entry =>
      'content' in entry.operation && (
        <View key={entry.id} style={styles.failedWrite}>
          <Typography variant="label">
            {entry.operation.content.title}
          </Typography>
          <ListingWriteNotice entry={entry} />
        </View>
      ),
  );
};

const styles = StyleSheet.create({
  failedWrite: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
