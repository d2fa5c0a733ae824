import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatError } from '../../i18n/formatFailure';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Notice } from '../common/Notice';

interface Props {
  query: UseInfiniteQueryResult<unknown>;
}

/** For a list's `onEndReached`. It lets a running refetch finish first. */
export const loadNextPage = async (
  query: UseInfiniteQueryResult<unknown>,
): Promise<void> => {
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
};

export const NextPageFooter = ({ query }: Props): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t('loading')}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="danger"
        body={formatError(query.error)}
        actions={[
          { label: t('actions.retry'), onPress: () => loadNextPage(query) },
        ]}
        style={styles.footer}
      />
    );
  }
  return null;
};

const styles = StyleSheet.create({ footer: { margin: GUTTER } });
