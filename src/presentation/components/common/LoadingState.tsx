import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { formatError } from '../../i18n/formatFailure';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
  skeleton: ReactNode;
}

/** Stands in for data that has not arrived: a skeleton, or the cause with Retry. */
export const LoadingState = ({
  error,
  onRetry,
  skeleton,
}: Props): ReactNode => {
  const { t } = useTranslation(['common', 'errors']);
  const isOnline = useIsOnline();
  if (isOnline && !error) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')}>
        {skeleton}
      </View>
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'wifi-off'}
      title={t('loadFailed')}
      body={isOnline ? formatError(error) : t('errors:offline')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
};
