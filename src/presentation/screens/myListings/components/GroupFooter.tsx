import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { PageIndicator } from '../../../components/common/PageIndicator';
import { GUTTER } from '../../../theme/metrics';
import type { StatusListings } from '../hooks/useStatusListings';

export const GroupFooter = ({
  isLoadingMore,
  loadMore,
  error,
  retry,
}: StatusListings): ReactNode => {
  const { t } = useTranslation('listing');
  return isLoadingMore ? (
    <PageIndicator error={error} onRetry={retry} />
  ) : (
    <Button
      label={t('mine.showOlder')}
      variant="tinted"
      isCompact
      onPress={loadMore}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: GUTTER, marginVertical: 6 },
});
